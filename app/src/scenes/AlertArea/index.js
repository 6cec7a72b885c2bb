import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AboveKeyboard from "~/components/AboveKeyboard";
import Button from "~/components/Button";
import FieldNote from "~/components/FieldNote";
import { showFailure } from "~/components/Toasts";
import PointPicker from "~/containers/PointPicker";
import { alertAreaOf, changeProfile } from "~/stores/profile";
import { useUser } from "~/stores/session";
import { themedStyles } from "~/theme";

/** With the param `turnOn`, saving the area also turns nearby alerts on. */
export default function AlertArea({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { user } = useUser();
  const [saved] = useState(alertAreaOf(user));
  const [point, setPoint] = useState(saved);
  const [busy, setBusy] = useState(false);
  const turnOn = Boolean(route.params?.turnOn);

  async function finish(changes) {
    setBusy(true);
    try {
      await changeProfile(changes);
      navigation.popTo("Tabs", { screen: "Profile" });
    } catch (error) {
      showFailure(error);
      setBusy(false);
    }
  }

  return (
    <AboveKeyboard>
      <PointPicker value={point} onChange={setPoint} />
      <View style={[styles.footer, { paddingBottom: 12 + insets.bottom }]}>
        <FieldNote
          hint={t("profile.alertArea.hint", {
            distance: `${user?.defaultRadiusKm} km`,
          })}
        />
        <Button
          disabled={!point || busy}
          onPress={() =>
            finish({
              homeLat: point.lat,
              homeLng: point.lng,
              ...(turnOn && { notifyNearby: true }),
            })
          }
        >
          {t(`profile.alertArea.${turnOn ? "saveAndTurnOn" : "save"}`)}
        </Button>
        {saved && (
          <Button
            mode="text"
            danger
            disabled={busy}
            onPress={() =>
              finish({ homeLat: null, homeLng: null, notifyNearby: false })
            }
          >
            {t("profile.alertArea.remove")}
          </Button>
        )}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: { gap: 8, padding: 12, backgroundColor: colors.surface },
}));
