import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";

/** The way back to the device's position. It spins while the GPS is awaited. */
export default function LocateButton({
  locating,
  atDevice,
  color,
  onPress,
  style,
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      aria-label={t("map.toDevice")}
      aria-busy={locating}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {locating ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon
          name={atDevice ? "crosshairs-gps" : "crosshairs"}
          size={24}
          color={color}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
