import fs from "node:fs/promises";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { sqliteFile } from "../database/sqlite.js";
import { copyPhoto, openPhotoStore, removePhoto } from "../media/index.js";

const MAX_SNAPSHOTS = 5;

async function prepareFolder(folder) {
  await fs.mkdir(folder, { recursive: true });
  if ((await fs.readdir(folder)).length > 0)
    throw new Error(
      `${folder} is not empty. Name a new folder for the backup.`,
    );
  // It will hold the token-signing key.
  await fs.chmod(folder, 0o700);
}

/**
 * Brings `target` in line with the snapshot in `file`, given the ids `copied`
 * so far. Gives the ids of the photos that it uses and the source lacks.
 */
async function matchPhotos(file, { source, target, copied }) {
  const snapshot = new Database(file);
  try {
    const photos = snapshot.prepare("select id, usedAs from photos").all();
    const forget = snapshot.prepare("delete from photos where id = ?");
    const missing = [];
    const stale = new Set(copied);
    for (const { id, usedAs } of photos) {
      if (stale.delete(id)) continue;
      if (await copyPhoto(source, target, id)) {
        copied.add(id);
        continue;
      }
      await removePhoto(target, id);
      if (usedAs) missing.push(id);
      // An upload still on its way must not be usable after a restore.
      else forget.run(id);
    }
    for (const id of stale) {
      await removePhoto(target, id);
      copied.delete(id);
    }
    return missing;
  } finally {
    snapshot.close();
  }
}

/** So that apps notice when this snapshot is restored. */
function dropLineage(file) {
  const snapshot = new Database(file);
  snapshot.exec("delete from lineage");
  snapshot.close();
}

/** Makes a folder that works as a DATA_DIR, while the server goes on writing. */
export async function backUp({ db, settings, resolvePath }, typedFolder) {
  if (settings.databaseUrl) {
    throw new Error(
      "This command copies the embedded database only. With DATABASE_URL, run pg_dump --exclude-table-data=lineage and then copy the photo store.",
    );
  }
  const folder = resolvePath(typedFolder);
  await prepareFolder(folder);
  const photos = {
    source: await openPhotoStore(settings),
    target: await openPhotoStore({ dataDir: folder }),
    copied: new Set(),
  };

  // A photo may be deleted between the snapshot and its turn to be copied.
  // A newer snapshot then no longer needs it, and only what is new is copied.
  const unfinished = `${sqliteFile(folder)}.unfinished`;
  let missing;
  for (let snapshots = 0; snapshots < MAX_SNAPSHOTS; snapshots++) {
    await fs.writeFile(unfinished, "", { mode: 0o600 });
    await sql`vacuum into ${unfinished}`.execute(db);
    missing = await matchPhotos(unfinished, photos);
    if (missing.length === 0) break;
  }
  dropLineage(unfinished);
  await fs.rename(unfinished, sqliteFile(folder));

  if (missing.length > 0) {
    throw new Error(
      `The backup in ${folder} lacks ${missing.length} of the photos, such as ${missing[0]}, since the photo store does not have them. The rest is whole.`,
    );
  }
  return `Backed up the database and ${photos.copied.size} photos to ${folder}.`;
}
