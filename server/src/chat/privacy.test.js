import assert from "node:assert/strict";
import { test } from "node:test";
import { chatsOf, goOnline, startChat } from "../testing/chat.js";
import { publishPost, uploadPhoto } from "../testing/posts.js";

const CHAT_EVENTS = [
  "message:new",
  "notification",
  "channel:read",
  "channel:typing",
];

test("a third user, even a moderator, can read, send, signal and fetch nothing", async (t) => {
  const { server, owner, finder, channelId } = await startChat(t);
  const third = await goOnline(await server.signIn("Third"));
  await server.app.db
    .updateTable("users")
    .set({ role: "moderator" })
    .where("id", "=", third.id)
    .execute();
  const imageUrl = await uploadPhoto(finder);
  await finder.send(channelId, "my address", { imageUrl, clientId: "known" });

  for (const url of [
    `/conversations/${channelId}`,
    `/conversations/${channelId}/messages`,
    imageUrl,
    `${imageUrl}?size=thumb`,
  ]) {
    assert.equal((await owner.get(url)).status, 200, url);
    assert.equal((await third.get(url)).status, 404, url);
    assert.ok([401, 404].includes((await server.guest.get(url)).status), url);
  }
  for (const ack of [
    await third.send(channelId, "let me in", { clientId: "known" }),
    await third.emit("channel:read", { channelId, seq: 1 }),
    await third.emit("channel:typing", { channelId }),
  ]) {
    assert.equal(ack.code, "not_found");
  }
  for (const name of ["channel:read", "channel:typing"])
    assert.deepEqual(await owner.heard(name), []);
  assert.equal((await chatsOf(owner))[0].unreadCount, 1);

  await owner.emit("channel:read", { channelId, seq: 1 });
  await owner.emit("channel:typing", { channelId });
  assert.deepEqual(await chatsOf(third), []);
  for (const name of CHAT_EVENTS) assert.deepEqual(await third.heard(name), []);
});

test("a block takes effect on open sockets, both ways, until it is lifted", async (t) => {
  const { owner, finder, channelId } = await startChat(t);
  const another = await publishPost(owner);
  await finder.send(channelId, "send me the code");
  const block = () => owner.post("/users/me/block", { userId: finder.id });
  assert.deepEqual(
    [(await block()).status, (await block()).status],
    [204, 204],
  );

  for (const member of [owner, finder]) {
    assert.equal((await member.send(channelId, "hello?")).code, "blocked");
    const typing = await member.emit("channel:typing", { channelId });
    assert.equal(typing.code, "blocked");
  }
  await owner.emit("channel:read", { channelId, seq: 1 });
  assert.deepEqual(await finder.heard("channel:read"), []);
  assert.equal((await owner.heard("notification")).length, 1);
  const started = await finder.post("/conversations", { postId: another.id });
  assert.deepEqual([started.status, started.body.code], [403, "blocked"]);
  assert.deepEqual(await chatsOf(owner), []);
  assert.equal((await chatsOf(finder))[0].other.blocked, false);
  const opened = await owner.get(`/conversations/${channelId}`);
  assert.equal(opened.body.other.blocked, true);
  assert.deepEqual((await owner.get("/users/me/blocks")).body.users, [
    { id: finder.id, displayName: "Finder", avatarUrl: null },
  ]);

  await finder.delete(`/users/me/block/${owner.id}`);
  assert.equal((await finder.send(channelId, "now?")).code, "blocked");
  await owner.delete(`/users/me/block/${finder.id}`);
  assert.equal((await finder.send(channelId, "sorry")).message.seq, 2);
  assert.equal((await chatsOf(owner)).length, 1);
});

test("blocking oneself or nobody is refused", async (t) => {
  const { owner } = await startChat(t);
  const block = (userId) => owner.post("/users/me/block", { userId });
  assert.equal((await block(owner.id)).status, 400);
  assert.equal((await block("nobody")).status, 404);
});

test("a deleted member's messages stay, in a chat that is read-only", async (t) => {
  const { owner, finder, channelId } = await startChat(t);
  await finder.send(channelId, "goodbye");
  assert.equal((await finder.delete("/users/me")).status, 204);

  const [chat] = await chatsOf(owner);
  assert.equal(chat.other.displayName, "Deleted user");
  assert.deepEqual([chat.other.deleted, chat.readOnly], [true, true]);
  assert.equal(chat.lastMessage.text, "goodbye");
  assert.equal((await owner.send(channelId, "wait")).code, "chat_read_only");
});
