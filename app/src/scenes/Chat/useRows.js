import { useEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { resync } from "~/network/socket";
import { useOutbox } from "~/outbox";
import { catchUpHistory, trimHistory, useHistories } from "~/stores/history";
import { waitingMessages } from "~/stores/outgoing";
import { buildRows } from "./buildRows";

/** Where the unread began as the chat opened. What arrives while it is open gets no mark. */
function useUnreadMark({ unreadCount, readSeq }, isFresh) {
  const [mark, setMark] = useState({});
  if (!mark.isFinal && (unreadCount > 0 || isFresh))
    setMark({ isFinal: true, after: unreadCount > 0 ? readSeq : undefined });
  return mark.after;
}

/** The chat's rows, kept current, or null for the moment that it takes to read them from disk. */
export default function useRows(chat, isFresh) {
  const { id, key, other, otherReadSeq, lastSeq } = chat;
  const messages = useHistories(({ byId }) => byId[id]);
  const queued = useOutbox(
    useShallow((outbox) =>
      waitingMessages(outbox).filter(({ lane }) => lane === key),
    ),
  );
  const unreadAfter = useUnreadMark(chat, isFresh);

  useEffect(() => {
    if (!id) return;
    // A failure changes nothing: the next reconnect asks again.
    const catchUp = () => catchUpHistory(id).catch(() => {});
    catchUp();
    const stop = resync.on(catchUp);
    return () => {
      stop();
      trimHistory(id);
    };
  }, [id]);

  const isReading = !messages && lastSeq > 0 && queued.length === 0;
  return useMemo(
    () =>
      isReading
        ? null
        : buildRows({
            chat: { other, otherReadSeq },
            messages: messages ?? [],
            queued,
            unreadAfter,
          }),
    [isReading, other, otherReadSeq, messages, queued, unreadAfter],
  );
}
