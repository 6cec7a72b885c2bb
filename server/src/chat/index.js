import { setImmediate as nextTurn } from "node:timers/promises";
import {
  conversationRoutes,
  presentConversation,
  selectConversations,
} from "./conversations.js";
import { historyRoute, presentMessage, selectPage } from "./messages.js";
import { sendEvent } from "./send.js";
import { signalEvents } from "./signals.js";

const EXPORT_PAGE = 1000;

export function chat(app) {
  conversationRoutes(app);
  historyRoute(app);
  sendEvent(app);
  signalEvents(app);
}

/** Everyone who has a conversation with this post's owner about it. */
export async function chatPartnerIds(db, postId) {
  const conversations = await db
    .selectFrom("conversations")
    .select("requesterId")
    .where("postId", "=", postId)
    .execute();
  return conversations.map((conversation) => conversation.requesterId);
}

/** Read in pages, so that a long history does not hold up other people's chats. */
async function allMessages(db, channelId) {
  const messages = [];
  for (;;) {
    const page = { after: messages.at(-1)?.seq ?? 0, limit: EXPORT_PAGE };
    const rows = await selectPage(db, channelId, page).execute();
    messages.push(...rows.map(presentMessage));
    await nextTurn();
    if (rows.length <= EXPORT_PAGE) return messages;
  }
}

/** The user's conversations, each with all its `messages`. */
export async function exportChats(db, userId) {
  const rows = await selectConversations(db, userId)
    .orderBy("conversations.createdAt")
    .execute();
  const chats = [];
  for (const row of rows) {
    const messages = await allMessages(db, row.id);
    chats.push({ ...presentConversation(row, userId), messages });
  }
  return chats;
}
