import { useIsFocused } from "@react-navigation/native";
import { Modal } from "react-native";

/** A modal that shows only with its screen, or it would cover a chat that a notification opens. */
export default function ScreenModal(props) {
  if (!useIsFocused()) return null;
  return <Modal statusBarTranslucent navigationBarTranslucent {...props} />;
}
