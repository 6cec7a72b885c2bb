import { openFolderStore } from "./folder-store.js";
import { openS3Store } from "./s3-store.js";

export const fileNames = (id) => ({
  full: `${id}.jpg`,
  thumb: `${id}.thumb.jpg`,
});

export const removePhoto = (store, id) =>
  Promise.all(Object.values(fileNames(id)).map(store.remove));

/**
 * Where the photos' bytes live: `put(name, bytes)` resolves once they are
 * durable, `get(name)` gives them or null, and `remove(name)` can be repeated.
 */
export const openPhotoStore = ({ s3Url, dataDir }) =>
  s3Url ? openS3Store(s3Url) : openFolderStore(dataDir);
