import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { RADIUS, useTheme } from "~/theme";
import Icon from "./Icon";

const TONES = {
  info: ["primaryContainer", "onPrimaryContainer", "information-outline"],
  success: ["successContainer", "onSuccessContainer", "check-circle-outline"],
  warning: ["warningContainer", "onWarningContainer", "alert-outline"],
  error: ["errorContainer", "onErrorContainer", "alert-circle-outline"],
};

/** A banner within a screen. Its children, such as buttons, go under the text. */
export default function Notice({
  tone = "info",
  icon,
  title,
  text,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const [ground, ink, toneIcon] = TONES[tone];
  const color = colors[ink];
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[ground] }, style]}
      {...props}
    >
      <Icon name={icon ?? toneIcon} size={20} color={color} />
      <View style={styles.words}>
        {title && (
          <Text variant="titleSmall" style={{ color }}>
            {title}
          </Text>
        )}
        {text && (
          <Text variant="bodyMedium" style={{ color }}>
            {text}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: 12, borderRadius: RADIUS },
  words: { flex: 1, gap: 4 },
});
