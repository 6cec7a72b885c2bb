import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import {
  addDays,
  CATEGORIES,
  isOnMap,
  isoTime,
  selectNearby,
  SPECIES,
  STATUSES,
  travel,
} from "@lost-pet-map/core";
import fc from "fast-check";
import { jpeg } from "../testing/posts.js";
import {
  loadLongBeachAnimals,
  LONG_BEACH,
  needsRealData,
} from "../testing/real-data.js";
import { SAO_PAULO } from "../testing/sao-paulo.js";
import { seedMember, seedPosts } from "../testing/seed.js";
import { startServer } from "../testing/server.js";

const SEED = 20240105;
const AWKWARD_PLACES = [
  SAO_PAULO,
  { lat: -17, lng: 180 },
  { lat: 66, lng: -179.99 },
  { lat: 0, lng: 0 },
  { lat: 90, lng: 0 },
  { lat: -89.7, lng: 45 },
];

const search = (member, query) =>
  member.get(`/posts?${new URLSearchParams(query)}`);
const idsOf = (posts) => posts.map((post) => post.id);

function bruteForce(rows, query, blocked = []) {
  const { since, until } = query;
  const inDates = ({ eventDate: date }) =>
    (!since && !until) ||
    (date !== null && date >= (since ?? date) && date <= (until ?? date));
  const kept = rows
    .filter((row) => isOnMap(row) && !blocked.includes(row.ownerId))
    .filter(inDates)
    // Copying whole rows would take most of the test's time.
    .map(({ id, category, species, lat, lng, createdAt }) => ({
      id,
      category,
      species,
      lat,
      lng,
      createdAt,
    }));
  const all = selectNearby(kept, query);
  return { ids: idsOf(all.slice(0, 200)), truncated: all.length > 200 };
}

async function assertExact(member, rows, query, blocked) {
  const { body } = await search(member, query);
  assert.deepEqual(
    { ids: idsOf(body.posts), truncated: body.truncated },
    bruteForce(rows, query, blocked),
  );
}

const block = ({ app }, member, blockedId) =>
  app.db
    .insertInto("blocks")
    .values({ blockerId: member.id, blockedId, createdAt: 0 })
    .execute();

const upTo = (max) => fc.noBias(fc.nat(1e9)).map((n) => (n / 1e9) * max);
const anyDate = (from) => fc.nat(1500).map((days) => addDays(from, days));
// Dense at each place and sparse around it. A third sit on a grid, which makes piles and ties.
const pointNear = (places, maxKm) =>
  fc
    .tuple(fc.constantFrom(...places), upTo(1), upTo(360), fc.nat(2))
    .map(([place, share, bearing, kind]) => {
      const { lat, lng } = travel(place, maxKm * share ** 3, bearing);
      const snap = (degrees) => (kind ? degrees : Number(degrees.toFixed(1)));
      return { lat: snap(lat), lng: snap(lng) };
    });
const anySearch = (places, maxKm) =>
  fc
    .tuple(
      pointNear(places, maxKm),
      fc.record({
        radiusKm: upTo(99).map((km) => km + 1),
        category: fc.subarray(CATEGORIES),
        species: fc.subarray(SPECIES),
      }),
      fc.oneof(
        fc.constant({}),
        fc.record(
          { since: anyDate("2018-01-01"), until: anyDate("2020-01-01") },
          { requiredKeys: [] },
        ),
      ),
    )
    .map((parts) => Object.assign({}, ...parts));

test("a search equals brute force, whether the density sample is missing, right or stale", async (t) => {
  const server = await startServer(t);
  const owners = [];
  for (let n = 0; n < 4; n++) owners.push(await seedMember(server.app));
  const viewers = [];
  for (const blocked of [[], owners.slice(0, 1), owners.slice(1)]) {
    const member = await server.signIn();
    for (const id of blocked) await block(server, member, id);
    viewers.push({ member, blocked });
  }
  const anyPost = fc
    .tuple(
      pointNear(AWKWARD_PLACES, 150),
      fc.record({
        ownerId: fc.constantFrom(...owners),
        category: fc.constantFrom(...CATEGORIES),
        species: fc.constantFrom("dog", "dog", ...SPECIES),
        status: fc.constantFrom("open", "open", ...STATUSES),
        visibility: fc.constantFrom(
          ...Array(8).fill("visible"),
          "hidden",
          "removed",
        ),
        eventDate: anyDate("2019-01-01"),
        createdAt: fc.nat(50),
      }),
    )
    .map(([point, post]) => ({ ...point, ...post, areaName: "" }));
  let rows = await seedPosts(
    server.app,
    fc.sample(fc.noBias(anyPost), { seed: SEED, numRuns: 18_000 }),
  );
  const check = (seed) =>
    fc.assert(
      fc.asyncProperty(
        anySearch(AWKWARD_PLACES, 200),
        fc.constantFrom(...viewers),
        (query, { member, blocked }) =>
          assertExact(member, rows, query, blocked),
      ),
      { seed, numRuns: 120, endOnFailure: true },
    );

  await check(SEED);
  await server.restart();
  await check(SEED + 1);
  await server.restart();
  await server.app.db.deleteFrom("posts").where("createdAt", "<", 40).execute();
  rows = rows.filter((row) => row.createdAt >= 40);
  await check(SEED + 2);
});

test(
  "a search of the Long Beach animals equals brute force",
  needsRealData,
  async (t) => {
    const server = await startServer(t);
    const rows = await loadLongBeachAnimals(server.app);
    await server.restart();
    const member = await server.signIn();
    const piles = new Map();
    for (const row of rows) {
      const spot = `${row.lat},${row.lng}`;
      piles.set(spot, [...(piles.get(spot) ?? []), row]);
    }
    const pile = [...piles.values()].find((posts) => posts.length === 373);
    const spot = { lat: pile[0].lat, lng: pile[0].lng };

    assert.equal(rows.length, 23_741);
    await assertExact(member, rows, { ...spot, radiusKm: 1 });
    await fc.assert(
      fc.asyncProperty(anySearch([LONG_BEACH, spot], 40), (query) =>
        assertExact(member, rows, query),
      ),
      { seed: SEED, numRuns: 100, endOnFailure: true },
    );
  },
);

test("a search over a few days equals brute force, also where they hold a pile", async (t) => {
  const server = await startServer(t);
  const rows = await seedPosts(
    server.app,
    Array.from({ length: 3000 }, (_, n) => ({
      ...travel(SAO_PAULO, n % 10 === 0 ? 2 : n / 100, n % 10 === 0 ? 0 : n),
      category: CATEGORIES[n % 7 ? 0 : 2],
      eventDate: addDays("2024-01-01", n % 10),
      createdAt: n,
    })),
  );
  await server.restart();
  const member = await server.signIn();
  for (const dates of [
    { until: "2024-01-01" },
    { since: "2024-01-10" },
    { since: "2024-01-11" },
    { since: "2024-01-04", until: "2024-01-05" },
    { since: "2024-01-05", until: "2024-01-04" },
  ]) {
    for (const radiusKm of [10, 100])
      await assertExact(member, rows, { ...SAO_PAULO, radiusKm, ...dates });
  }
});

test("of a pile at one spot the newest 200 come, newest first", async (t) => {
  const server = await startServer(t);
  const pile = await seedPosts(
    server.app,
    Array.from({ length: 700 }, (_, n) => ({
      ...SAO_PAULO,
      category: CATEGORIES[n % 3],
      createdAt: n,
    })),
  );
  const member = await server.signIn();
  for (const centre of [SAO_PAULO, travel(SAO_PAULO, 3, 70)]) {
    const { body } = await search(member, centre);
    assert.deepEqual(idsOf(body.posts), idsOf(pile.slice(-200).reverse()));
    assert.equal(body.truncated, true);
  }
});

test("a search reaches across 180°, the equator, Greenwich and the poles (node-geohash#25)", async (t) => {
  const server = await startServer(t);
  const member = await server.signIn();
  for (const [centre, across] of [
    [
      { lat: -17, lng: 179.99 },
      { lat: -17, lng: -179.99 },
    ],
    [
      { lat: 0.01, lng: 30 },
      { lat: -0.01, lng: 30 },
    ],
    [
      { lat: 51.48, lng: -0.01 },
      { lat: 51.48, lng: 0.01 },
    ],
    [
      { lat: 89.99, lng: 10 },
      { lat: 89.99, lng: -170 },
    ],
    [
      { lat: -89.99, lng: -90 },
      { lat: -89.99, lng: 90 },
    ],
  ]) {
    const ownerId = await seedMember(server.app);
    const rows = await seedPosts(server.app, [{ ...across, ownerId }]);
    const { body } = await search(member, { ...centre, radiusKm: 3 });
    assert.deepEqual(idsOf(body.posts), idsOf(rows));
  }
});

test("a post a hair's breadth from zero degrees breaks no search", async (t) => {
  const server = await startServer(t);
  const member = await server.signIn();
  const points = [0, 1e-200].map((degrees) => ({ lat: degrees, lng: degrees }));
  await seedPosts(server.app, points);
  for (const point of points)
    assert.equal((await search(member, point)).body.posts.length, 2);
});

test("the radius is 10 km unless given, and is clamped to 1–100 km", async (t) => {
  const server = await startServer(t);
  await seedPosts(
    server.app,
    [0.9, 5, 30, 99.9, 100.1].map((km) => travel(SAO_PAULO, km, 10)),
  );
  const member = await server.signIn();
  const count = async (query) =>
    (await search(member, { ...SAO_PAULO, ...query })).body.posts.length;

  assert.equal(await count({}), 2);
  assert.equal(await count({ radiusKm: 50 }), 3);
  assert.equal(await count({ radiusKm: -4 }), 1);
  assert.equal(await count({ radiusKm: 5000 }), 4);
});

test("a row holds what a pin and a list row show, with a thumbnail that loads", async (t) => {
  const server = await startServer(t);
  const [post] = await seedPosts(
    server.app,
    [{ lat: -17, lng: -179.99, breed: "Beagle", status: "found" }],
    { photo: await jpeg() },
  );
  const { body } = await search(await server.signIn(), {
    lat: -17,
    lng: 179.99,
  });
  const [{ distanceKm, thumbnailUrl, ...row }] = body.posts;

  assert.deepEqual(row, {
    id: post.id,
    category: "lost",
    species: "dog",
    breed: "Beagle",
    status: "found",
    lat: -17,
    lng: -179.99,
    createdAt: isoTime(server.now()),
  });
  assert.equal(distanceKm.toFixed(3), "2.127");
  assert.equal((await server.guest.get(thumbnailUrl)).status, 200);
});

test("200 pins fit in 16 KB compressed, and exactly 200 are not called truncated", async (t) => {
  const server = await startServer(t);
  await seedPosts(
    server.app,
    Array.from({ length: 200 }, (_, n) => ({
      ...travel(SAO_PAULO, Math.sqrt(n) / 2, n * 137.5),
      category: CATEGORIES[n % 3],
      species: SPECIES[(n % 7) % 3],
      breed: ["Labrador Retriever", "Siamese", "Poodle", "Shih Tzu", ""][n % 5],
      createdAt: server.now() - ((n * 7919) % 200) * 12_345_678,
    })),
  );
  const { body, headers } = await search(await server.signIn(), SAO_PAULO);

  assert.deepEqual([body.posts.length, body.truncated], [200, false]);
  assert.equal(headers.get("content-encoding"), "gzip");
  const bytes = gzipSync(JSON.stringify(body)).length;
  assert.ok(bytes <= 16_000, `${bytes} bytes`);
});

test("a bad search is refused by its field's name", async (t) => {
  const server = await startServer(t);
  const member = await server.signIn();
  const mistakes = {
    lat: 91,
    lng: "",
    radiusKm: "far",
    category: "lost,gone",
    species: "fish",
    since: "2024-02-30",
  };
  for (const [field, value] of Object.entries(mistakes)) {
    const { status, body } = await search(member, {
      ...SAO_PAULO,
      [field]: value,
    });
    assert.deepEqual([status, body.field], [400, field]);
  }
  assert.equal((await search(server.guest, SAO_PAULO)).status, 401);
});
