import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Icon from "~/components/Icon";
import useAreaName from "~/hooks/useAreaName";
import { formatArea } from "~/i18n/format";
import { findPosition } from "~/location";
import { useSearch } from "~/stores/search";
import { FLOATING, themedStyles, useTheme } from "~/theme";
import MapCanvas, { MapButtons, useCamera } from "./MapCanvas";
import { WHOLE_WORLD, ZOOM } from "./MapCanvas/camera";
import PlaceSearch from "./PlaceSearch";

const closeTo = ({ lat, lng }) => ({ lat, lng, zoom: ZOOM.spot });

/** Chooses a `{lat, lng}` by GPS, search, tap or drag. GPS fills it while `value` is null. */
export default function PointPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const lastCentre = useSearch(({ centre }) => centre);
  const near = value ?? lastCentre;
  const camera = useCamera(near ? closeTo(near) : WHOLE_WORLD);
  const areaName = useAreaName(value);
  // "finding", "found" or "missing"; null once the user has placed the pin.
  const [gps, setGps] = useState(null);
  const awaitedFix = useRef(null);
  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });

  const place = useCallback(({ lat, lng }) => {
    // A fix that comes late must not move a pin that the user has placed.
    awaitedFix.current = null;
    setGps(null);
    latestOnChange.current({ lat, lng });
  }, []);

  function goTo(point) {
    place(point);
    camera.moveTo(closeTo(point));
  }

  async function locate() {
    const fix = (awaitedFix.current = findPosition({ ask: true }));
    setGps("finding");
    const { position } = await fix;
    if (awaitedFix.current !== fix) return;
    if (position) goTo(position);
    setGps(position ? "found" : "missing");
  }

  const fillFromGps = useEffectEvent(() => value || locate());
  useEffect(() => {
    fillFromGps();
    return () => void (awaitedFix.current = null);
  }, []);

  const pin = value && {
    id: "spot",
    lat: value.lat,
    lng: value.lng,
    sprite: "spot",
    label: t("map.picker.pin"),
    testID: "picker-pin",
    onDrop: place,
  };
  const gpsNote = {
    finding: t("map.locate.finding"),
    missing: t("map.picker.noGps"),
  }[gps];
  const placedTitle = areaName ? formatArea(areaName) : t("map.picker.unnamed");

  return (
    <View testID="point-picker" style={styles.picker}>
      <MapCanvas
        testID="picker-map"
        camera={camera}
        markers={pin ? [pin] : undefined}
        onPress={place}
        style={styles.map}
      >
        <PlaceSearch
          near={near}
          onChoose={goTo}
          testID="picker-search"
          style={styles.search}
        />
        <MapButtons
          camera={camera}
          locating={gps === "finding"}
          atDevice={gps === "found"}
          onLocate={locate}
          style={styles.buttons}
        />
      </MapCanvas>
      <View role="status" aria-live="polite" style={styles.caption}>
        <Icon
          name={value ? "map-marker" : "map-marker-question-outline"}
          size={26}
          color={colors.primary}
        />
        <View style={styles.words}>
          <Text testID="picker-area" variant="titleSmall">
            {value ? placedTitle : (gpsNote ?? t("map.picker.none"))}
          </Text>
          <Text variant="bodySmall" style={styles.hint}>
            {value
              ? (gpsNote ?? t("map.picker.adjust"))
              : t("map.picker.place")}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  picker: { flexGrow: 1, backgroundColor: colors.surface },
  // Room for the pin between the search box and the caption, whatever the text's size.
  map: { minHeight: 250 },
  search: { ...FLOATING, position: "absolute", top: 10, left: 12, right: 12 },
  buttons: { position: "absolute", right: 12, bottom: 24 },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  words: { flex: 1 },
  hint: { color: colors.onSurfaceVariant },
}));
