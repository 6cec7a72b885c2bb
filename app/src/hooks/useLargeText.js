import { useWindowDimensions } from "react-native";

/** Whether the system's text is so large that a screen must be laid out another way. */
export default function useLargeText() {
  return useWindowDimensions().fontScale > 1.3;
}
