import { useTheme } from "~/theme";
import Icon from "./Icon";

const MARKS = {
  waiting: ["clock-outline", "onSurfaceVariant"],
  sent: ["check", "onSurfaceVariant"],
  read: ["check-all", "primary"],
  failed: ["alert-circle", "error"],
};

/** How far one's own message has come. The label of what holds it says the same in words. */
export default function DeliveryMark({ state }) {
  const { colors } = useTheme();
  const [icon, color] = MARKS[state];
  return <Icon name={icon} size={16} color={colors[color]} />;
}
