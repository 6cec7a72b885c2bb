import { SECOND } from "@lost-pet-map/core";
import { newId } from "../database/index.js";

const BATCH = 1000;

/**
 * Fills an empty conversation with "Message 1" to "Message `count`", past the rate limit and
 * with no signal. The members take turns, but for the last `unread`, which the poster has not read.
 */
export async function seedMessages(
  app,
  channelId,
  count,
  { unread = 0, everyMs = SECOND } = {},
) {
  const { posterId, requesterId } = await app.db
    .selectFrom("conversations")
    .select(["posterId", "requesterId"])
    .where("id", "=", channelId)
    .executeTakeFirstOrThrow();
  const readSeq = count - unread;
  const start = app.clock() - count * everyMs;
  const rows = Array.from({ length: count }, (_, at) => ({
    id: newId(),
    channelId,
    seq: at + 1,
    senderId: at % 2 === 0 || at >= readSeq ? requesterId : posterId,
    clientId: newId(),
    text: `Message ${at + 1}`,
    sentAt: start + at * everyMs,
  }));
  for (let at = 0; at < count; at += BATCH)
    await app.db
      .insertInto("messages")
      .values(rows.slice(at, at + BATCH))
      .execute();
  await app.db
    .updateTable("conversations")
    .set({ lastSeq: count, posterReadSeq: readSeq, requesterReadSeq: count })
    .where("id", "=", channelId)
    .execute();
}
