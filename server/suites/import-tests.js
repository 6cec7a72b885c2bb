import fs from "node:fs";

/**
 * Runs a folder's test files in this process, one test after another. A process for
 * each file would spend longer on loading and warming up the server than on the tests.
 */
export async function importTests(folder) {
  const root = new URL(`../${folder}/`, import.meta.url);
  for (const name of fs.readdirSync(root, { recursive: true }).sort())
    if (name.endsWith(".test.js")) await import(new URL(name, root));
}
