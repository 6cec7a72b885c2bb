import { DAY, SECOND, SIGN_IN } from "@lost-pet-map/core";
import { jwtDecode } from "jwt-decode";
import { create } from "zustand";
import { api } from "~/network/api";
import { currentToken, holdToken, tokenRefused } from "~/network/credentials";
import { catchUp, resync } from "~/network/socket";
import { flushOutbox } from "~/outbox";
import {
  bindToAccount,
  closeAccount,
  eraseAccount,
  openAccount,
  openAccountId,
} from "~/storage/account";
import { ACCOUNT_KEYS } from "~/storage/keys";
import { readToken, removeToken, writeToken } from "~/storage/token";

/** `phase` is "starting", "signedOut" or "signedIn". `expired` says why Welcome shows. */
export const useSession = create(() => ({ phase: "starting", expired: false }));

/** The signed-in user as the server last gave it; null once the session ends. */
export const useUser = create(() => ({ user: null }));
const saveUser = bindToAccount(useUser, {
  key: ACCOUNT_KEYS.user,
  fields: ["user"],
});

export const setUser = (user) => useUser.setState({ user });

async function keepToken(token) {
  holdToken(token);
  await writeToken(token);
}

function goLive() {
  useSession.setState({ phase: "signedIn", expired: false });
  catchUp();
  flushOutbox();
}

function leave({ expired }) {
  useSession.setState({ phase: "signedOut", expired });
  holdToken(null);
  closeAccount();
}

/** Opens the stored session without waiting for the server, which may be out of reach. */
export async function restoreSession() {
  try {
    const token = await readToken();
    const { sub } = jwtDecode(token);
    holdToken(token);
    await openAccount(sub);
    if (!useUser.getState().user) setUser(await api.get("/users/me"));
    goLive();
  } catch {
    // No token, a damaged one, or a secure store that throws after a reinstall.
    leave({ expired: false });
  }
}

/** Takes the `{token, user}` of a sign-in. */
export async function beginSession({ token, user }) {
  await keepToken(token);
  await openAccount(user.id);
  setUser(user);
  await saveUser();
  goLive();
}

/** Leaves the account and clears the device of all its data. */
export async function forgetSession(userId = openAccountId()) {
  leave({ expired: false });
  await eraseAccount(userId);
  await removeToken();
}

export async function signOut() {
  // Read first: the server closes the socket, and so the session, before it answers.
  const userId = openAccountId();
  await api.post("/auth/sign-out", {}, { timeout: 5 * SECOND }).catch(() => {});
  await forgetSession(userId);
}

async function refreshSession() {
  const renewAt =
    jwtDecode(currentToken()).exp * SECOND - SIGN_IN.tokenLifetimeMs + DAY;
  if (Date.now() < renewAt) return setUser(await api.get("/users/me"));
  const { token, user } = await api.post("/auth/refresh");
  setUser(user);
  await keepToken(token);
}

// A failure changes nothing: the next reconnect asks again.
resync.on(() => refreshSession().catch(() => {}));

// Drafts and queued writes stay on disk for the same account's next sign-in.
tokenRefused.on(() => {
  leave({ expired: true });
  removeToken().catch(() => {});
});
