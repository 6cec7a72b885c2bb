import { sql } from "kysely";
import { belongsTo, index, initially, primary, required } from "./columns.js";

export async function up(db) {
  await db.schema
    .createTable("posts")
    .addColumn("id", "text", primary)
    .addColumn("ownerId", "text", belongsTo("users"))
    .addColumn("category", "text", required)
    .addColumn("species", "text", required)
    .addColumn("breed", "text", required)
    .addColumn("sex", "text", required)
    .addColumn("size", "text", required)
    .addColumn("color", "text", required)
    .addColumn("traits", "text", required)
    .addColumn("description", "text", required)
    .addColumn("eventDate", "text")
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    // A 40-bit geohash and the point's unit vector, for the map's query.
    .addColumn("cell", "bigint", required)
    .addColumn("x", "double precision", required)
    .addColumn("y", "double precision", required)
    .addColumn("z", "double precision", required)
    .addColumn("areaName", "text", required)
    .addColumn("photoUrls", "text", required)
    .addColumn("status", "text", initially("open"))
    // Each step is {status, at, clientId?}, so that a repeated change is recognised.
    .addColumn("history", "text", required)
    .addColumn("visibility", "text", initially("visible"))
    .addColumn("reportCount", "integer", initially(0))
    .addColumn("createdAt", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    .execute();
  await index(db, "posts", ["ownerId", "createdAt"]).execute();
  await index(db, "posts", ["updatedAt"])
    .where(sql.ref("visibility"), "=", "hidden")
    .execute();

  // Outlives its post, so that a late retry cannot publish a deleted one again.
  await db.schema
    .createTable("postReceipts")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("clientId", "text", required)
    .addColumn("postId", "text", required)
    .addPrimaryKeyConstraint("postReceipts_key", ["userId", "clientId"])
    .execute();

  await db.schema
    .createTable("reports")
    .addColumn("id", "text", primary)
    .addColumn("postId", "text", belongsTo("posts"))
    .addColumn("reporterId", "text", belongsTo("users"))
    // Both are null once a moderator restored the post: the row is then only a marker.
    .addColumn("reason", "text")
    .addColumn("note", "text")
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("reports_once", ["postId", "reporterId"])
    .execute();
  await index(db, "reports", ["reporterId"]).execute();

  await db.schema
    .createTable("photos")
    .addColumn("id", "text", primary)
    .addColumn("uploaderId", "text", belongsTo("users"))
    // "post", "avatar" or "message", with the id of that post, user or conversation.
    .addColumn("usedAs", "text")
    .addColumn("usedIn", "text")
    .addColumn("createdAt", "bigint", required)
    .execute();
  await index(db, "photos", ["uploaderId"]).execute();
  await index(db, "photos", ["usedIn", "createdAt"]).execute();
}
