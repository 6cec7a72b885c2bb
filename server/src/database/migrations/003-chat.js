import { belongsTo, index, initially, primary, required } from "./columns.js";

export async function up(db) {
  await db.schema
    .createTable("conversations")
    .addColumn("id", "text", primary)
    // No foreign key: a conversation goes on after its post is deleted.
    .addColumn("postId", "text", required)
    .addColumn("posterId", "text", belongsTo("users"))
    .addColumn("requesterId", "text", belongsTo("users"))
    .addColumn("lastSeq", "bigint", initially(0))
    .addColumn("posterReadSeq", "bigint", initially(0))
    .addColumn("requesterReadSeq", "bigint", initially(0))
    // When to look for unread messages next, and up to where each member was mailed about them.
    .addColumn("remindAt", "bigint")
    .addColumn("posterMailedSeq", "bigint", initially(0))
    .addColumn("requesterMailedSeq", "bigint", initially(0))
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("conversations_once", ["postId", "requesterId"])
    .execute();
  await index(db, "conversations", ["posterId"]).execute();
  await index(db, "conversations", ["requesterId"]).execute();
  await index(db, "conversations", ["remindAt"])
    .where("remindAt", "is not", null)
    .execute();

  await db.schema
    .createTable("messages")
    .addColumn("id", "text", required)
    .addColumn("channelId", "text", belongsTo("conversations"))
    .addColumn("seq", "bigint", required)
    .addColumn("senderId", "text", belongsTo("users"))
    .addColumn("clientId", "text", required)
    .addColumn("text", "text", required)
    .addColumn("imageUrl", "text")
    .addColumn("sentAt", "bigint", required)
    .addPrimaryKeyConstraint("messages_key", ["channelId", "seq"])
    .addUniqueConstraint("messages_once", ["senderId", "clientId"])
    .execute();
  await index(db, "messages", ["senderId", "sentAt"]).execute();
}
