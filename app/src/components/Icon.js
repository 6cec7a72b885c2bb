import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "~/theme";

/** A decorative glyph: what it means is said by the text or label beside it. */
export default function Icon({ name, size = 22, color, style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={style}
    />
  );
}
