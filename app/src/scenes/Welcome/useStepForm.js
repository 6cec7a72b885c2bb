import useSchemaForm from "~/hooks/useSchemaForm";
import { describeError } from "~/i18n/format";

/** A step's form, whose one field `name` also shows why the server refused it. */
export default function useStepForm(schema, name, options, send) {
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
