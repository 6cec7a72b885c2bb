import {
  hidePost,
  report,
  rule,
  signInModerator,
} from "../server/src/testing/moderation.js";
import { publishPost } from "../server/src/testing/posts.js";
import { button, expect, expectAccessible, test } from "./support/fixtures.js";

test("a moderator restores one post, removes another, and hears when a colleague came first", async ({
  server,
  openApp,
}) => {
  const [owner, reporter] = [
    await server.signIn("Owner"),
    await server.signIn(),
  ];
  const posts = {};
  for (const name of ["honest", "scam", "contested"]) {
    const post = await publishPost(owner, {
      description: `This is the ${name} post.`,
    });
    await report(reporter, post, { note: "Wants <b>money</b> first" });
    await report(await server.signIn(), post);
    await report(await server.signIn(), post);
    posts[name] = post;
  }
  const page = await openApp(await signInModerator(server), {
    path: "profile",
    expectedErrors: [/409/],
  });
  const card = (name) =>
    page.getByTestId("hidden-post").filter({ hasText: `the ${name} post` });
  const stored = async (name) =>
    (await owner.get(`/posts/${posts[name].id}`)).body;
  async function decide(name, action) {
    await button(card(name), action).click();
    await page.getByTestId("confirm").click();
    await expect(card(name)).toBeHidden();
  }

  await button(page, "Moderation queue").click();
  await expect(card("scam")).toContainText("Wants <b>money</b> first");
  await expect(card("scam").locator("img")).toHaveJSProperty(
    "naturalWidth",
    64,
  );
  await expectAccessible(page);

  await decide("honest", "Restore");
  expect(await stored("honest")).toMatchObject({
    visibility: "visible",
    reportCount: 0,
  });
  await decide("scam", "Remove");
  expect((await stored("scam")).visibility).toBe("removed");

  await rule(await signInModerator(server), "restore", posts.contested);
  await decide("contested", "Remove");
  await expect(
    page.getByText("This post is no longer waiting for review."),
  ).toBeVisible();
  await button(page, "Cancel").click();
  await expect(
    page.getByText("No posts are waiting for review."),
  ).toBeVisible();

  // The queue catches up on a return to the app, and to this screen.
  const hideAnother = async () => hidePost(server, await publishPost(owner));
  const cards = page.getByTestId("hidden-post");
  await hideAnother();
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await button(cards, /Beagle/).click();
  await hideAnother();
  await button(page, "Back").click();
  await expect(cards).toHaveCount(2);
});

test("a member has no way into the queue", async ({ server, openApp }) => {
  await hidePost(server, await publishPost(await server.signIn()));
  const page = await openApp(await server.signIn(), { path: "moderation" });
  await expect(page.getByText("Only a moderator can do this.")).toBeVisible();
  await button(page, "Back").click();
  await page.getByTestId("tab-profile").click();
  await expect(button(page, "My posts")).toBeVisible();
  await expect(button(page, "Moderation queue")).toBeHidden();
});
