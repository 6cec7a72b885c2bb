import { displayNameSchema } from "@lost-pet-map/core";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import NameField from "~/containers/NameField";
import useFieldForm from "~/hooks/useFieldForm";
import { changeProfile } from "~/stores/profile";

export default function NameSheet({ name, onDismiss }) {
  const { t } = useTranslation();
  const { control, busy, submit } = useFieldForm(
    displayNameSchema,
    "displayName",
    { defaultValues: { displayName: name } },
    (values) => changeProfile(values).then(onDismiss),
  );
  return (
    <Sheet
      title={t("profile.editName")}
      onDismiss={onDismiss}
      footer={
        <>
          <Button loading={busy} onPress={submit}>
            {t("common.save")}
          </Button>
          <Button mode="text" onPress={onDismiss}>
            {t("common.cancel")}
          </Button>
        </>
      }
    >
      <NameField control={control} onSubmit={submit} />
    </Sheet>
  );
}
