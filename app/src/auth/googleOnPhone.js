import { Platform } from "react-native";

/** On iOS the sign-in needs a client id of its own, and its URL scheme, in the build. */
export const buildSupportsGoogle = () =>
  Platform.OS !== "ios" ||
  Boolean(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID);

/** Shows Google's account chooser. Gives an ID token, or null if the user backs out. */
export async function askGoogleForToken(webClientId) {
  // Loaded on first use: importing it starts its native module.
  const { GoogleSignin } = require("@react-native-google-signin/google-signin");
  GoogleSignin.configure({
    webClientId,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const { type, data } = await GoogleSignin.signIn();
  if (type === "cancelled") return null;
  // Or else Android would choose this account, unasked, for the phone's next user.
  await GoogleSignin.signOut();
  return data.idToken;
}
