import { runAdminCommand } from "./admin/index.js";

try {
  console.log(await runAdminCommand(process.argv.slice(2), process.env));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
