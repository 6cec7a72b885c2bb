// The web app keeps its records in localStorage, and its photos in idb-keyval's database.

/** Runs in the page: stores `dump` if there is one, and gives all that is stored. */
async function exchange(dump) {
  const result = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const opening = indexedDB.open("keyval-store");
  opening.onupgradeneeded = () => opening.result.createObjectStore("keyval");
  const database = await result(opening);
  const store = () =>
    database.transaction("keyval", "readwrite").objectStore("keyval");

  for (const [key, text] of Object.entries(dump?.records ?? {}))
    localStorage.setItem(key, text);
  for (const [ref, dataUrl] of Object.entries(dump?.files ?? {})) {
    const blob = await (await fetch(dataUrl)).blob();
    await result(store().put(blob, ref));
  }

  const files = {};
  for (const ref of await result(store().getAllKeys())) {
    const blob = await result(store().get(ref));
    const bytes = new Uint8Array(await blob.arrayBuffer());
    files[ref] =
      `data:${blob.type};base64,${btoa(String.fromCharCode(...bytes))}`;
  }
  database.close();
  return { records: { ...localStorage }, files };
}

export const dumpStorage = (page) => page.evaluate(exchange);
export const restoreStorage = (page, dump) => page.evaluate(exchange, dump);
