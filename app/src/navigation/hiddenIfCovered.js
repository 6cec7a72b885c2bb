import { Platform } from "react-native";

/** A screen's style. In a browser, the keyboard would still reach one that is merely covered. */
export default function hiddenIfCovered({ navigation, route }) {
  const { routes, index } = navigation.getState();
  const isCovered = routes[index].key !== route.key;
  return Platform.OS === "web" && isCovered && { visibility: "hidden" };
}
