/** Rewrites a string before its other rules see it. */
const rewrite = (keyword, change) => ({
  keyword,
  type: "string",
  schema: false,
  modifying: true,
  errors: false,
  before: "maxLength",
  validate(value, { parentData, parentDataProperty }) {
    parentData[parentDataProperty] = change(value);
    return true;
  },
});

/** Ajv's options for every schema in `core`, in the app's forms and on the server. */
export const validatorOptions = {
  allowUnionTypes: true,
  useDefaults: true,
  removeAdditional: "all",
  keywords: [
    rewrite("x-trim", (value) => value.trim()),
    rewrite("x-lowercase", (value) => value.toLowerCase()),
    rewrite("x-no-spaces", (value) => value.replace(/\s/g, "")),
  ],
};
