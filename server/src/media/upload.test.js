import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { DAY, HOUR, PHOTO, QUOTAS } from "@lost-pet-map/core";
import sharp from "sharp";
import {
  jpeg,
  storedPhotoFiles,
  upload,
  uploadPhoto,
} from "../testing/posts.js";
import { startServer } from "../testing/server.js";
import { MAX_THUMBNAIL_BYTES } from "./images.js";
import { thumbnailUrl } from "./index.js";

const { REAL_DATA_DIR } = process.env;

async function download(member, url) {
  const { body } = await member.get(url);
  const { width, height, exif, xmp, iptc, icc } = await sharp(body).metadata();
  assert.equal(exif ?? xmp ?? iptc ?? icc, undefined, "metadata was kept");
  return { bytes: body, shape: [width, height] };
}

/** A JPEG whose header claims another size. */
async function claimingSize(width, height) {
  const bytes = await jpeg();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

const noise = (width, height) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      noise: { type: "gaussian", mean: 128, sigma: 90 },
    },
  });

test("a photo is turned upright, fitted, stripped and given a light thumbnail", async (t) => {
  const member = await (await startServer(t)).signIn();
  const sideways = await noise(1600, 1200)
    .withExif({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "23/1 33/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const url = await uploadPhoto(member, sideways);
  assert.deepEqual((await download(member, url)).shape, [960, 1280]);
  const thumbnail = await download(member, thumbnailUrl(url));
  assert.deepEqual(thumbnail.shape, [240, 320]);
  assert.ok(thumbnail.bytes.length <= MAX_THUMBNAIL_BYTES);
});

test("an unfit file is refused with its cause, and leaves nothing behind", async (t) => {
  const server = await startServer(t);
  const member = await server.signIn();
  const photo = await noise(200, 200).jpeg().toBuffer();
  const padded = (size) => Buffer.concat([photo], size);
  for (const [bytes, status, code] of [
    [Buffer.alloc(0), 415, "not_jpeg"],
    [await sharp(photo).png().toBuffer(), 415, "not_jpeg"],
    ['<svg xmlns="http://www.w3.org/2000/svg"/>', 415, "not_jpeg"],
    ["\0\0\0\x18ftypheic\0\0\0\0", 415, "heic_photo"],
    [photo.subarray(0, 20), 415, "damaged_photo"],
    [photo.subarray(0, photo.length / 2), 415, "damaged_photo"],
    [await claimingSize(10_001, 10_000), 413, "too_many_pixels"],
    [await claimingSize(60_000, 60_000), 413, "too_many_pixels"],
    [padded(PHOTO.maxBytes + 1), 413, "photo_too_large"],
    [padded(2 * PHOTO.maxBytes), 413, "photo_too_large"],
  ]) {
    const answer = await upload(member, bytes);
    assert.deepEqual([answer.status, answer.body.code], [status, code]);
  }
  assert.deepEqual(await storedPhotoFiles(server), []);
  await uploadPhoto(member, padded(PHOTO.maxBytes));
});

test("a request without the file part is invalid input", async (t) => {
  const member = await (await startServer(t)).signIn();
  const misnamed = new FormData();
  misnamed.set("photo", new Blob([await jpeg()]));
  const textOnly = new FormData();
  textOnly.set("file", "[object Object]");
  for (const body of [undefined, {}, new FormData(), misnamed, textOnly]) {
    const answer = await member.post("/media", body);
    assert.deepEqual([answer.status, answer.body.field], [400, "file"]);
  }
});

test("racing uploads stop at the limit, and a store that fails costs none of it", async (t) => {
  const server = await startServer(t);
  const member = await server.signIn();
  const spent = {
    subject: member.id,
    quota: "uploads",
    expiresAt: server.now() + HOUR,
  };
  await server.app.db
    .insertInto("quotaUses")
    .values(Array(QUOTAS.uploads.max - 2).fill(spent))
    .execute();
  const bytes = await jpeg();

  const folder = path.join(server.app.settings.dataDir, "photos");
  await fs.rename(folder, `${folder}-away`);
  assert.equal((await upload(member, bytes)).status, 500);
  await fs.rename(`${folder}-away`, folder);

  const answers = await Promise.all(
    Array.from({ length: 5 }, () => upload(member, bytes)),
  );
  assert.deepEqual(
    answers.map(({ status }) => status).sort(),
    [201, 201, 429, 429, 429],
  );
});

test("an unused upload goes after seven days, files and all", async (t) => {
  const server = await startServer(t);
  const member = await server.signIn();
  const url = await uploadPhoto(member);
  server.advance(7 * DAY - HOUR);
  assert.equal((await storedPhotoFiles(server)).length, 2);
  server.advance(HOUR);
  assert.deepEqual(await storedPhotoFiles(server), []);
  assert.equal((await member.get(url)).status, 404);
});

test(
  "real camera files end upright and without metadata, or are refused with the cause",
  { skip: !REAL_DATA_DIR },
  async (t) => {
    const member = await (await startServer(t)).signIn();
    const folder = path.join(REAL_DATA_DIR, "photos");
    const sketch = (bytes) => sharp(bytes).resize(24, 16).raw().toBuffer();
    const upright = await sketch(path.join(folder, "orientation-1.jpg"));

    for (const name of await fs.readdir(folder)) {
      const { body } = await upload(
        member,
        await fs.readFile(path.join(folder, name)),
      );
      assert.equal(
        body.code,
        name.endsWith(".heic") ? "heic_photo" : undefined,
      );
      if (body.code) continue;

      const full = await download(member, body.url);
      const { bytes } = await download(member, thumbnailUrl(body.url));
      t.diagnostic(
        `${name}: ${full.bytes.length} B, thumbnail ${bytes.length} B`,
      );
      assert.ok(Math.max(...full.shape) <= PHOTO.longEdge, name);
      assert.ok(bytes.length <= MAX_THUMBNAIL_BYTES, name);
      if (!name.startsWith("orientation")) continue;

      const difference = (await sketch(full.bytes)).reduce(
        (sum, value, at) => sum + Math.abs(value - upright[at]),
        0,
      );
      assert.deepEqual(full.shape, [1280, 853], name);
      assert.ok(difference / upright.length < 3, name);
    }
  },
);
