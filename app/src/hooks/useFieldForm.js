import useSchemaForm from "./useSchemaForm";
import { describeError } from "~/i18n/format";

/** A form whose one field, `name`, also shows why `send` failed. */
export default function useFieldForm(schema, name, options, send) {
  const form = useSchemaForm(schema, { mode: "onSubmit", ...options });
  const showError = (error) =>
    form.setError(name, { message: describeError(error) });
  return {
    control: form.control,
    busy: form.formState.isSubmitting,
    submit: form.handleSubmit((values) => send(values).catch(showError)),
    showError,
  };
}
