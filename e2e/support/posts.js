import { button, expect } from "./fixtures.js";

/** What shows on the screen in front: those under it stay in the page. */
export const shown = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

export const statusOn = (page) =>
  shown(page, "post-summary").getByTestId("status-badge");

export async function openPost(openApp, member, post, options) {
  const page = await openApp(member, { path: `posts/${post.id}`, ...options });
  await expect(page.getByTestId("post-about")).toBeVisible();
  return page;
}

export async function confirm(page) {
  await page.getByTestId("confirm").click();
  await expect(page.getByTestId("confirm-sheet")).toBeHidden();
}

export async function takeNextStep(page) {
  await shown(page, "next-step").click();
  await confirm(page);
}

export async function report(page, reason = "Scam") {
  await button(page, "Report").click();
  await page.getByRole("radio", { name: reason }).click();
  await button(page, "Send report").click();
  return page.getByTestId("report-sheet");
}

/**
 * Cuts the page and any other tab off from the API and the socket, also across a reload. The
 * app's own files still load, as they do on a phone. Gives the function that ends the outage.
 */
export async function loseSignal(page) {
  let isDown = true;
  const browser = page.context();
  await browser.route(
    ({ pathname }) => !pathname.startsWith("/app"),
    (route) => (isDown ? route.abort() : route.continue()),
  );
  await browser.routeWebSocket(/socket\.io/, (socket) =>
    isDown ? socket.close() : socket.connectToServer(),
  );
  await page.reload();
  await expect(shown(page, "offline-bar")).toBeVisible();
  return () => (isDown = false);
}
