import { AccessibilityInfo, View } from "react-native";
import { Text } from "react-native-paper";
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

export default function Toasts({ children }) {
  return (
    <ToastProvider
      placement="bottom"
      offset={84}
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
