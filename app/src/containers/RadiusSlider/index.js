import { RADIUS_KM } from "@lost-pet-map/core";
import Slider from "@react-native-community/slider";
import debounce from "lodash.debounce";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "~/components/IconButton";
import { formatDistance } from "~/i18n/format";
import { TOUCH_TARGET, useTheme } from "~/theme";
import { nextStop, toKm, toShare } from "./scale";

const STEPS_SETTLE_MS = 300;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const DIRECTIONS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** `onChange(km)` follows the thumb. `onCommit(km)` comes once, after a drag or a run of steps. */
export default function RadiusSlider({ value, onChange, onCommit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // While it is held, the thumb is left alone: fed its own rounded value, it would jitter.
  const [heldFrom, setHeldFrom] = useState(null);
  const [settle] = useState(() =>
    debounce((commit) => commit(), STEPS_SETTLE_MS),
  );
  useEffect(() => () => void settle.flush(), [settle]);

  function step(direction) {
    if (!direction) return;
    const km = nextStop(value, direction);
    onChange?.(km);
    settle(() => onCommit?.(km));
  }

  function hold() {
    settle.cancel();
    setHeldFrom(value);
  }

  function release(share) {
    setHeldFrom(null);
    onChange?.(toKm(share));
    onCommit?.(toKm(share));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t("map.distance.less")}
        color={colors.primary}
        disabled={value <= RADIUS_KM.min}
        onPress={() => step(-1)}
      />
      {/* The slider itself knows no keyboard, and would read out a share in place of kilometres. */}
      <View
        accessible
        // With role="slider", iOS would not let VoiceOver adjust it.
        accessibilityRole="adjustable"
        tabIndex={0}
        testID="radius-slider"
        aria-label={t("map.distance.label")}
        aria-valuemin={RADIUS_KM.min}
        aria-valuemax={RADIUS_KM.max}
        aria-valuenow={value}
        aria-valuetext={formatDistance(value)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          step(DIRECTIONS[nativeEvent.actionName])
        }
        onKeyDown={({ nativeEvent }) => step(DIRECTIONS[nativeEvent.key])}
        style={styles.track}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            testID="radius-track"
            value={toShare(heldFrom ?? value)}
            onSlidingStart={hold}
            onValueChange={(share) =>
              heldFrom !== null && onChange?.(toKm(share))
            }
            onSlidingComplete={release}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </View>
      <IconButton
        icon="plus"
        label={t("map.distance.more")}
        color={colors.primary}
        disabled={value >= RADIUS_KM.max}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
});
