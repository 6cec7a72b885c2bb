import {
  listReleases,
  readFixture,
  startServerOfRelease,
} from "../server/src/testing/releases.js";
import { apiClient } from "../server/src/testing/server.js";
import { bubble } from "./support/chat.js";
import { test as base, expect, NETWORK_DOWN } from "./support/fixtures.js";
import { postsOf, submit } from "./support/form.js";
import { pins } from "./support/map.js";
import { loseSignal } from "./support/posts.js";
import { restoreStorage } from "./support/storage.js";

for (const release of listReleases()) {
  const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the braces.
    server: async ({}, provide) => {
      let stop;
      const t = { after: (hook) => (stop = hook) };
      await provide(await startServerOfRelease(t, release, { ticking: true }));
      await stop();
    },
  });

  test(`what ${release} left on a device opens offline, and is then sent`, async ({
    server,
    openApp,
  }) => {
    const { holds, storage } = readFixture(release, "device.json");
    const owner = apiClient(server.origin, storage.records.token);
    const page = await openApp(null, { expectedErrors: [NETWORK_DOWN] });
    await page.clock.setSystemTime(server.now());
    await page.waitForLoadState("networkidle");
    await restoreStorage(page, storage);
    const regainSignal = await loseSignal(page);

    await page.goto("/app/");
    await expect(pins(page)).not.toHaveCount(0);
    await page.goto(`/app/chats/${holds.channelId}`);
    for (const text of [...holds.history, holds.queuedMessage])
      await expect(bubble(page, text)).toBeVisible();

    regainSignal();
    await page.goto("/app/");
    await page.getByTestId("tab-newpost").click();
    await submit(page);

    await expect(async () => {
      const posts = await postsOf(owner);
      for (const text of [holds.queuedPost, holds.draft]) {
        const copies = posts.filter(({ description }) => description === text);
        expect(copies).toHaveLength(1);
      }
      expect(posts.find(({ id }) => id === holds.postId).status).toBe("found");
      const chat = await owner.get(
        `/conversations/${holds.channelId}/messages`,
      );
      expect(chat.body.messages.slice(-3)).toMatchObject([
        { text: holds.history.at(-1) },
        { imageUrl: expect.any(String) },
        { text: holds.queuedMessage },
      ]);
    }).toPass({ timeout: 30_000 });

    // An upgrade is no restore, after which the device would drop its copies.
    const key = Object.keys(storage.records).find((name) =>
      name.endsWith("/lineage"),
    );
    expect(await page.evaluate((name) => localStorage[name], key)).toBe(
      storage.records[key],
    );
  });
}
