import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from "jose";
import { assertRefused, race } from "../testing/answers.js";
import { startServer } from "../testing/server.js";

const google = await generateKeyPair("RS256");
const impostor = await generateKeyPair("RS256");
const keys = [{ ...(await exportJWK(google.publicKey)), kid: "current" }];

async function setUp(t, clientIds = "web-client, phone-client") {
  const server = await startServer(t, { GOOGLE_CLIENT_IDS: clientIds });
  server.app.googleKeys = createLocalJWKSet({ keys });
  const valid = {
    iss: "https://accounts.google.com",
    aud: "phone-client",
    sub: "1001",
    exp: Math.floor(server.now() / 1000) + 3600,
  };
  const send = (idToken) => server.guest.post("/auth/google", { idToken });
  const signIn = async (
    claims,
    { key = google.privateKey, kid = "current" } = {},
  ) =>
    send(
      await new SignJWT({ ...valid, ...claims })
        .setProtectedHeader({ alg: "RS256", kid })
        .sign(key),
    );
  return { server, valid, send, signIn };
}

test("a Google account is keyed by its subject, whatever its address becomes", async (t) => {
  const { signIn } = await setUp(t);
  const answers = await race(5, () => signIn({ email: "Ana@Gmail.com" }));
  answers.push(
    await signIn({ email: "new@gmail.com", iss: "accounts.google.com" }),
  );
  for (const { body } of answers)
    assert.deepEqual(body.user, answers[0].body.user);
  assert.equal(answers[0].body.user.email, "ana@gmail.com");

  const heir = await signIn({ sub: "1002", email: "ana@gmail.com" });
  assert.notEqual(heir.body.user.id, answers[0].body.user.id);
});

test("it joins an e-mail account only where Google vouches for the address", async (t) => {
  const { server, signIn } = await setUp(t);
  for (const [claims, joins] of [
    [{ email: "a@gmail.com" }, true],
    [
      { email: "b@firm.example", email_verified: true, hd: "firm.example" },
      true,
    ],
    [{ email: "c@firm.example", email_verified: true }, false],
    [
      { email: "d@firm.example", email_verified: false, hd: "firm.example" },
      false,
    ],
    [{ email: "e@notgmail.com", email_verified: true }, false],
  ]) {
    const existing = await server.signIn("Existing", claims.email);
    const { user } = (await signIn({ ...claims, sub: claims.email })).body;
    assert.equal(user.id === existing.id, joins, claims.email);
    assert.equal(user.email, joins ? claims.email : null);
  }
});

test("a token that is forged, expired or meant for another app is refused", async (t) => {
  const { valid, send, signIn } = await setUp(t);
  for (const attempt of [
    () => signIn({}, { key: impostor.privateKey }),
    () => signIn({}, { kid: "retired" }),
    () => signIn({ aud: "another-app" }),
    () => signIn({ iss: "https://accounts.example" }),
    () => signIn({ exp: valid.exp - 3600 }),
    () => signIn({ exp: undefined }),
    () => signIn({ sub: undefined }),
    () => send(new UnsecuredJWT(valid).encode()),
    () => send("not a token"),
  ])
    await assertRefused(attempt(), 401, "bad_google_token");
});

test("without client ids every token is refused", async (t) => {
  const { signIn } = await setUp(t, "");
  await assertRefused(signIn(), 401, "bad_google_token");
});

test("keys that cannot be fetched are the server's fault, not the user's", async (t) => {
  const { server, signIn } = await setUp(t);
  server.app.googleKeys = () => Promise.reject(new TypeError("fetch failed"));
  await assertRefused(signIn(), 503, "google_unavailable");
});
