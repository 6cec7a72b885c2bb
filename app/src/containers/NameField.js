import { useTranslation } from "react-i18next";
import TextField from "~/components/TextField";

/** The `displayName` of a form from `useFieldForm`. */
export default function NameField({ control, onSubmit }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="displayName"
      label={t("welcome.name")}
      hint={t("welcome.nameHint")}
      autoComplete="given-name"
      autoCapitalize="words"
      autoFocus
      onSubmitEditing={onSubmit}
    />
  );
}
