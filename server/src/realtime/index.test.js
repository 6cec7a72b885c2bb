import assert from "node:assert/strict";
import { test } from "node:test";
import { QUOTAS, SECOND, SIGN_IN } from "@lost-pet-map/core";
import { goOnline, startChat } from "../testing/chat.js";
import { connectSocket, nextEvent, startServer } from "../testing/server.js";

const storedTexts = async (server) => {
  const messages = await server.app.db
    .selectFrom("messages")
    .select("text")
    .orderBy("seq")
    .execute();
  return messages.map(({ text }) => text);
};

test("a socket without a good token is refused", async (t) => {
  const { origin } = await startServer(t);
  for (const token of [undefined, "nonsense", { not: "text" }]) {
    await assert.rejects(
      connectSocket({ origin, token }),
      (error) => error.data.code === "unauthorized",
    );
  }
});

test("an idle socket is closed when its token expires", async (t) => {
  const server = await startServer(t);
  const member = await server.signIn();
  const expiresAt =
    Math.floor((server.now() + SIGN_IN.tokenLifetimeMs) / SECOND) * SECOND;
  server.advance(expiresAt - server.now() - 100);
  const socket = await connectSocket(member);
  server.advance(100);
  assert.equal(await nextEvent(socket, "disconnect"), "io server disconnect");
});

for (const [ending, end] of Object.entries({
  expiry: (server) => server.advance(SIGN_IN.tokenLifetimeMs),
  "a sign-out that this server did not hear of": (server) =>
    server.app.db.deleteFrom("sessions").execute(),
  suspension: (server) =>
    server.app.db.updateTable("users").set({ suspendedAt: 1 }).execute(),
})) {
  test(`after ${ending}, a send is refused and the socket closed`, async (t) => {
    const { server, finder, channelId } = await startChat(t);
    await end(server);
    const closed = nextEvent(finder.socket, "disconnect");
    assert.equal((await finder.send(channelId, "late")).code, "unauthorized");
    await closed;
    assert.deepEqual(await storedTexts(server), []);
  });
}

test("a flood of events is refused, then cut off, and harms nobody else", async (t) => {
  const { server, owner, finder, channelId } = await startChat(t);
  const { max, windowMs } = QUOTAS.socketEvents;
  const flood = () => {
    for (let sent = 0; sent < max; sent += 1) finder.socket.emit("noise");
  };
  flood();
  const { code, retryAfterMs } = await finder.send(channelId, "one too many");
  assert.deepEqual([code, retryAfterMs], ["rate_limited", windowMs]);
  assert.equal((await owner.send(channelId, "unharmed")).ok, true);

  flood();
  await nextEvent(finder.socket, "disconnect");
  server.advance(windowMs);
  assert.ok((await (await goOnline(finder)).send(channelId, "calm")).ok);
});

test("a shutdown stores and acknowledges the messages that wait", async (t) => {
  const { server, finder, channelId } = await startChat(t);
  const texts = ["one", "two", "three"];
  let arrived = 0;
  const restarted = new Promise((resolve) => {
    for (const socket of server.app.io.of("/").sockets.values()) {
      socket.onAny(() => {
        arrived += 1;
        if (arrived === texts.length) resolve(server.restart());
      });
    }
  });
  const acks = await Promise.all(
    texts.map((text) => finder.send(channelId, text)),
  );
  await restarted;
  assert.ok(acks.every(({ ok }) => ok));
  assert.deepEqual(await storedTexts(server), texts);
});
