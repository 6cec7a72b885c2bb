import { setImmediate as nextTurn } from "node:timers/promises";
import { CATEGORIES, SECOND, SPECIES } from "@lost-pet-map/core";
import { sql } from "kysely";
import { ON_MAP } from "./queries.js";

// Ids are random, so those that start with 8 of the 64 characters are a fair sample.
const SAMPLED = [..."ABCDEFGH"];
export const POSTS_PER_SAMPLE = 64 / SAMPLED.length;

const BATCH = 500;
// Sampling again takes no more than this share of the server's time.
const TIME_SHARE = 1 / 500;

export const KINDS = CATEGORIES.flatMap((category) =>
  SPECIES.map((species) => ({ category, species })),
);

async function sampleCells(db, { category, species }) {
  const cells = [];
  for (;;) {
    const rows = await db
      .selectFrom("posts")
      .select("cell")
      .where(ON_MAP)
      .where("category", "=", category)
      .where("species", "=", species)
      .where("cell", ">", cells.at(-1) ?? -1)
      .where(sql`substr(id, 1, 1)`, "in", SAMPLED)
      .orderBy("cell")
      .limit(BATCH)
      .execute();
    cells.push(...rows.map((row) => row.cell));
    if (rows.length < BATCH) return Float64Array.from(cells);
    await nextTurn();
  }
}

function merge(lists) {
  const merged = new Float64Array(
    lists.reduce((sum, list) => sum + list.length, 0),
  );
  let filled = 0;
  for (const list of lists) {
    merged.set(list, filled);
    filled += list.length;
  }
  return merged.sort();
}

/**
 * Returns `sampleOf(kinds)`: the sorted geohashes of a sample of those kinds of post.
 * It only guides where a search looks first, so a stale one costs time, never a post.
 */
export async function trackDensity(app) {
  let byKind = new Map();
  let byFilter = new Map();
  let staleAt = Infinity;
  let sampling;

  async function resample() {
    staleAt = Infinity;
    const started = performance.now();
    try {
      const fresh = new Map();
      for (const kind of KINDS)
        fresh.set(kind, await sampleCells(app.db, kind));
      [byKind, byFilter] = [fresh, new Map()];
    } catch (err) {
      app.log.warn({ err }, "the map's density sample was not renewed");
    }
    const now = performance.now();
    staleAt = now + Math.max(SECOND, (now - started) / TIME_SHARE);
  }
  await resample();
  app.addHook("onClose", async () => sampling);

  return function sampleOf(kinds) {
    if (performance.now() > staleAt) sampling = resample();
    const key = kinds.map((kind) => KINDS.indexOf(kind)).join();
    if (!byFilter.has(key))
      byFilter.set(key, merge(kinds.map((kind) => byKind.get(kind) ?? [])));
    return byFilter.get(key);
  };
}
