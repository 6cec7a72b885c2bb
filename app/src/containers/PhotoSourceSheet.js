import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import PhotoSourceButtons from "./PhotoSourceButtons";

// iOS answers while its picker still slides away, and tells nobody when it has gone. A modal
// that is closed under it stays up, unseen, and takes every touch.
const PICKER_CLOSING_MS = Platform.OS === "ios" ? 700 : 0;
const pickerGone = () =>
  new Promise((resolve) => setTimeout(resolve, PICKER_CLOSING_MS));

/** Asks where photos come from. It gives their refs to `onPicked`, then dismisses itself. */
export default function PhotoSourceSheet({
  limit = 1,
  purpose,
  onPicked,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("form.photos.add")}
      onDismiss={onDismiss}
      testID="photo-source-sheet"
      footer={
        <Button mode="text" onPress={onDismiss}>
          {t("common.cancel")}
        </Button>
      }
    >
      <PhotoSourceButtons
        limit={limit}
        purpose={purpose}
        onPicked={async (refs) => {
          await Promise.all([onPicked(refs), pickerGone()]);
          onDismiss();
        }}
      />
      {children}
    </Sheet>
  );
}
