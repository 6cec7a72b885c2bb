import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_PAYLOAD_BYTES, PHOTO } from "@lost-pet-map/core";
import { assertRefused, race } from "../src/testing/answers.js";
import { goOnline } from "../src/testing/chat.js";
import { eventually } from "../src/testing/eventually.js";
import { jpeg, upload } from "../src/testing/posts.js";
import {
  embeddedRunOnly,
  nextEvent,
  startServer,
} from "../src/testing/server.js";
import { beginRequest } from "./support/raw-request.js";

const JSON_BODY = { "content-type": "application/json" };
const ENDLESS_JSON = { ...JSON_BODY, "transfer-encoding": "chunked" };
const MULTIPART = { "content-type": "multipart/form-data; boundary=b" };
const ENDLESS_UPLOAD = { ...MULTIPART, "transfer-encoding": "chunked" };
const FILE_PART =
  'ffffffff\r\n--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

function trickle(t, { socket }) {
  const timer = setInterval(() => socket.write(" "), 100);
  t.after(() => clearInterval(timer));
}

// The bodies here never end, so an answer proves that the server did not wait to hold them.
test("what is too large is refused before the rest of it arrives", async (t) => {
  const server = await startServer(t);
  const member = await server.signIn();
  async function assertTooLarge(code, call, headers, start = "") {
    const { socket, answer } = await beginRequest(member, call, headers);
    socket.write(start);
    await eventually(() =>
      assert.match(answer(), new RegExp(`^HTTP/1.1 413 .*"${code}"`, "s")),
    ).finally(() => socket.destroy());
  }

  const pastLimit = " ".repeat(MAX_PAYLOAD_BYTES + 1);
  await assertTooLarge("payload_too_large", "POST /posts", {
    ...JSON_BODY,
    "content-length": 1e12,
  });
  await assertTooLarge(
    "payload_too_large",
    "POST /auth/email/request",
    ENDLESS_JSON,
    `ffffffff\r\n${pastLimit}`,
  );
  await assertTooLarge("payload_too_large", `GET /?${"q".repeat(20_000)}`);
  await assertTooLarge("photo_too_large", "POST /media", {
    ...MULTIPART,
    "content-length": 1e12,
  });
  await assertTooLarge(
    "photo_too_large",
    "POST /media",
    ENDLESS_UPLOAD,
    FILE_PART + "x".repeat(PHOTO.maxBytes + 1000),
  );

  const { socket } = await goOnline(member);
  socket.emit("message:send", { text: pastLimit });
  await nextEvent(socket, "disconnect");
  assert.equal((await member.get("/users/me")).status, 200);
});

test("a user's burst of uploads waits its turn, and dropped ones free their places", async (t) => {
  const server = await startServer(t);
  const [member, other] = await race(2, () => server.signIn());
  const bytes = await jpeg();
  const stalled = await race(20, () =>
    beginRequest(member, "POST /media", ENDLESS_UPLOAD),
  );
  for (const { socket } of stalled) socket.write(FILE_PART);

  assert.equal((await upload(other, bytes)).status, 201);
  let isWaiting = true;
  const queued = upload(member, bytes).finally(() => (isWaiting = false));
  await assertRefused(upload(other, "no photo"), 415, "not_jpeg");
  assert.equal((await upload(other, bytes)).status, 201);
  assert.ok(isWaiting);
  for (const { socket } of stalled.reverse()) socket.destroy();
  assert.equal((await queued).status, 201);
});

test(
  "a request that stalls or trickles is cut off unanswered, and a quiet socket is not",
  embeddedRunOnly,
  async (t) => {
    const server = await startServer(t, {}, { silenceMs: 1000 });
    const member = await eventually(async () =>
      goOnline(await server.signIn()),
    );
    const head = { ...JSON_BODY, "content-length": 60_000 };
    const requests = await Promise.all([
      beginRequest(member, "POST /posts", head),
      beginRequest(member, "POST /posts", head),
      beginRequest(member, "POST /media", ENDLESS_UPLOAD),
    ]);
    trickle(t, requests[0]);

    const answers = await Promise.all(requests.map(({ closed }) => closed));
    assert.deepEqual(answers, ["", "", ""]);
    assert.equal((await member.emit("post:watch", { ids: [] })).ok, true);
    assert.doesNotMatch(server.printed.join(""), /request failed/);
  },
);

test(
  "an upload that waits its turn is not taken for a stalled one",
  embeddedRunOnly,
  async (t) => {
    const server = await startServer(t, {}, { silenceMs: 1000 });
    const member = await eventually(server.signIn);
    const slow = await race(6, () =>
      beginRequest(member, "POST /media", ENDLESS_UPLOAD),
    );
    for (const request of slow) {
      request.socket.write(FILE_PART);
      trickle(t, request);
    }
    await eventually(() => member.get("/users/me"));

    // Padded past what the server reads ahead.
    const queued = upload(member, Buffer.concat([await jpeg()], 1_000_000));
    // Twice over, the server's patience with a silent client runs out.
    for (let round = 0; round < 2; round++)
      await (
        await beginRequest(member, "POST /posts", ENDLESS_JSON)
      ).closed;
    for (const { socket } of slow) socket.destroy();
    assert.equal((await queued).status, 201);
  },
);
