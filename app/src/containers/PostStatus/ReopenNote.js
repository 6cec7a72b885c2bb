import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import useMinute from "~/hooks/useMinute";
import { formatDateTime } from "~/i18n/format";
import { statusChoices } from "~/stores/posts";

/** Until when a resolved post can be reopened, or why it cannot. */
export default function ReopenNote({ post, variant = "bodyMedium" }) {
  const { t } = useTranslation();
  const { reopenBy, problem } = statusChoices(post, useMinute());
  if (!reopenBy && !problem) return null;
  return (
    <Text testID="reopen-note" variant={variant}>
      {problem
        ? t(`post.reopen.${problem}`)
        : t("post.reopen.until", { when: formatDateTime(reopenBy) })}
    </Text>
  );
}
