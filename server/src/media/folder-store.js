import fs from "node:fs/promises";
import path from "node:path";

// A new file survives a power cut only once its folder's entry does.
async function flushFolder(folder) {
  // Windows cannot flush a folder, and journals its entries anyway.
  if (process.platform === "win32") return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

export async function openFolderStore(dataDir) {
  const folder = path.join(dataDir, "photos");
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  await flushFolder(dataDir);
  const file = (name) => path.join(folder, name);

  return {
    async put(name, bytes) {
      await fs.writeFile(file(name), bytes, { mode: 0o600, flush: true });
      await flushFolder(folder);
    },
    get: (name) =>
      fs.readFile(file(name)).catch((error) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (name) => fs.rm(file(name), { force: true }),
  };
}
