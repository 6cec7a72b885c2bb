import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import PhotoSourceButtons from "./PhotoSourceButtons";

/** Asks where photos come from. It gives their refs to `onPicked`, then dismisses itself. */
export default function PhotoSourceSheet({
  limit = 1,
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
    >
      <PhotoSourceButtons
        limit={limit}
        onPicked={async (refs) => {
          await onPicked(refs);
          onDismiss();
        }}
      />
      {children}
      <Button mode="text" onPress={onDismiss}>
        {t("common.cancel")}
      </Button>
    </Sheet>
  );
}
