import {
  belongsTo,
  index,
  initially,
  primary,
  required,
  unique,
} from "./columns.js";

export async function up(db) {
  await db.schema
    .createTable("secrets")
    .addColumn("name", "text", primary)
    .addColumn("value", "text", required)
    .execute();

  await db.schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", unique)
    .addColumn("googleSub", "text", unique)
    .addColumn("displayName", "text")
    .addColumn("avatarUrl", "text")
    .addColumn("role", "text", initially("member"))
    .addColumn("language", "text")
    .addColumn("homeLat", "double precision")
    .addColumn("homeLng", "double precision")
    .addColumn("defaultRadiusKm", "integer", required)
    .addColumn("notifyMessages", "integer", initially(1))
    .addColumn("notifyNearby", "integer", initially(0))
    .addColumn("pushToken", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("suspendedAt", "bigint")
    .addColumn("deletedAt", "bigint")
    .execute();
  await index(db, "users", ["role"]).execute();

  await db.schema
    .createTable("sessions")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("createdAt", "bigint", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await index(db, "sessions", ["userId"]).execute();

  await db.schema
    .createTable("signInCodes")
    .addColumn("addressHash", "text", primary)
    .addColumn("codeHash", "text", required)
    .addColumn("language", "text")
    .addColumn("triesLeft", "integer", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("blocks")
    .addColumn("blockerId", "text", belongsTo("users"))
    .addColumn("blockedId", "text", belongsTo("users"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("blocks_key", ["blockerId", "blockedId"])
    .execute();
  await index(db, "blocks", ["blockedId"]).execute();
}
