/** Names a chat before the server has made its conversation, and after. */
export const chatKey = (postId, requesterId) => `${postId}/${requesterId}`;
export const chatKeyOf = ({ postId, memberIds }) =>
  chatKey(postId, memberIds[1]);

/** The conversation once its user has read up to `seq`. */
export function withReadMark(conversation, seq) {
  if (seq <= conversation.readSeq) return conversation;
  const after = Math.max(0, conversation.lastSeq - seq);
  return {
    ...conversation,
    readSeq: seq,
    unreadCount: Math.min(conversation.unreadCount, after),
  };
}

/** The conversation with the message that directly follows its last. */
export function withNextMessage(conversation, message) {
  const isUnread =
    message.senderId === conversation.other.id &&
    message.seq > conversation.readSeq;
  return {
    ...conversation,
    lastSeq: message.seq,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: conversation.unreadCount + Number(isUnread),
  };
}

/** An answer can be older than the events heard while it travelled, so no mark moves back. */
export function withAnswer(known, answer) {
  if (!known) return answer;
  const { lastSeq, lastMessage, lastMessageAt, readSeq, unreadCount } =
    known.lastSeq > answer.lastSeq ? known : answer;
  return withReadMark(
    {
      ...answer,
      lastSeq,
      lastMessage,
      lastMessageAt,
      readSeq,
      unreadCount,
      otherReadSeq: Math.max(known.otherReadSeq, answer.otherReadSeq),
    },
    Math.max(known.readSeq, answer.readSeq),
  );
}

export const stateOfSent = ({ seq }, otherReadSeq) =>
  seq <= otherReadSeq ? "read" : "sent";
export const stateOfQueued = ({ refusal }) => (refusal ? "failed" : "waiting");
