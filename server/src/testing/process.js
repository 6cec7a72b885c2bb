import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const SERVE = fileURLToPath(new URL("../serve.js", import.meta.url));

/** Runs the server as a process of its own. `stop(signal)` resolves once it has exited. */
export async function spawnServer(env, entry = SERVE) {
  const child = spawn(process.execPath, [entry], {
    env: {
      PATH: process.env.PATH,
      PORT: "0",
      AUTH_STAND_IN: "1",
      LOG_LEVEL: "error",
      ...env,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const origin = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const address = /is running at (\S+)/.exec(line);
      if (address) resolve(address[1]);
    });
    exited.then(([code]) =>
      reject(new Error(`The server exited with code ${code}`)),
    );
  });
  return {
    origin,
    pid: child.pid,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}
