import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "~/components/IconButton";
import { FLOATING, RADIUS, themedStyles, useTheme } from "~/theme";
import { ZOOM } from "./camera";
import LocateButton from "./LocateButton";

/** Zoom, and the way back to the device's position. */
export default function MapButtons({
  camera,
  locating,
  atDevice,
  onLocate,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { zoom } = camera.view;
  return (
    <View style={[styles.column, style]}>
      <View style={styles.group}>
        <IconButton
          icon="magnify-plus-outline"
          label={t("map.zoomIn")}
          disabled={zoom >= ZOOM.max}
          onPress={() => camera.moveTo({ zoom: zoom + 1 })}
        />
        <View style={styles.rule} />
        <IconButton
          icon="magnify-minus-outline"
          label={t("map.zoomOut")}
          disabled={zoom <= ZOOM.min}
          onPress={() => camera.moveTo({ zoom: zoom - 1 })}
        />
      </View>
      <LocateButton
        locating={locating}
        atDevice={atDevice}
        color={colors.primary}
        onPress={onLocate}
        style={styles.group}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: { alignSelf: "flex-end", gap: 8 },
  group: {
    ...FLOATING,
    borderRadius: RADIUS,
    backgroundColor: colors.elevation.level3,
  },
  rule: {
    height: 1,
    marginHorizontal: 8,
    backgroundColor: colors.outlineVariant,
  },
}));
