import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import PhotoViewer, { VIEWED } from "~/components/PhotoViewer";
import MessageList from "./MessageList";
import MessageOptions from "./MessageOptions";
import MessagePhoto from "./MessagePhoto";

/** The list, opened at the unread mark or where the user left it, and what opens over it. */
export default function Messages({ chat, history, isOnScreen }) {
  const { t } = useTranslation();
  // In a browser a covered screen has no size, which ruins the list's measures.
  const [hasSize, setHasSize] = useState(true);
  // The key of the top row in view, or null at the end.
  const place = useRef("unread");
  const [photoRow, setPhotoRow] = useState(null);
  const [optionsRow, setOptionsRow] = useState(null);
  // A message can be sent while it is open.
  const current = (row) =>
    history.rows.find(({ key }) => key === row.key) ?? row;

  return (
    <View
      role="region"
      aria-label={t("chat.history.label")}
      style={styles.fill}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.width > 0)}
    >
      {hasSize && (
        <MessageList
          chat={chat}
          history={history}
          place={place}
          isOnScreen={isOnScreen}
          onOpenPhoto={setPhotoRow}
          onOpenOptions={setOptionsRow}
        />
      )}
      {photoRow && (
        <PhotoViewer onDismiss={() => setPhotoRow(null)}>
          <MessagePhoto row={current(photoRow)} {...VIEWED} />
        </PhotoViewer>
      )}
      {optionsRow && (
        <MessageOptions
          row={current(optionsRow)}
          onDismiss={() => setOptionsRow(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
