import { belongsTo, index, initially, primary, required } from "./columns.js";

export async function up(db) {
  await db.schema
    .createTable("conversations")
    .addColumn("id", "text", primary)
    // No foreign key: a conversation goes on after its post is deleted.
    .addColumn("postId", "text", required)
    .addColumn("posterId", "text", belongsTo("users"))
    .addColumn("requesterId", "text", belongsTo("users"))
    .addColumn("lastSeq", "integer", initially(0))
    .addColumn("posterReadSeq", "integer", initially(0))
    .addColumn("requesterReadSeq", "integer", initially(0))
    .addColumn("lastMessageAt", "bigint")
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("conversations_once", ["postId", "requesterId"])
    .execute();
  await index(db, "conversations", ["posterId"]).execute();
  await index(db, "conversations", ["requesterId"]).execute();

  await db.schema
    .createTable("messages")
    .addColumn("id", "text", required)
    .addColumn("channelId", "text", belongsTo("conversations"))
    .addColumn("seq", "integer", required)
    .addColumn("senderId", "text", belongsTo("users"))
    .addColumn("clientId", "text", required)
    .addColumn("text", "text", required)
    .addColumn("imageUrl", "text")
    .addColumn("sentAt", "bigint", required)
    .addPrimaryKeyConstraint("messages_key", ["channelId", "seq"])
    .addUniqueConstraint("messages_once", ["senderId", "clientId"])
    .execute();
}
