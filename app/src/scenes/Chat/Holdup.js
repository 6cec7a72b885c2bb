import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "~/components/Button";
import FieldNote from "~/components/FieldNote";
import { describeError, formatDateTime } from "~/i18n/format";
import { discardEntry, retryEntry } from "~/outbox";

/** Under a message that the server refused or put off: why, and what can be done. */
export default function Holdup({ entry: { clientId, refusal, limitedUntil } }) {
  const { t } = useTranslation();
  if (!refusal && !limitedUntil) return null;
  return (
    <View testID="message-holdup" style={styles.holdup}>
      <FieldNote
        error={
          refusal && `${t("chat.state.failed")}. ${describeError(refusal)}`
        }
        hint={
          limitedUntil &&
          t("chat.limited", { when: formatDateTime(limitedUntil) })
        }
      />
      <View style={styles.actions}>
        <Button mode="text" danger onPress={() => discardEntry(clientId)}>
          {t("common.discard")}
        </Button>
        {refusal && (
          <Button
            mode="text"
            icon="refresh"
            onPress={() => retryEntry(clientId)}
          >
            {t("common.retry")}
          </Button>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holdup: { maxWidth: "85%", alignItems: "flex-end" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
  },
});
