import { Platform } from "react-native";

let taken = 0;

/**
 * A point far from every other test's, since all tests share one server.
 * Each test file takes a `lat` of its own, at least six degrees from the others'.
 */
export const emptyArea = (lat) => ({
  lat: lat + (Platform.OS === "ios" ? 0 : 3),
  lng: -170 + 8 * taken++,
});
