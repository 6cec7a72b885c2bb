// The server on a clock that runs fast from CLOCK_START, so that a test can pass its rate limits.
import { buildServer } from "../build-server.js";
import { readSettings } from "../settings.js";

const SPEED = 500;
const start = Number(process.env.CLOCK_START);
const settings = readSettings(process.env);
const app = await buildServer(settings, {
  clock: () => start + (Date.now() - start) * SPEED,
});
await app.listen({ host: settings.host, port: settings.port });
console.log(`Lost Pet Map is running at ${app.publicUrl()}`);
