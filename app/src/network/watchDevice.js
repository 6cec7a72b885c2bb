import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { probeServer } from "./connection";
import { sendSignOuts } from "./signOuts";
import { catchUp, checkLink } from "./socket";

/** Looks at the connection again when the network changes or the app comes back. */
export function watchDevice() {
  // Left on, NetInfo would probe an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(() => {
    probeServer();
    sendSignOuts();
    checkLink();
  });
  const appState = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    checkLink();
    catchUp();
    sendSignOuts();
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
