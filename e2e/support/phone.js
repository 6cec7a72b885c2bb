import { SAO_PAULO } from "../../server/src/testing/sao-paulo.js";

/** A browser context the size of a phone, signed in unless `member` is null. */
export const newPhone = (
  browser,
  origin,
  member,
  { location = SAO_PAULO, ...device } = {},
) =>
  browser.newContext({
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    geolocation: location
      ? { latitude: location.lat, longitude: location.lng }
      : undefined,
    permissions: location ? ["geolocation"] : [],
    storageState: {
      cookies: [],
      origins: member
        ? [{ origin, localStorage: [{ name: "token", value: member.token }] }]
        : [],
    },
    ...device,
  });
