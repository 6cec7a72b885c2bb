import { Platform, Pressable, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "~/theme";

// In a browser, Pressable answers the space bar only as a button.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== " ") return;
  event.preventDefault();
  onPress(event);
};

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export default function Touchable({
  style,
  disabled,
  role = "button",
  ...props
}) {
  const needsSpace = Platform.OS === "web" && role !== "button" && !disabled;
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
      onKeyDown={needsSpace ? pressOnSpace(props.onPress) : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
