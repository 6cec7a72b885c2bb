import os from "node:os";
import "./build.js";
import { announce, expo } from "./steps/run.js";

const networkAddress = Object.values(os.networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
if (!networkAddress && !process.env.PUBLIC_URL) {
  console.error("This computer is on no network that a phone could reach.");
  process.exit(1);
}

process.env.HOST ??= "0.0.0.0";
process.env.PUBLIC_URL ??= `http://${networkAddress}:${process.env.PORT ?? 4000}`;
await import("../server/src/serve.js");

announce(
  "Scan the code with a phone that has the development build (docs/phone.md)",
);
await expo(["start", "--dev-client"], {
  EXPO_PUBLIC_API_URL: process.env.PUBLIC_URL,
});
process.kill(process.pid, "SIGTERM");
