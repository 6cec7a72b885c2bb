import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { inRoot, QUIET_TOOLS } from "../../scripts/steps/run.js";

export const APP = inRoot("app");
const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

// The developer's own keys, in the environment or in .env files, must not change a result.
const plainEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(EXPO_PUBLIC|SENTRY)_/.test(name),
  ),
);

/** Runs Expo's command line offline, and gives its output. It throws if the command fails. */
export const expo = (args, { cwd = APP, env } = {}) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: {
      ...plainEnv,
      ...QUIET_TOOLS,
      CI: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...env,
    },
  });

/** A folder that is removed when the test `t` ends. */
export async function scratchFolder(t) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), "lost-pet-map-"));
  t.after(() => fs.rm(folder, { recursive: true, force: true }));
  return folder;
}
