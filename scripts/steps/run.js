// These scripts run before anything is installed, so they use only Node itself.
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const inRoot = (...parts) => path.join(ROOT, ...parts);

export const QUIET_TOOLS = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  SENTRYCLI_SKIP_DOWNLOAD: "1",
};

export const announce = (step) => console.log(`\n▸ ${step}`);

/** Runs a command with its output shown, and ends this script if it fails. */
export async function run(command, args, { cwd = ROOT, env } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...QUIET_TOOLS, ...env },
    stdio: "inherit",
    // On Windows npm and npx are batch files.
    shell: process.platform === "win32",
  });
  const [code] = await once(child, "exit");
  if (code !== 0) {
    console.error(`\nFailed: ${command} ${args.join(" ")}`);
    process.exit(code ?? 1);
  }
}

export const expo = (args, env) =>
  run("npx", ["expo", ...args], { cwd: inRoot("app"), env });
