import "./build.js";
import { installBrowser } from "./steps/browser.js";
import { announce, run } from "./steps/run.js";

await installBrowser();

announce("Lint");
await run("npm", ["run", "lint"]);

announce("core and server");
await run("npm", ["test", "-w", "core", "-w", "server"]);

announce("The phone app, under the iOS and Android presets");
await run("npm", ["test", "-w", "app"]);

announce("The iOS and Android bundles and native configuration");
await run("node", ["--test", "--test-concurrency=1", "app/checks/"]);

announce("The app in a browser");
await run("npx", ["playwright", "test", "--config", "e2e"]);
