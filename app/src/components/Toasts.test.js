import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { ToastProvider } from "react-native-toast-notifications";
import Providers from "~/app/Providers";

test("on Android a toast stays above the keyboard (react-native#49759)", () => {
  render(<Providers />);
  const offset = () => screen.UNSAFE_getByType(ToastProvider).props.offset;
  const resting = offset();
  act(() =>
    DeviceEventEmitter.emit("keyboardDidShow", {
      endCoordinates: { height: 300 },
    }),
  );
  expect(offset() - resting).toBe(Platform.OS === "android" ? 300 : 0);
  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
  expect(offset()).toBe(resting);
});
