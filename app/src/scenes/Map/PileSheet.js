import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "~/components/Button";
import FieldNote from "~/components/FieldNote";
import LongList from "~/components/LongList";
import Sheet from "~/components/Sheet";
import PostRow from "~/containers/PostRow";

const ROW_HEIGHT = 104;

/** The posts at one spot, which no zoom can part. `cut`: the cap may have left some out. */
export default function PileSheet({ posts, cut, onOpen, onDismiss }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const height = Math.min(
    posts.length * ROW_HEIGHT * window.fontScale,
    window.height * 0.55,
  );
  // The sheet is drawn anew on the way back from a post.
  const [openedId, setOpenedId] = useState(null);
  const openedAt = posts.findIndex(({ id }) => id === openedId);

  function open(post) {
    setOpenedId(post.id);
    onOpen(post);
  }

  return (
    <Sheet
      testID="pile-sheet"
      title={t(cut ? "map.pileCut" : "map.pile", { count: posts.length })}
      onDismiss={onDismiss}
      footer={
        <Button mode="text" onPress={onDismiss}>
          {t("common.close")}
        </Button>
      }
    >
      {cut && (
        <FieldNote hint={t("map.pileCutHint", { count: posts.length })} />
      )}
      <View style={[styles.list, { height }]}>
        <LongList
          nestedScrollEnabled
          testID="pile-list"
          data={posts}
          initialScrollIndex={openedAt > 0 ? openedAt : undefined}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PostRow
              post={item}
              onPress={() => open(item)}
              style={styles.row}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -10 },
  row: { backgroundColor: "transparent" },
});
