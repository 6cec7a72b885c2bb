import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import { openSystemSettings } from "~/permissions";
import {
  dismissLocationHelp,
  goToDevice,
  setCentre,
  useDevice,
  useSearch,
} from "~/stores/search";
import { themedStyles } from "~/theme";
import PlaceSearch from "../PlaceSearch";
import Prompt from "./Prompt";

/** Why the device gave no position, and the other ways to a centre. */
export default function LocationHelp({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permission, locating } = useDevice();
  const centre = useSearch((search) => search.centre);
  const finding = locating || !permission;
  const toSettings = permission === "blocked" && openSystemSettings;

  return (
    <Prompt
      testID="location-help"
      icon="map-marker-radius-outline"
      title={t("map.locate.title")}
      text={t(`map.locate.${finding ? "finding" : permission}`)}
      onClose={centre && dismissLocationHelp}
      style={style}
    >
      <Button
        icon={toSettings ? "cog-outline" : "crosshairs-gps"}
        loading={finding}
        onPress={toSettings || goToDevice}
      >
        {t(toSettings ? "common.openSettings" : "map.locate.use")}
      </Button>
      <PlaceSearch
        testID="help-search"
        near={centre}
        onChoose={setCentre}
        style={styles.search}
      />
    </Prompt>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  search: { backgroundColor: colors.surfaceVariant },
}));
