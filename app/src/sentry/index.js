import { withoutPersonalData } from "./withoutPersonalData";

let sentry = null;

/** Without a DSN the build leaves Sentry's code out. */
export function startCrashReports() {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    sentry = require("@sentry/react-native");
    sentry.init({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      // Breadcrumbs hold URLs with coordinates. A native crash skips `beforeSend`, so none is kept.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeSend: withoutPersonalData,
    });
  }
}

export function reportCrash(error) {
  sentry?.captureException(error);
}
