import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { Text } from "react-native-paper";
import { IN_A_BAR, themedStyles } from "~/theme";

export default function StepBar({ step, steps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = t("form.stepOf", { step: step + 1, steps });
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View style={styles.bar}>
      {Array.from({ length: steps }, (_, index) => (
        <View key={index} style={[styles.part, index <= step && styles.done]} />
      ))}
      <Text
        variant="labelMedium"
        testID="form-step"
        {...IN_A_BAR}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 4,
  },
  part: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outlineVariant,
  },
  done: { backgroundColor: colors.primary },
  text: { marginLeft: 8, color: colors.onSurfaceVariant },
}));
