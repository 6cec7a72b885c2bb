import { Pressable, StyleSheet, View } from "react-native";
import { Switch, Text } from "react-native-paper";
import FieldNote from "~/components/FieldNote";
import { TOUCH_TARGET } from "~/theme";

export default function SwitchRow({ label, hint, problem, value, onChange }) {
  return (
    <View style={styles.row}>
      {/* The words widen the switch's target. Keyboards and screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.words}
        onPress={() => onChange(!value)}
      >
        <Text variant="bodyLarge">{label}</Text>
        <FieldNote error={problem} />
        <FieldNote hint={hint} />
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, minHeight: TOUCH_TARGET, paddingRight: 12 },
});
