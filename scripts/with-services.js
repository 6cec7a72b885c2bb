// Runs a command with TEST_DATABASE_URL and TEST_S3_URL set to servers that last as long as it does.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres, startSeaweed } from "../server/src/testing/services.js";
import { announce } from "./steps/run.js";

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error("Usage: node scripts/with-services.js COMMAND [ARGUMENT...]");
  process.exit(1);
}

announce("Starting a scratch PostgreSQL and SeaweedFS");
const services = await Promise.allSettled([startPostgres(), startSeaweed()]);
try {
  const [postgres, seaweed] = services.map(({ value, reason }) => {
    if (reason) throw reason;
    return value;
  });
  announce([command, ...args].join(" "));
  const child = spawn(command, args, {
    stdio: "inherit",
    env: {
      ...process.env,
      TEST_DATABASE_URL: postgres.url,
      TEST_S3_URL: seaweed.url,
    },
  });
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => child.kill(signal));
  const [code] = await once(child, "exit");
  process.exitCode = code ?? 1;
} finally {
  await Promise.all(services.map(({ value }) => value?.stop()));
}
