// Draws docs/screenshots.png from the real app, on the demo's sample posts.
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { newPhone } from "../e2e/support/phone.js";
import { goOnline, openChat } from "../server/src/testing/chat.js";
import { spawnServer } from "../server/src/testing/process.js";
import { SAO_PAULO } from "../server/src/testing/sao-paulo.js";
import { signIn } from "../server/src/testing/server.js";
import { findChromium, installBrowser } from "./steps/browser.js";
import { inRoot } from "./steps/run.js";
import { buildWebApp } from "./steps/web-app.js";

const viewport = { width: 390, height: 780 };
const GAP = 24;

await installBrowser();
await buildWebApp();
const server = await spawnServer({}, inRoot("server/src/demo/serve.js"));
const browser = await chromium.launch({ executablePath: findChromium() });

async function shoot(member, path, readyId, colorScheme) {
  const context = await newPhone(browser, server.origin, member, {
    viewport,
    colorScheme,
  });
  const page = await context.newPage();
  await page.goto(`/app/${path}`);
  await page.getByTestId(readyId).first().waitFor();
  // Long enough for photos to fade in and the camera to settle.
  await page.waitForTimeout(2000);
  return page.screenshot().finally(() => context.close());
}

const finder = await goOnline(await signIn(server.origin, "Sample finder"));
await finder.get(`/posts?${new URLSearchParams(SAO_PAULO)}`);
const owner = await goOnline(
  await signIn(server.origin, null, "sample1@example.com"),
);
const post = (await owner.get("/users/me/posts")).body.posts.find(
  ({ category, species, status }) =>
    category === "lost" && species === "dog" && status === "open",
);
const channelId = await openChat(finder, post);
await finder.send(
  channelId,
  "Hi! I think I saw your dog by the park gate, ten minutes ago.",
);
await owner.send(channelId, "Thank you! Was she wearing a collar?");
await finder.send(channelId, "Yes. She is calm, and I can stay with her.");
await owner.send(channelId, "On my way, five minutes.");

const shots = [
  await shoot(finder, "", "merged-pin"),
  await shoot(finder, "list", "post-row"),
  await shoot(owner, `posts/${post.id}`, "progress-line"),
  await shoot(finder, `chats/${channelId}`, "message", "dark"),
];
await sharp(shots, {
  join: { across: shots.length, shim: GAP, background: "#0000" },
})
  .png({ palette: true })
  .toFile(inRoot("docs/screenshots.png"));

[owner, finder].forEach(({ socket }) => socket.close());
await browser.close();
await server.stop();
