import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Android tells of the keyboard only once it has moved.
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

export default function useKeyboardShown() {
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isShown;
}
