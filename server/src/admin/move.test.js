import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { test } from "node:test";
import { goOnline, startChat } from "../testing/chat.js";
import { report } from "../testing/moderation.js";
import { uploadPhoto } from "../testing/posts.js";
import { seedPosts } from "../testing/seed.js";
import {
  apiClient,
  createScratchStorage,
  startServer,
} from "../testing/server.js";
import { runAdminCommand } from "./index.js";

const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;
const skip =
  !(TEST_DATABASE_URL && TEST_S3_URL) &&
  "needs TEST_DATABASE_URL and TEST_S3_URL";

test(
  "a move carries sign-ins, posts, chats and photos to PostgreSQL and S3",
  { skip },
  async (t) => {
    const chat = await startChat(t, { DATABASE_URL: "" });
    const { server, owner, finder, post, channelId } = chat;
    const imageUrl = await uploadPhoto(finder);
    await finder.send(channelId, "Ela está aqui 🐕", { imageUrl });
    await report(finder, post);
    const spots = Array.from({ length: 1200 }, (_, at) => ({
      lat: post.lat + at / 7e4,
      lng: post.lng,
    }));
    await seedPosts(server.app, spots);

    async function everythingAt({ origin }) {
      const seen = [];
      for (const member of [owner, finder]) {
        const client = apiClient(origin, member.token);
        const { exportedAt, ...data } = (await client.get("/users/me/export"))
          .body;
        seen.push(data);
        for (const url of [
          imageUrl,
          post.photoUrls[0],
          post.thumbnailUrl,
          `/posts?lat=${spots.at(-1).lat}&lng=${post.lng}`,
        ])
          seen.push((await client.get(url)).body);
      }
      return seen;
    }
    const before = await everythingAt(server);

    const target = await createScratchStorage();
    t.after(target.remove);
    const { dataDir } = server.app.settings;
    const env = { ...target.env, S3_URL: TEST_S3_URL };
    const move = (changes) =>
      runAdminCommand(["move"], { ...env, DATA_DIR: dataDir, ...changes });
    await t.test("after a trial start on the target", (t) =>
      startServer(t, env),
    );
    await assert.rejects(move(), /Stop it first/);
    await server.app.close();
    await assert.rejects(move({ DATABASE_URL: "" }), /Set DATABASE_URL/);
    await assert.rejects(
      move({ DATA_DIR: `${dataDir}-typo` }),
      /no database in/,
    );
    assert.match(await move(), /^Copied the database and the photos[^\n]*$/);
    await assert.rejects(move(), /already has accounts/);
    await fs.rm(dataDir, { recursive: true });

    await t.test("the moved server", async (t) => {
      const moved = await startServer(t, env);
      assert.deepEqual(await everythingAt(moved), before);
      const returning = await goOnline({ ...owner, origin: moved.origin });
      assert.equal((await returning.send(channelId, "Coming")).message.seq, 2);
    });
  },
);
