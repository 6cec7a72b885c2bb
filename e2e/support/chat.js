import { goOnline, openChat } from "../../server/src/testing/chat.js";
import { jpeg, publishPost } from "../../server/src/testing/posts.js";
import { expect } from "./fixtures.js";

/** An owner with a post, and a finder with a socket of their own who has opened its conversation. */
export async function arrangeChat(server, postFields) {
  const owner = await server.signIn("Owner");
  const finder = await goOnline(await server.signIn("Finder"));
  const post = await publishPost(owner, postFields);
  const channelId = await openChat(finder, post);
  return { owner, finder, post, channelId, path: `chats/${channelId}` };
}

export const bubble = (page, text) =>
  page
    .getByTestId("message")
    .filter({ has: page.getByText(text, { exact: true }) });

export const expectState = (message, state) =>
  expect(message).toHaveAccessibleName(new RegExp(`, ${state}$`));

/** In the page's order, which is what a screen reader follows. */
export const textsFromTop = (page) =>
  page
    .getByTestId("message")
    .evaluateAll((bubbles) =>
      bubbles.map(
        (one) =>
          one.querySelector("[data-testid=message-text]")?.textContent ??
          "(photo)",
      ),
    );

export async function sendText(page, text) {
  await page.getByTestId("composer").fill(text);
  await page.getByTestId("send").click();
  await expect(page.getByTestId("composer")).toHaveValue("");
}

export async function sendPhoto(page, bytes) {
  await page.getByTestId("add-photo").click();
  const choosing = page.waitForEvent("filechooser");
  await page.getByTestId("photo-gallery").click();
  const buffer = bytes ?? (await jpeg({ width: 1600, height: 1200 }));
  await (
    await choosing
  ).setFiles({ name: "pet.jpg", mimeType: "image/jpeg", buffer });
  await expect(page.getByTestId("photo-source-sheet")).toBeHidden();
}

/** The widest picture that has loaded within `area`, in pixels. */
export const loadedWidth = (area) =>
  area
    .locator("img")
    .evaluateAll((images) =>
      Math.max(0, ...images.map((image) => image.naturalWidth)),
    );

/**
 * Stands in for the system's notifications, which a headless browser lacks.
 * Gives `shown()`, their `{title, body}`, and `tapLast()`.
 */
export async function fakeNotifications(page, permission = "granted") {
  function install(initial) {
    window.notifications = [];
    window.Notification = class {
      static permission = initial;
      static requestPermission = async () => (this.permission = "granted");
      constructor(title, { body }) {
        window.notifications.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }
  await page.addInitScript(install, permission);
  await page.evaluate(install, permission);
  return {
    shown: () =>
      page.evaluate(() =>
        window.notifications.map(({ title, body }) => ({ title, body })),
      ),
    tapLast: () => page.evaluate(() => window.notifications.at(-1).onclick()),
    permission: () => page.evaluate(() => Notification.permission),
  };
}

/** Waits until the page's socket is open, which its first fetch of the blocks follows. */
export const untilLive = (page) =>
  page.waitForFunction(() =>
    performance
      .getEntriesByType("resource")
      .some(({ name }) => name.endsWith("/users/me/blocks")),
  );
