import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "~/components/Button";
import { unblockUser, useBlockedIds } from "~/stores/blocks";
import { themedStyles } from "~/theme";
import { closedReason } from "./closedReason";
import Composer from "./Composer";
import useKeyboardShown from "./useKeyboardShown";

/** The composer, or the reason why there is none. */
export default function Footer({ chat }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The keyboard covers the home bar, whose margin would be left as a gap above the keys.
  const paddingBottom = useKeyboardShown() ? 0 : insets.bottom;
  const blockedIds = useBlockedIds();
  const reason = closedReason(chat, blockedIds);
  const { other } = chat;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {reason ? (
        <View role="status" testID="chat-closed" style={styles.closed}>
          <Text variant="bodyMedium" style={styles.reason}>
            {t(reason, { name: other.displayName })}
          </Text>
          {blockedIds.has(other.id) && (
            <Button mode="outlined" onPress={() => unblockUser(other.id)}>
              {t("common.unblock")}
            </Button>
          )}
        </View>
      ) : (
        <Composer chat={chat} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  closed: { gap: 10, padding: 14 },
  reason: { textAlign: "center", color: colors.onSurfaceVariant },
}));
