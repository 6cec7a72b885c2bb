import { sql } from "kysely";
import { isPostgres } from "../index.js";
import { belongsTo, index, initially, primary, required } from "./columns.js";

export async function up(db) {
  await db.schema
    .createTable("jobs")
    .addColumn("id", "text", primary)
    .addColumn("kind", "text", required)
    .addColumn("payload", "text", required)
    .addColumn("runAt", "bigint", required)
    .addColumn("attempts", "integer", initially(0))
    .execute();
  await index(db, "jobs", ["runAt"]).execute();

  await db.schema
    .createTable("quotaUses")
    .addColumn("subject", "text", required)
    .addColumn("quota", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await index(db, "quotaUses", ["subject", "quota", "expiresAt"]).execute();

  await db.schema
    .createTable("nearbyAlerts")
    .addColumn("userId", "text", belongsTo("users"))
    // No foreign key: an alert still counts towards the day's five once its post is deleted.
    .addColumn("postId", "text", required)
    .addColumn("raisedAt", "bigint", required)
    .addColumn("pending", "integer", initially(1))
    .addPrimaryKeyConstraint("nearbyAlerts_key", ["userId", "postId"])
    .execute();
  await db.schema
    .createIndex("users_alertArea")
    .on("users")
    .expression(
      sql`round("homeLat"), id, "homeLat", "homeLng", "defaultRadiusKm"`,
    )
    .where(sql.ref("notifyNearby"), "=", 1)
    .execute();

  // Socket.IO's adapter passes broadcasts too large for NOTIFY through this table.
  if (isPostgres(db)) {
    await sql`create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea
    )`.execute(db);
  }
}
