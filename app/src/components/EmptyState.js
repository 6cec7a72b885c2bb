import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Icon from "./Icon";

/** Stands where content would be: says why there is none. Its children are the ways on. */
export default function EmptyState({ icon, text, children, ...props }) {
  return (
    <View style={styles.empty} {...props}>
      <Icon name={icon} size={48} />
      <Text variant="bodyLarge" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 14,
    padding: 32,
  },
  text: { textAlign: "center" },
});
