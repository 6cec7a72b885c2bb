import { Text } from "react-native-paper";

export default function StepTitle({ children }) {
  return (
    <Text variant="titleLarge" role="heading">
      {children}
    </Text>
  );
}
