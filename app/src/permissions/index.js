import { Linking, Platform } from "react-native";

/** Reads an Expo permission response as "granted", "unasked", "denied" (can ask again) or "blocked". */
export function permissionState({ status, canAskAgain }) {
  if (status === "granted") return "granted";
  if (status === "undetermined") return "unasked";
  // A browser never asks twice, whatever Expo's web modules report.
  return canAskAgain && Platform.OS !== "web" ? "denied" : "blocked";
}

/** Opens this app's page in the system's settings. Null in a browser, which has no such page. */
export const openSystemSettings =
  Platform.OS === "web" ? null : () => Linking.openSettings();
