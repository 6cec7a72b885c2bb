import { arrangeChat, bubble, expectState, sendText } from "./support/chat.js";
import {
  button,
  expect,
  expectAccessible,
  NETWORK_DOWN,
  test,
} from "./support/fixtures.js";
import { loseSignal } from "./support/posts.js";

test("a second tab takes over, and the first then goes on from what the second left", async ({
  server,
  openApp,
}) => {
  const { owner, finder, channelId, path } = await arrangeChat(server);
  await finder.send(channelId, "Hello");
  const first = await openApp(owner, { path, expectedErrors: [NETWORK_DOWN] });
  await expect(bubble(first, "Hello")).toBeVisible();
  const regainSignal = await loseSignal(first);
  await sendText(first, "My address");

  const second = await first.context().newPage();
  await second.goto(`/app/${path}`);
  await bubble(second, "My address").click();
  await button(second, "Discard").click();
  await sendText(second, "At the square");
  await second.getByTestId("composer").fill("Half a thought");
  await second.close();

  await expect(first.getByText("open in another tab")).toBeVisible();
  await expectAccessible(first);
  regainSignal();
  await button(first, "Use it here").click();
  await expectState(bubble(first, "At the square"), "Sent");
  await expect(first.getByTestId("composer")).toHaveValue("Half a thought");
  const { body } = await owner.get(`/conversations/${channelId}/messages`);
  expect(body.messages.map(({ text }) => text)).toEqual([
    "Hello",
    "At the square",
  ]);
});
