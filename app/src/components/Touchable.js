import { Pressable, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "~/theme";

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export default function Touchable({
  style,
  disabled,
  role = "button",
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
