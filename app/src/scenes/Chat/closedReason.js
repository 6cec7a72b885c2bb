/** Why nothing can be written in a chat, as a translation key, or null if it is open. */
export function closedReason({ id, post, other, readOnly }, blockedIds) {
  if (other.deleted) return "chat.closed.deletedUser";
  if (blockedIds.has(other.id)) return "chat.closed.blocked";
  if (readOnly) return "chat.closed.removed";
  if (id) return null;
  if (post?.visibility !== "visible") return "chat.notFound";
  return post.status === "resolved" ? "errors.post_resolved" : null;
}
