import { PHOTO } from "@lost-pet-map/core";
import { useEffect, useEffectEvent } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import FieldNote from "~/components/FieldNote";
import Icon from "~/components/Icon";
import { showToast } from "~/components/Toasts";
import PhotoSourceButtons from "~/containers/PhotoSourceButtons";
import { describeError } from "~/i18n/format";
import { recoverPickedPhotos } from "~/photos";
import { findDraft } from "~/stores/drafts";
import { SPECIES_ICONS, themedStyles } from "~/theme";
import PhotoTile from "./PhotoTile";
import StepTitle from "./StepTitle";
import useChoice from "./useChoice";

export default function PhotosStep({ draftId, onPicking }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getValues } = useFormContext();
  const { value: photos, error, choose } = useChoice("photoUrls");
  const room = PHOTO.maxPerPost - photos.length;
  const add = (refs) => choose([...getValues("photoUrls"), ...refs]);
  const without = (photo) => photos.filter((other) => other !== photo);

  const recover = useEffectEvent(async () => {
    if (!findDraft(draftId)?.isPicking) return;
    try {
      const refs = await recoverPickedPhotos({ limit: room });
      if (refs.length > 0) add(refs);
    } catch (failure) {
      showToast(describeError(failure));
    }
    onPicking(false);
  });
  useEffect(() => void recover(), []);

  return (
    <>
      <StepTitle>{t("form.photos.title")}</StepTitle>
      <Text variant="bodyMedium">
        {t("form.photos.hint", { limit: PHOTO.maxPerPost })}
      </Text>
      {photos.length === 0 ? (
        <View style={styles.empty}>
          <View style={styles.disc}>
            <Icon name={SPECIES_ICONS[getValues("species")]} size={64} />
          </View>
        </View>
      ) : (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo}
              photo={photo}
              number={index + 1}
              onMakeCover={() => choose([photo, ...without(photo)])}
              onRemove={() => choose(without(photo))}
            />
          ))}
        </View>
      )}
      <FieldNote
        error={error}
        hint={photos.length > 1 && t("form.photos.coverHint")}
      />
      {room > 0 && (
        <View style={styles.sources}>
          <PhotoSourceButtons limit={room} onPicked={add} onBusy={onPicking} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  empty: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  disc: {
    padding: 24,
    borderRadius: 56,
    backgroundColor: colors.surfaceVariant,
  },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  sources: { gap: 8, marginTop: "auto" },
}));
