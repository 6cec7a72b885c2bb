import { useEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { resync } from "~/network/socket";
import { useOutbox } from "~/outbox";
import { catchUpHistory, trimHistory, useHistories } from "~/stores/history";
import { waitingMessages } from "~/stores/outgoing";
import { buildRows } from "./buildRows";

const NONE = [];

/** Keeps a history current while it is shown. Gives "fetching", "failed" or "done". */
function useCatchUp(id) {
  const [progress, setProgress] = useState("fetching");
  useEffect(() => {
    if (!id) return;
    const catchUp = () =>
      catchUpHistory(id).then(
        () => setProgress("done"),
        () => setProgress("failed"),
      );
    catchUp();
    const stop = resync.on(catchUp);
    return () => {
      stop();
      trimHistory(id);
    };
  }, [id]);
  return progress;
}

/** Where the unread began as the chat opened. What arrives while it is open gets no mark. */
function useUnreadMark({ unreadCount, readSeq, other }, messages, isFresh) {
  const [mark, setMark] = useState({});
  if (mark.isFinal) return mark.after;
  const hasUnread =
    unreadCount > 0 ||
    messages.some(
      ({ seq, senderId }) => seq > readSeq && senderId === other.id,
    );
  if (hasUnread || isFresh)
    setMark({ isFinal: true, after: hasUnread ? readSeq : undefined });
}

/**
 * `rows` is null for the moment that it takes to read them from disk. `holdsUnread` says that
 * none of the unread is still to be fetched: until then, seeing the last one must not read them all.
 */
export default function useRows(chat, isFresh) {
  const { id, key, other, otherReadSeq, lastSeq, readSeq } = chat;
  const messages = useHistories(({ byId }) => byId[id] ?? NONE);
  const queued = useOutbox(
    useShallow((outbox) =>
      waitingMessages(outbox).filter(({ lane }) => lane === key),
    ),
  );
  const progress = useCatchUp(id);
  const unreadAfter = useUnreadMark(chat, messages, isFresh);

  const isReading = messages === NONE && lastSeq > 0 && queued.length === 0;
  const rows = useMemo(
    () =>
      isReading
        ? null
        : buildRows({
            chat: { other, otherReadSeq },
            messages,
            queued,
            unreadAfter,
          }),
    [isReading, other, otherReadSeq, messages, queued, unreadAfter],
  );
  const pastMark = messages.filter(({ seq }) => seq > readSeq);
  const hasNoGap = pastMark.every(({ seq }, at) => seq === readSeq + at + 1);
  return {
    rows,
    isFetching: progress === "fetching",
    holdsUnread: hasNoGap || progress === "done",
  };
}
