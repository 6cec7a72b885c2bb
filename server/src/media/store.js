import { openFolderStore } from "./folder-store.js";
import { openS3Store } from "./s3-store.js";

export const fileNames = (id) => ({
  full: `${id}.jpg`,
  thumb: `${id}.thumb.jpg`,
});

export const removePhoto = (store, id) =>
  Promise.all(Object.values(fileNames(id)).map(store.remove));

/** Gives whether both of the photo's files were there to copy. */
export async function copyPhoto(source, target, id) {
  for (const name of Object.values(fileNames(id))) {
    const bytes = await source.get(name);
    if (!bytes?.length) return false;
    await target.put(name, bytes);
  }
  return true;
}

/**
 * Where the photos' bytes live: `put(name, bytes)` resolves once they are
 * durable, `get(name)` gives them or null, and `remove(name)` can be repeated.
 */
export const openPhotoStore = ({ s3Url, dataDir }) =>
  s3Url ? openS3Store(s3Url) : openFolderStore(dataDir);
