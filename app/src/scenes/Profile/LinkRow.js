import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import FieldNote from "~/components/FieldNote";
import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";
import { useTheme } from "~/theme";

export default function LinkRow({ icon, label, detail, loading, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={loading}
      disabled={loading}
      style={styles.row}
      {...props}
    >
      <Icon name={icon} color={colors.primary} />
      <View style={styles.words}>
        <Text variant="bodyLarge">{label}</Text>
        <FieldNote hint={detail} />
      </View>
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="chevron-right" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flex: 1 },
});
