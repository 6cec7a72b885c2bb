import { createSignal } from "~/lib/signal";

let token = null;

export const currentToken = () => token;
export const authHeaders = () =>
  token ? { Authorization: `Bearer ${token}` } : {};
export function holdToken(next) {
  token = next;
}

/** The server refused the token that is held. */
export const tokenRefused = createSignal();
