import * as Linking from "expo-linking";

export const linkOptions = {
  prefixes: [Linking.createURL("/")],
  // The latest link, not the first: one tapped while Welcome shows opens after sign-in.
  getInitialURL: () => Linking.getLinkingURL(),
};
export const BASE_PATH = undefined;
export const forgetEntryLink = () => Linking.clearInitialURL();
