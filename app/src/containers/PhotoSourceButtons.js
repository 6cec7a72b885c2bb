import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { showToast } from "~/components/Toasts";
import { describeError } from "~/i18n/format";
import { openSystemSettings } from "~/permissions";
import { pickPhotos } from "~/photos";

const SOURCES = { gallery: "image-multiple", camera: "camera" };

/** The gallery and the camera, and why either failed. `onPicked` gets at least one ref. */
export default function PhotoSourceButtons({
  limit,
  purpose,
  onPicked,
  onBusy,
}) {
  const { t } = useTranslation();
  const [{ busyWith, error }, setAttempt] = useState({});

  async function pick(source) {
    setAttempt({ busyWith: source });
    onBusy?.(true);
    try {
      const refs = await pickPhotos(source, {
        limit,
        purpose,
        onSkipped: (reason) => showToast(describeError(reason)),
      });
      if (refs.length > 0) await onPicked(refs);
      setAttempt({});
    } catch (failure) {
      setAttempt({ error: failure });
    }
    onBusy?.(false);
  }

  return (
    <>
      {error && (
        <Notice tone="error" text={describeError(error)}>
          {error.code === "camera_blocked" && openSystemSettings && (
            <Button mode="outlined" onPress={openSystemSettings}>
              {t("common.openSettings")}
            </Button>
          )}
        </Notice>
      )}
      {Object.entries(SOURCES).map(([source, icon]) => (
        <Button
          key={source}
          testID={`photo-${source}`}
          mode="outlined"
          icon={icon}
          loading={busyWith === source}
          disabled={Boolean(busyWith)}
          onPress={() => pick(source)}
        >
          {t(`form.photos.${source}`)}
        </Button>
      ))}
    </>
  );
}
