import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Touchable from "~/components/Touchable";
import { FLOATING, RADIUS, themedStyles, useTheme } from "~/theme";
import { ZOOM } from "./camera";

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
      <Touchable
        role="button"
        aria-label={t("map.toDevice")}
        aria-busy={locating}
        onPress={onLocate}
        style={[styles.group, styles.centred]}
      >
        {locating ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon
            name={atDevice ? "crosshairs-gps" : "crosshairs"}
            size={24}
            color={colors.primary}
          />
        )}
      </Touchable>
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
  centred: { alignItems: "center", justifyContent: "center" },
  rule: {
    height: 1,
    marginHorizontal: 8,
    backgroundColor: colors.outlineVariant,
  },
}));
