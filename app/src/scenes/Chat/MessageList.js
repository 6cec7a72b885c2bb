import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { describeMessage, describePerson } from "~/i18n/chatWords";
import { markRead } from "~/stores/conversations";
import Bubble from "./Bubble";
import LatestButton from "./LatestButton";
import { DayMark, SafetyNote, UnreadMark } from "./Markers";
import MessageOptions from "./MessageOptions";
import OlderMessages from "./OlderMessages";
import PhotoViewer from "./PhotoViewer";
import useOlderMessages from "./useOlderMessages";

// Within this share of its height from the end, the list follows new messages.
const FOLLOW_WITHIN = 0.15;
const POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_WITHIN,
  animateAutoScrollToBottom: false,
};
const VIEWABILITY = { minimumViewTime: 100 };
const MARKS = { start: SafetyNote, day: DayMark, unread: UnreadMark };

const isFarFromEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
  contentSize.height - contentOffset.y >
  layoutMeasurement.height * (1 + FOLLOW_WITHIN);

/** A message counts as read once it has been in view. */
function useReadMark(id, rows, lastSeenKey, isOnScreen) {
  const seenIndex = rows.findLastIndex(({ key }) => key === lastSeenKey);
  const seq = rows.findLast((row, at) => at <= seenIndex && row.seq)?.seq;
  useEffect(() => {
    if (isOnScreen && seq) markRead(id, seq);
  }, [id, seq, isOnScreen]);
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

export default function MessageList({ chat, rows, unreadIndex, isOnScreen }) {
  const { t } = useTranslation();
  const list = useRef();
  const older = useOlderMessages(chat.id);
  const [initialIndex] = useState(unreadIndex >= 0 ? unreadIndex : undefined);
  const [seen, setSeen] = useState({ isEnd: true });
  const [isScrolledUp, setScrolledUp] = useState(false);
  const [photoRow, setPhotoRow] = useState(null);
  const [optionsRow, setOptionsRow] = useState(null);
  const otherName = describePerson(chat.other);
  const toLatest = () => list.current.scrollToEnd({ animated: false });

  useReadMark(chat.id, rows, seen.key, isOnScreen);
  useNewLastRow(rows.at(-1), (row) => {
    if (row.state === "waiting") toLatest();
    else if (!row.isMine && isOnScreen)
      AccessibilityInfo.announceForAccessibility(
        `${otherName}: ${describeMessage(row)}`,
      );
  });

  function renderRow({ item }) {
    const Mark = MARKS[item.type];
    if (Mark) return <Mark time={item.time} />;
    return (
      <Bubble
        row={item}
        otherName={otherName}
        onOpenPhoto={setPhotoRow}
        onOpenOptions={setOptionsRow}
      />
    );
  }

  function noteViewable({ viewableItems }) {
    const last = viewableItems.at(-1);
    if (last)
      setSeen({
        key: last.key,
        isEnd: last.index >= list.current?.props.data.length - 1,
      });
  }

  return (
    <View
      role="region"
      aria-label={t("chat.history.label")}
      style={styles.fill}
    >
      <FlashList
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type, imageUrl, photoRef }) =>
          imageUrl || photoRef ? "photo" : type
        }
        renderItem={renderRow}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={POSITION}
        onStartReached={older.load}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          <OlderMessages
            hasOlder={rows[0].type !== "start"}
            failed={older.failed}
            onRetry={older.load}
          />
        }
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={noteViewable}
        onScroll={({ nativeEvent }) => setScrolledUp(isFarFromEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {(isScrolledUp || !seen.isEnd) && (
        <LatestButton unreadCount={chat.unreadCount} onPress={toLatest} />
      )}
      {photoRow && (
        <PhotoViewer
          row={rows.find(({ key }) => key === photoRow.key) ?? photoRow}
          onDismiss={() => setPhotoRow(null)}
        />
      )}
      {optionsRow && (
        <MessageOptions
          row={optionsRow}
          onDismiss={() => setOptionsRow(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
