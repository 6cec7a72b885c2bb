import {
  distanceKm,
  EARTH_RADIUS_KM,
  RADIUS_KM,
  toDegrees,
  toRadians,
} from "@lost-pet-map/core";
import { sql } from "kysely";

// A page holds the event loop for a few milliseconds, whether its homes are in reach or not.
export const NEIGHBOUR_PAGE = 800;
export const HOMES_READ_PER_PAGE = 4000;

// A little generous, since the exact distance has the last word.
const DEGREES_PER_KM = toDegrees(1.001 / EARTH_RADIUS_KM);
const REACH_DEGREES = RADIUS_KM.max * DEGREES_PER_KM;

const ownReach = (degreesPerKm) =>
  sql`"defaultRadiusKm" * cast(${degreesPerKm} as double precision)`;

/**
 * One page of the users who want alerts for this point. It walks each degree of
 * latitude in order of id, so that a page's alerts are neighbours on disk too.
 * Gives their `userIds`, and `next` to pass as `after` while there may be more.
 */
export async function findNeighbours(db, point, after) {
  const { lat, lng } = point;
  const poleward = Math.min(90, Math.abs(lat) + REACH_DEGREES);
  const lngPerKm = DEGREES_PER_KM / Math.cos(toRadians(poleward));
  const [band, afterId] = after ?? [Math.round(lat - REACH_DEGREES), ""];

  const inBand = db
    .selectFrom("users")
    .select(["id", "homeLat as lat", "homeLng as lng", "defaultRadiusKm"])
    .where("notifyNearby", "=", sql.lit(1))
    .where(sql`round("homeLat")`, "=", band)
    .where("id", ">", afterId)
    .orderBy("id");
  const edge = await inBand
    .limit(1)
    .offset(HOMES_READ_PER_PAGE - 1)
    .executeTakeFirst();
  const homes = await inBand
    .$if(edge !== undefined, (query) => query.where("id", "<=", edge.id))
    .where(sql`abs("homeLat" - ${lat})`, "<=", ownReach(DEGREES_PER_KM))
    // The difference in longitude, the short way round.
    .where(
      sql`180 - abs(180 - abs("homeLng" - ${lng}))`,
      "<=",
      ownReach(lngPerKm),
    )
    .limit(NEIGHBOUR_PAGE)
    .execute();

  const last = homes[NEIGHBOUR_PAGE - 1] ?? edge;
  const nextBand = band < Math.round(lat + REACH_DEGREES) && [band + 1, ""];
  return {
    userIds: homes
      .filter((home) => distanceKm(home, point) <= home.defaultRadiusKm)
      .map((home) => home.id),
    next: last ? [band, last.id] : nextBand,
  };
}
