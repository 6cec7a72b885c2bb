import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { openPhotoStore } from "./store.js";

const { TEST_S3_URL } = process.env;

async function checkStore(settings) {
  // Twice at once, as two servers that start together do.
  const [store, other] = await Promise.all(
    [settings, settings].map(openPhotoStore),
  );
  const name = `${randomBytes(8).toString("hex")}.jpg`;
  const bytes = randomBytes(200_000);
  assert.equal(await store.get(name), null);
  await store.put(name, bytes);
  assert.deepEqual(await other.get(name), bytes);
  await store.remove(name);
  await other.remove(name);
  assert.equal(await store.get(name), null);
}

test("a folder keeps, gives and removes photos", async (t) => {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), "lost-pet-map-"));
  t.after(() => fs.rm(dataDir, { recursive: true }));
  await checkStore({ dataDir });
});

test("an S3-compatible store does the same", { skip: !TEST_S3_URL }, () =>
  checkStore({ s3Url: TEST_S3_URL }),
);
