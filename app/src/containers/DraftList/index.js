import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDrafts } from "~/stores/drafts";
import DiscardDraftSheet from "../DiscardDraftSheet";
import DraftRow from "./DraftRow";

/** The user's drafts under their heading, or nothing if there are none. */
export default function DraftList({ style }) {
  const { t } = useTranslation();
  const drafts = useDrafts((state) => state.drafts);
  const [discarding, setDiscarding] = useState(null);
  if (drafts.length === 0) return null;
  return (
    <View testID="draft-list" style={[styles.list, style]}>
      <Text variant="titleMedium" role="heading">
        {t("form.notPublished")}
      </Text>
      {drafts.map((draft) => (
        <DraftRow
          key={draft.id}
          draft={draft}
          onDiscard={() => setDiscarding(draft.id)}
        />
      ))}
      {drafts.some(({ id }) => id === discarding) && (
        <DiscardDraftSheet
          draft={drafts.find(({ id }) => id === discarding)}
          onDismiss={() => setDiscarding(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
