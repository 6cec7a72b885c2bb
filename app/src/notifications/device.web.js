import { createSignal } from "~/lib/signal";

const STATES = { granted: "granted", default: "unasked" };
const shown = new Map();
const taps = createSignal();

export const prepare = async () => {};

// Safari on an iPhone has no Notification.
export const readPermission = async () =>
  STATES[window.Notification?.permission] ?? "blocked";

export async function askPermission() {
  await window.Notification?.requestPermission();
  return readPermission();
}

export async function show({ tag, title, body, data }) {
  const notification = new Notification(title, { tag, body, renotify: true });
  notification.onclick = () => {
    window.focus();
    dismiss(tag);
    taps.emit(data);
  };
  shown.set(tag, notification);
}

export async function dismiss(tag) {
  shown.get(tag)?.close();
  shown.delete(tag);
}

export const dismissAll = () => Promise.all([...shown.keys()].map(dismiss));
export const onTap = taps.on;
