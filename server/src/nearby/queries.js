import {
  distanceKm,
  EARTH_RADIUS_KM,
  isoTime,
  MAX_PINS,
} from "@lost-pet-map/core";
import { sql } from "kysely";
import { isPostgres } from "../database/index.js";
import { thumbnailUrl } from "../media/index.js";
import { unitVector } from "./cells.js";
import { openReader } from "./prepared.js";

/** One more than is shown, to tell whether the cap cut anything. */
export const PAGE = MAX_PINS + 1;

// Word for word the condition of the index, or the database would not use it.
export const ON_MAP = sql`visibility = 'visible' and status <> 'resolved'`;

const PIN = sql`id, posts.category, posts.species, breed, status, lat, lng, "photoUrls", "createdAt"`;

export function toPin(row, centre) {
  const [id, category, species, breed, status, lat, lng, photoUrls, createdAt] =
    row;
  return {
    id,
    category,
    species,
    breed,
    status,
    lat,
    lng,
    thumbnailUrl: thumbnailUrl(JSON.parse(photoUrls)[0]),
    createdAt: isoTime(createdAt),
    distanceKm: distanceKm(centre, { lat, lng }),
  };
}

// The straight line through the globe orders posts as distance does, without trigonometry.
const square = (axis) =>
  sql`(${sql.ref(axis)} - ${axis}) * (${sql.ref(axis)} - ${axis})`;
const CHORD = sql`${square("x")} + ${square("y")} + ${square("z")}`;
const chordOf = (km) => (2 * Math.sin(km / EARTH_RADIUS_KM / 2)) ** 2;

const PASSES_FILTERS = sql`
  (${"anyDate"} = 1 or "eventDate" between ${"since"} and ${"until"})
  and "ownerId" not in (select "blockedId" from blocks where "blockerId" = ${"viewerId"})`;

const filterValues = ({ since, until, viewerId }) => ({
  anyDate: since || until ? 0 : 1,
  since: since ?? "0000-01-01",
  until: until ?? "9999-12-31",
  viewerId,
});

const MATCHES = sql`
  ${ON_MAP} and posts.category = scans.category and posts.species = scans.species
  and cell between scans.low and scans.high
  and ${CHORD} <= ${"chord"} and ${PASSES_FILTERS}`;

// Each database has its own way to unpack a list and make one index scan for each entry.
const POSTGRES = {
  candidates: sql`
    unnest(${"categories"}::text[], ${"species"}::text[], ${"lows"}::bigint[], ${"highs"}::bigint[])
      as scans (category, species, low, high),
    lateral (select ${PIN}, x, y, z from posts where ${MATCHES} offset 0) as posts`,
  pack: (scans) => ({
    categories: scans.map((scan) => scan[0]),
    species: scans.map((scan) => scan[1]),
    lows: scans.map((scan) => scan[2]),
    highs: scans.map((scan) => scan[3]),
  }),
};
const SQLITE = {
  candidates: sql`
    (select value ->> 0 as category, value ->> 1 as species, value ->> 2 as low, value ->> 3 as high
      from json_each(${"scans"}) limit -1 offset 0) as scans
    cross join posts indexed by posts_on_map where ${MATCHES}`,
  pack: (scans) => ({ scans: JSON.stringify(scans) }),
};

/**
 * Each query takes a search, its `scans` (`[category, species, low, high]`) and a
 * radius, and gives the pins that pass every filter, in no promised order.
 */
export function prepareQueries(app) {
  const { candidates, pack } = isPostgres(app.db) ? POSTGRES : SQLITE;
  const prepare = openReader(app);
  const pinsFrom = (run) => async (search, scans, radiusKm) => {
    const rows = await run({
      ...pack(scans),
      ...unitVector(search),
      ...filterValues(search),
      chord: chordOf(radiusKm),
    });
    return rows.map((row) => toPin(row, search));
  };

  return {
    nearestPage: pinsFrom(
      prepare(
        "nearest-page",
        sql`select ${PIN} from ${candidates} order by ${CHORD} limit ${sql.lit(PAGE)}`,
      ),
    ),
    /** Every spot within the radius, with no more of each pile than a page could show. */
    newestAtEachSpot: pinsFrom(
      prepare(
        "newest-at-each-spot",
        sql`select ${PIN} from (
          select ${PIN}, rank() over (partition by lat, lng order by "createdAt" desc) as place
          from ${candidates}
        ) as posts where place <= ${sql.lit(PAGE)}`,
      ),
    ),
  };
}
