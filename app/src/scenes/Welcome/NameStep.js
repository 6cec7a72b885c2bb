import { displayNameSchema } from "@lost-pet-map/core";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import Button from "~/components/Button";
import NameField from "~/containers/NameField";
import { api } from "~/network/api";
import { setUser, signOut } from "~/stores/session";
import useFieldForm from "~/hooks/useFieldForm";

export default function NameStep() {
  const { t, i18n } = useTranslation();
  const { control, busy, submit } = useFieldForm(
    displayNameSchema,
    "displayName",
    { defaultValues: { displayName: "" } },
    async (values) =>
      setUser(
        await api.patch("/users/me", { ...values, language: i18n.language }),
      ),
  );
  return (
    <>
      <Text variant="titleLarge" role="heading">
        {t("welcome.nameTitle")}
      </Text>
      <NameField control={control} onSubmit={submit} />
      <Button loading={busy} onPress={submit}>
        {t("common.continue")}
      </Button>
      <Button mode="text" onPress={signOut}>
        {t("common.signOut")}
      </Button>
    </>
  );
}
