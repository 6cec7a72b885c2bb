import {
  conversationRoutes,
  presentConversation,
  selectConversations,
} from "./conversations.js";
import { isMember } from "./members.js";
import { historyRoute, presentMessage } from "./messages.js";
import { sendEvent } from "./send.js";
import { signalEvents } from "./signals.js";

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

/** The user's conversations, each with all its `messages`. */
export async function exportChats(db, userId) {
  const rows = await selectConversations(db, userId)
    .orderBy("conversations.createdAt")
    .execute();
  const chats = new Map(
    rows.map((row) => [
      row.id,
      { ...presentConversation(row, userId), messages: [] },
    ]),
  );
  const messages = await db
    .selectFrom("conversations")
    .innerJoin("messages", "messages.channelId", "conversations.id")
    .selectAll("messages")
    .where(isMember(userId))
    .orderBy("seq")
    .execute();
  for (const message of messages)
    chats.get(message.channelId)?.messages.push(presentMessage(message));
  return [...chats.values()];
}
