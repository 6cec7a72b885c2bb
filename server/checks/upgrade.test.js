import assert from "node:assert/strict";
import { test } from "node:test";
import { publishPost } from "../src/testing/posts.js";
import {
  listReleases,
  readFixture,
  startServerOfRelease,
} from "../src/testing/releases.js";
import { apiClient } from "../src/testing/server.js";

/** `value` without the fields that were added since `old` was recorded. */
function inShapeOf(old, value) {
  if (!old || !value || typeof old !== "object") return value;
  if (Array.isArray(value))
    return value.map((item, at) => inShapeOf(old[at], item));
  return Object.fromEntries(
    Object.keys(old).map((key) => [key, inShapeOf(old[key], value[key])]),
  );
}

for (const release of listReleases()) {
  test(`the database and photos of ${release} open whole`, async (t) => {
    const { origin } = await startServerOfRelease(t, release);
    const { members } = readFixture(release, "server.json");
    for (const { token, answers } of members) {
      for (const [url, old] of Object.entries(answers)) {
        const { body } = await apiClient(origin, token).get(url);
        const now = Buffer.isBuffer(body) ? body.toString("base64") : body;
        assert.deepEqual(inShapeOf(old, now), old);
      }
    }
    await publishPost(apiClient(origin, members[0].token));
  });
}
