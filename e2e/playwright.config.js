import { findChromium } from "../scripts/steps/browser.js";

export default {
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A page has, rarely, stopped following an emulated colour scheme, for a cause not yet known.
  // A test that passes only on its second try is still listed, as flaky.
  retries: 1,
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
};
