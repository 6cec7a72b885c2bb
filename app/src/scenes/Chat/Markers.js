import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Icon from "~/components/Icon";
import useMinute from "~/hooks/useMinute";
import { formatDay } from "~/i18n/chatWords";
import { RADIUS, themedStyles } from "~/theme";

export function SafetyNote() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.safety}>
      <Icon name="shield-check-outline" />
      <Text variant="bodySmall" style={styles.note}>
        {t("chat.safety")}
      </Text>
    </View>
  );
}

export function DayMark({ time }) {
  const styles = useStyles();
  const now = useMinute();
  return (
    <View style={styles.row}>
      <Text variant="labelMedium" testID="day-mark" style={styles.day}>
        {formatDay(time, now)}
      </Text>
    </View>
  );
}

export function UnreadMark() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="unread-mark" style={styles.row}>
      <View style={styles.rule} />
      <Text variant="labelMedium" style={styles.unread}>
        {t("chat.history.unreadMark")}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  safety: {
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 32,
    paddingVertical: 12,
  },
  note: { textAlign: "center", color: colors.onSurfaceVariant },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingTop: 6,
    paddingBottom: 12,
  },
  day: {
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: RADIUS,
    overflow: "hidden",
    color: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.primary },
  unread: { flexShrink: 1, color: colors.primary },
}));
