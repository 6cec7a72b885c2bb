import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { askPermission, readPermission } from "./device";

const usePermission = create(() => ({ state: null }));

function remember(state) {
  usePermission.setState({ state });
  return state;
}

/** Each gives "granted", "unasked", "denied" (can ask again) or "blocked". */
export const readNotificationPermission = () => readPermission().then(remember);
export const askNotificationPermission = () => askPermission().then(remember);

/** The same, or null until it is known. It follows a change made in the system's settings. */
export function useNotificationPermission() {
  useEffect(() => {
    readNotificationPermission();
    const changes = AppState.addEventListener(
      "change",
      readNotificationPermission,
    );
    return () => changes.remove();
  }, []);
  return usePermission(({ state }) => state);
}
