import { useController } from "react-hook-form";

/** A field that is set by a tap. It has no blur, so each tap checks it. */
export default function useChoice(name) {
  const { field, fieldState } = useController({ name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    choose(value) {
      field.onChange(value);
      field.onBlur();
    },
  };
}
