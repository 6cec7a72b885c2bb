import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Text } from "react-native-paper";
import { useTheme } from "~/theme";

/** The line under a field: its error if it has one, or else its hint. */
export default function FieldNote({ error, hint }) {
  const { colors } = useTheme();
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  if (!error && !hint) return null;
  return (
    <Text
      variant="bodySmall"
      role={error ? "alert" : undefined}
      aria-live="polite"
      style={{ color: error ? colors.error : colors.onSurfaceVariant }}
    >
      {error || hint}
    </Text>
  );
}
