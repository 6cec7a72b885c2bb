import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Icon from "~/components/Icon";
import { useConnection } from "~/network/connection";
import { IN_A_BAR, themedStyles } from "~/theme";

export default function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useConnection((connection) => connection.online);
  if (online) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      testID="offline-bar"
      style={styles.bar}
    >
      <Icon name="cloud-off-outline" size={16} color={styles.text.color} />
      <Text variant="labelMedium" {...IN_A_BAR} style={styles.text}>
        {t("common.offline")}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 4,
    backgroundColor: colors.warningContainer,
  },
  text: { color: colors.onWarningContainer },
}));
