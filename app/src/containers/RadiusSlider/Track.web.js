import { useRef } from "react";
import { TOUCH_TARGET, useTheme } from "~/theme";

// The browser's own control: the library's web slider has no keyboard, and loses track
// of where it is on the page if it renders again while being measured.
export default function Track({
  share,
  onSlide,
  onRelease,
  onStep,
  testID,
  ...described
}) {
  const { colors, dark } = useTheme();
  const held = useRef(false);

  function change({ nativeEvent, target: { valueAsNumber } }) {
    // The "change" that follows each "input" only repeats the value, rounded.
    if (nativeEvent.type !== "input") return;
    if (held.current) onSlide(valueAsNumber);
    else onStep(Math.sign(valueAsNumber - share));
  }

  function release() {
    if (held.current) onRelease(share);
    held.current = false;
  }

  return (
    <input
      type="range"
      data-testid={testID}
      min={0}
      max={1}
      step="any"
      value={share}
      onChange={change}
      onPointerDown={() => (held.current = true)}
      onMouseUp={release}
      onTouchEnd={release}
      onTouchCancel={release}
      style={{
        flex: 1,
        minWidth: 0,
        height: TOUCH_TARGET,
        margin: 0,
        cursor: "pointer",
        accentColor: colors.primary,
        colorScheme: dark ? "dark" : "light",
      }}
      {...described}
    />
  );
}
