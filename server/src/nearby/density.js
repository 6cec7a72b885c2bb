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

const NO_SAMPLE = { cells: [], dates: [] };

/** The position in `sorted[from..to)` of the first number that is not below `value`. */
export function positionOf(sorted, value, from = 0, to = sorted.length) {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (sorted[middle] < value) from = middle + 1;
    else to = middle;
  }
  return from;
}

async function sampleKind(db, { category, species }) {
  const cells = [];
  const dates = [];
  for (;;) {
    const rows = await db
      .selectFrom("posts")
      .select(["cell", "eventDate"])
      .where(ON_MAP)
      .where("category", "=", category)
      .where("species", "=", species)
      .where("cell", ">", cells.at(-1) ?? -1)
      .where(sql`substr(id, 1, 1)`, "in", SAMPLED)
      .orderBy("cell")
      .limit(BATCH)
      .execute();
    for (const { cell, eventDate } of rows) {
      cells.push(cell);
      if (eventDate) dates.push(Date.parse(eventDate));
    }
    if (rows.length < BATCH)
      return {
        cells: Float64Array.from(cells),
        dates: Float64Array.from(dates).sort(),
      };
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
 * Keeps a sample of the posts on the map. It only guides where a search looks first,
 * so a stale one costs time, never a post.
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
      for (const kind of KINDS) fresh.set(kind, await sampleKind(app.db, kind));
      [byKind, byFilter] = [fresh, new Map()];
    } catch (err) {
      app.log.warn({ err }, "the map's density sample was not renewed");
    }
    const now = performance.now();
    staleAt = now + Math.max(SECOND, (now - started) / TIME_SHARE);
  }
  await resample();
  app.addHook("onClose", async () => sampling);

  const sampleOf = (kind) => byKind.get(kind) ?? NO_SAMPLE;

  return {
    /** The sorted geohashes of the sampled posts of these kinds. */
    cellsOf(kinds) {
      if (performance.now() > staleAt) sampling = resample();
      const key = kinds.map((kind) => KINDS.indexOf(kind)).join();
      if (!byFilter.has(key))
        byFilter.set(key, merge(kinds.map((kind) => sampleOf(kind).cells)));
      return byFilter.get(key);
    },
    /** How many of them are dated from `low` to `high`. */
    countDated: (kinds, { low, high }) =>
      kinds
        .map((kind) => sampleOf(kind).dates)
        .reduce(
          (sum, dates) =>
            sum +
            Math.max(
              0,
              positionOf(dates, Date.parse(high) + 1) -
                positionOf(dates, Date.parse(low)),
            ),
          0,
        ),
  };
}
