import { announce, expo } from "./run.js";
import { whenChanged } from "./stamp.js";

const buildSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
  .sort();

export const buildWebApp = () =>
  whenChanged(
    {
      stamp: "app/dist/.built",
      inputs: [
        "package-lock.json",
        "core/src",
        "app/src",
        "app/assets",
        "app/index.js",
        "app/app.config.js",
      ],
      settings: buildSettings,
    },
    async () => {
      announce("Building the web app");
      await expo(["export", "--platform", "web"], {
        EXPO_UNSTABLE_HEADLESS: "1",
      });
    },
  );
