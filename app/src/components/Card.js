import { View } from "react-native";
import { Text } from "react-native-paper";
import { RADIUS, themedStyles } from "~/theme";

export default function Card({ title, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title && (
        <Text variant="titleMedium" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
