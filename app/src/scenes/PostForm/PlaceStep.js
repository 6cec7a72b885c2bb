import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FieldNote from "~/components/FieldNote";
import PointPicker from "~/containers/PointPicker";
import { RADIUS, themedStyles } from "~/theme";
import StepTitle from "./StepTitle";

export default function PlaceStep() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setValue, clearErrors } = useFormContext();
  const { errors } = useFormState({ name: "lat" });
  const [category, lat, lng] = useWatch({ name: ["category", "lat", "lng"] });

  function place(point) {
    setValue("lat", point.lat);
    setValue("lng", point.lng);
    clearErrors(["lat", "lng"]);
  }

  return (
    <>
      <StepTitle>{t(`form.place.${category}`)}</StepTitle>
      <View style={styles.map}>
        <PointPicker
          value={lat === null || lng === null ? null : { lat, lng }}
          onChange={place}
        />
      </View>
      <FieldNote error={errors.lat?.message} hint={t("form.place.privacy")} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  map: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
