export const linkOptions = { prefixes: [] };
export const BASE_PATH = process.env.EXPO_BASE_URL;
export const forgetEntryLink = () =>
  history.replaceState(null, "", `${BASE_PATH}/`);
