import { installPackages } from "./steps/install.js";
import { buildWebApp } from "./steps/web-app.js";

await installPackages();
await buildWebApp();
