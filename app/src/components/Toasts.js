import { useEffect, useState } from "react";
import { AccessibilityInfo, Keyboard, Platform, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toast, ToastProvider } from "react-native-toast-notifications";
import { describeError } from "~/i18n/format";
import { RADIUS, themedStyles } from "~/theme";

/** Says something briefly, from a screen or a store. */
export function showToast(text) {
  Toast?.show(text);
  AccessibilityInfo.announceForAccessibility(text);
}

export const showFailure = (error) => showToast(describeError(error));

function ToastBody({ text }) {
  const styles = useStyles();
  return (
    <View role="status" testID="toast" style={styles.toast}>
      <Text variant="bodyMedium" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** How much of the screen's foot Android covers. On iOS the toast library keeps clear by itself. */
function useCoveredFoot() {
  const insets = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
        setKeyboardHeight(endCoordinates.height),
      ),
      Keyboard.addListener("keyboardDidHide", () => setKeyboardHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return Platform.OS === "android" ? insets.bottom + keyboardHeight : 0;
}

export default function Toasts({ children }) {
  const covered = useCoveredFoot();
  return (
    <ToastProvider
      placement="bottom"
      offset={84 + covered}
      duration={4000}
      renderToast={({ message }) => <ToastBody text={message} />}
    >
      {children}
    </ToastProvider>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    maxWidth: "90%",
    margin: 4,
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.inverseSurface,
  },
  text: { color: colors.inverseOnSurface },
}));
