// npm runs this after an install, before a pack, and for an install from a git URL.
import { installPackages } from "./steps/install.js";
import { buildWebApp } from "./steps/web-app.js";

if (["pack", "publish"].includes(process.env.npm_command))
  await installPackages();
await buildWebApp();
