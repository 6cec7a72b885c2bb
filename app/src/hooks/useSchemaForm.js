import { ajvResolver } from "@hookform/resolvers/ajv";
import { validatorOptions } from "@lost-pet-map/core";
import { useForm } from "react-hook-form";
import i18n from "~/i18n";

/**
 * A react-hook-form form, checked by a schema from `core`: on blur, then as you type.
 * `messages` gives a field one text for all its errors, and `check(values)` adds
 * `{field: text}` for a rule that no schema can hold.
 */
export default function useSchemaForm(
  schema,
  { messages = {}, check, ...options } = {},
) {
  const describe = (name, keyword) =>
    messages[name] ??
    i18n.t([`common.invalid.${keyword}`, "common.invalid.other"], {
      limit: schema.properties[name]?.[keyword],
    });

  async function resolver(...args) {
    const { values, errors } = await ajvResolver(
      schema,
      // It compiles the schema at each keystroke, and checking it first would more than double that.
      { ...validatorOptions, validateSchema: false },
    )(...args);
    const problems = Object.entries({
      ...Object.fromEntries(
        Object.entries(errors).map(([name, { type }]) => [
          name,
          describe(name, type),
        ]),
      ),
      ...check?.(args[0]),
    });
    return {
      values: problems.length > 0 ? {} : values,
      errors: Object.fromEntries(
        problems.map(([name, message]) => [name, { type: "invalid", message }]),
      ),
    };
  }

  return useForm({ mode: "onTouched", resolver, ...options });
}
