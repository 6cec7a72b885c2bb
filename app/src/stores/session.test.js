import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { askServer } from "~/network/socket";
import { closeAccount } from "~/storage/account";
import { writeToken } from "~/storage/token";
import { createMember } from "~/testing/members";
import { until } from "~/testing/until";
import {
  beginSession,
  restoreSession,
  signOut,
  useSession,
  useUser,
} from "./session";

const keysOf = async ({ user }) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id));

test("a session comes back after a restart", async () => {
  await beginSession(await createMember("Owner"));
  closeAccount();
  await restoreSession();
  expect(useSession.getState().phase).toBe("signedIn");
  expect(useUser.getState().user.displayName).toBe("Owner");
});

test("a secure store that throws, or a corrupt token, leads to Welcome", async () => {
  await beginSession(await createMember());
  SecureStore.getItemAsync.mockRejectedValueOnce(
    new Error("Could not decrypt"),
  );
  await restoreSession();
  expect(useSession.getState().phase).toBe("signedOut");

  useSession.setState({ phase: "starting" });
  await writeToken("not.a.token");
  await restoreSession();
  expect(useSession.getState().phase).toBe("signedOut");
});

test("a token ended elsewhere leads to Welcome and keeps what is stored", async () => {
  const member = await createMember();
  await beginSession(member);
  await until(() => askServer("area:watch", { lat: 0, lng: 0, radiusKm: 1 }));
  await member.http.post("/auth/sign-out", {});
  await until(() =>
    expect(useSession.getState()).toEqual({
      phase: "signedOut",
      expired: true,
    }),
  );
  expect(await keysOf(member)).not.toEqual([]);
});

test("signing out ends the token and clears the device", async () => {
  const member = await createMember();
  await beginSession(member);
  await signOut();
  expect(await keysOf(member)).toEqual([]);
  await expect(member.http.get("/users/me")).rejects.toMatchObject({
    status: 401,
  });
});
