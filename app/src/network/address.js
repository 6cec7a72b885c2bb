export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_URL ||
  globalThis.location?.origin ||
  "http://127.0.0.1:4000"
).replace(/\/+$/, "");

/** The server names photos by path. Local files and blobs pass through. */
export const absoluteUrl = (url) =>
  url.startsWith("/") ? SERVER_URL + url : url;
