import { codeRequestSchema } from "@lost-pet-map/core";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import TextField from "~/components/TextField";
import { requestCode } from "./requestCode";
import useFieldForm from "~/hooks/useFieldForm";

export default function EmailStep({ email, onSent }) {
  const { t } = useTranslation();
  const { control, busy, submit } = useFieldForm(
    codeRequestSchema,
    "email",
    {
      defaultValues: { email },
      messages: { email: t("welcome.emailInvalid") },
    },
    async (values) => {
      await requestCode(values.email);
      onSent(values.email);
    },
  );
  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t("welcome.email")}
        hint={t("welcome.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button icon="email-outline" loading={busy} onPress={submit}>
        {t("welcome.sendCode")}
      </Button>
    </>
  );
}
