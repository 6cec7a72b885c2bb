import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import { RADIUS, themedStyles, useTheme } from "~/theme";

/** A card that says why there is little to see. Its children are the ways on. */
export default function Prompt({
  icon,
  title,
  text,
  alarming,
  onClose,
  style,
  testID,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View testID={testID} style={[styles.card, style]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <Icon
            name={icon}
            size={26}
            color={alarming ? colors.error : colors.primary}
          />
          <View
            role={alarming ? "alert" : "status"}
            aria-live="polite"
            style={styles.words}
          >
            {title && <Text variant="titleMedium">{title}</Text>}
            <Text variant="bodyMedium">{text}</Text>
          </View>
          {onClose && (
            <IconButton
              icon="close"
              label={t("common.close")}
              onPress={onClose}
              style={styles.close}
            />
          )}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexShrink: 1,
    borderRadius: RADIUS,
    backgroundColor: colors.elevation.level3,
  },
  content: { gap: 10, padding: 12 },
  row: { flexDirection: "row", gap: 12 },
  words: { flex: 1, gap: 2, alignSelf: "center" },
  close: { alignSelf: "flex-start", margin: -10, marginLeft: -6 },
}));
