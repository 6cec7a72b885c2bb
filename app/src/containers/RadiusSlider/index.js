import { RADIUS_KM } from "@lost-pet-map/core";
import debounce from "lodash.debounce";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "~/components/IconButton";
import { formatDistance } from "~/i18n/format";
import { useTheme } from "~/theme";
import { nextStop, toKm, toShare } from "./scale";
import Track from "./Track";

const STEPS_SETTLE_MS = 300;

/** `onChange(km)` follows the thumb. `onCommit(km)` comes once, after a drag or a run of steps. */
export default function RadiusSlider({ value, onChange, onCommit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [settle] = useState(() =>
    debounce((commit) => commit(), STEPS_SETTLE_MS),
  );
  useEffect(() => () => void settle.flush(), [settle]);

  function step(direction) {
    const km = nextStop(value, direction);
    onChange(km);
    settle(() => onCommit(km));
  }

  function slide(share) {
    settle.cancel();
    onChange(toKm(share));
  }

  function release(share) {
    slide(share);
    onCommit(toKm(share));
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
      <Track
        testID="radius-slider"
        aria-label={t("map.distance.label")}
        aria-valuemin={RADIUS_KM.min}
        aria-valuemax={RADIUS_KM.max}
        aria-valuenow={value}
        aria-valuetext={formatDistance(value)}
        share={toShare(value)}
        onSlide={slide}
        onRelease={release}
        onStep={step}
      />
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
});
