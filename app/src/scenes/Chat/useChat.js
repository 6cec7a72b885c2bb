import { useCallback, useEffect, useState } from "react";
import usePost from "~/hooks/usePost";
import { resync } from "~/network/socket";
import { useOutbox } from "~/outbox";
import { chatKey, chatKeyOf } from "~/stores/conversationRules";
import {
  findByChatKey,
  loadConversation,
  useConversations,
} from "~/stores/conversations";
import { waitingMessages } from "~/stores/outgoing";
import { useUser } from "~/stores/session";

const NOT_STARTED = { lastSeq: 0, readSeq: 0, otherReadSeq: 0, unreadCount: 0 };

const summarise = ({
  id,
  ownerId,
  category,
  species,
  breed,
  status,
  visibility,
  thumbnailUrl,
}) => ({
  id,
  ownerId,
  category,
  species,
  breed,
  status,
  visibility,
  thumbnailUrl,
});

/** Fetches a conversation now and after each gap. `isFresh` says that it has been fetched. */
function useFetch(id) {
  const [result, setResult] = useState({});
  const retry = useCallback(() => {
    if (!id) return;
    loadConversation(id).then(
      () => setResult({ isFresh: true }),
      ({ code }) => setResult((last) => ({ ...last, failure: code })),
    );
  }, [id]);
  useEffect(() => {
    retry();
    return resync.on(retry);
  }, [retry]);
  return { ...result, retry };
}

/** The chat about someone else's post, for as long as the server has no conversation for it. */
function useUnstartedChat(postId, userId) {
  const key = chatKey(postId, userId);
  const { post, failure } = usePost(postId);
  const queued = useOutbox(
    (outbox) =>
      waitingMessages(outbox).find(({ lane }) => lane === key)?.payload.chat,
  );
  if (post?.ownerId === userId) return { failure: "own_post" };
  const about = post
    ? { post: summarise(post), other: post.owner }
    : queued && {
        ...queued,
        post: failure === "not_found" ? null : queued.post,
      };
  return { chat: about && { ...NOT_STARTED, ...about, key, postId }, failure };
}

/**
 * `{chat, failure, isFresh, retry}` for a route's `{postId}` or `{conversationId}`. `chat` is
 * the conversation with its `key`, and has no `id` until its first message has started it.
 */
export default function useChat({ conversationId, postId }) {
  const userId = useUser(({ user }) => user?.id);
  const conversation = useConversations((conversations) =>
    postId
      ? findByChatKey(conversations, chatKey(postId, userId))
      : conversations.byId[conversationId],
  );
  const fetched = useFetch(postId ? conversation?.id : conversationId);
  const unstarted = useUnstartedChat(conversation ? undefined : postId, userId);
  if (conversation)
    return {
      ...fetched,
      chat: { ...conversation, key: chatKeyOf(conversation) },
    };
  return postId ? unstarted : fetched;
}
