import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import { showToast } from "~/components/Toasts";
import { formatDateTime } from "~/i18n/format";

/** A message's text, where a part such as a phone number can be selected, or all of it copied. */
export default function MessageOptions({ row, onDismiss }) {
  const { t } = useTranslation();

  async function copy() {
    if (!(await Clipboard.setStringAsync(row.text))) return;
    onDismiss();
    showToast(t("chat.message.copied"));
  }

  return (
    <Sheet
      title={formatDateTime(row.time)}
      testID="message-options"
      onDismiss={onDismiss}
    >
      <Text variant="bodyLarge" selectable dataDetectorType="phoneNumber">
        {row.text}
      </Text>
      <Button icon="content-copy" onPress={copy}>
        {t("chat.message.copy")}
      </Button>
      <Button mode="text" onPress={onDismiss}>
        {t("common.close")}
      </Button>
    </Sheet>
  );
}
