import Slider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET, useTheme } from "~/theme";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The thumb, at `share` of the way along. The other props describe it to a screen reader. */
export default function Track({
  share,
  onSlide,
  onRelease,
  onStep,
  ...described
}) {
  const { colors } = useTheme();
  // While it is held, the thumb is left alone: fed its own rounded value, it would jitter.
  const [heldFrom, setHeldFrom] = useState(null);

  function release(next) {
    setHeldFrom(null);
    onRelease(next);
  }

  return (
    // The slider itself would read out a share in place of kilometres.
    <View
      accessible
      // With role="slider", iOS would not let VoiceOver adjust it.
      accessibilityRole="adjustable"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      style={styles.track}
      {...described}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          testID="radius-thumb"
          value={heldFrom ?? share}
          onSlidingStart={() => setHeldFrom(share)}
          onValueChange={(next) => heldFrom !== null && onSlide(next)}
          onSlidingComplete={release}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
});
