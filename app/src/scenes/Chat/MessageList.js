import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import LongList from "~/components/LongList";
import { describeMessage, describePerson } from "~/i18n/chatWords";
import { markRead } from "~/stores/conversations";
import Bubble from "./Bubble";
import LatestButton from "./LatestButton";
import { DayMark, SafetyNote, UnreadMark } from "./Markers";
import OlderMessages from "./OlderMessages";
import useFollowEnd from "./useFollowEnd";
import useOlderMessages from "./useOlderMessages";

const POSITION = { startRenderingFromBottom: true };
const VIEWABILITY = { minimumViewTime: 100 };
const MARKS = { start: SafetyNote, day: DayMark, unread: UnreadMark };

/** A message counts as read once it has been in view. */
function useReadMark(id, rows, lastSeenKey, canRead) {
  const seenIndex = rows.findLastIndex(({ key }) => key === lastSeenKey);
  const seq = rows.findLast((row, at) => at <= seenIndex && row.seq)?.seq;
  useEffect(() => {
    if (canRead && seq) markRead(id, seq);
  }, [id, seq, canRead]);
}

/** Calls `react(row)` for each message that joins the end of the list. */
function useNewLastRow(last, react) {
  const knownKey = useRef(last.key);
  useEffect(() => {
    if (knownKey.current === last.key) return;
    knownKey.current = last.key;
    react(last);
  });
}

export default function MessageList({
  chat,
  history,
  place,
  isOnScreen,
  ...openers
}) {
  const list = useRef();
  const { rows } = history;
  const hasOlder = rows[0].type !== "start";
  const [firstIndex] = useState(() =>
    rows.findIndex(({ key }) => key === place.current),
  );
  const end = useFollowEnd(list, firstIndex < 0);
  const older = useOlderMessages(
    list,
    chat.id,
    hasOlder && isOnScreen && !history.isFetching,
  );
  const [inView, setInView] = useState([]);
  const otherName = describePerson(chat.other);

  useEffect(() => {
    if (!isOnScreen) return;
    place.current = end.isFollowing ? null : (inView[0]?.key ?? place.current);
  });
  const lastSeen = end.isFollowing ? rows.at(-1) : inView.at(-1);
  useReadMark(chat.id, rows, lastSeen?.key, isOnScreen && history.holdsUnread);
  useNewLastRow(rows.at(-1), (row) => {
    if (row.state === "waiting") end.toEnd();
    else if (!row.isMine && isOnScreen)
      AccessibilityInfo.announceForAccessibility(
        `${otherName}: ${describeMessage(row)}`,
      );
  });

  function renderRow({ item }) {
    const Mark = MARKS[item.type];
    if (Mark) return <Mark time={item.time} />;
    return <Bubble row={item} otherName={otherName} {...openers} />;
  }

  return (
    <>
      <LongList
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type, imageUrl, photoRef }) =>
          imageUrl || photoRef ? "photo" : type
        }
        renderItem={renderRow}
        initialScrollIndex={firstIndex < 0 ? undefined : firstIndex}
        maintainVisibleContentPosition={POSITION}
        ListHeaderComponent={
          <OlderMessages
            hasOlder={hasOlder}
            failed={older.failed}
            onRetry={older.load}
          />
        }
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({ viewableItems }) => setInView(viewableItems)}
        onLoad={end.onLoad}
        onLayout={end.onResize}
        onContentSizeChange={end.onResize}
        onCommitLayoutEffect={older.loadIfNear}
        onScroll={(event) => {
          end.onScroll(event);
          older.loadIfNear();
        }}
        keyboardShouldPersistTaps="handled"
      />
      {!end.isFollowing && (
        <LatestButton unreadCount={chat.unreadCount} onPress={end.toEnd} />
      )}
    </>
  );
}
