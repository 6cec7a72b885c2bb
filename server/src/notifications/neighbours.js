import {
  distanceKm,
  EARTH_RADIUS_KM,
  RADIUS_KM,
  toDegrees,
  toRadians,
} from "@lost-pet-map/core";
import { sql } from "kysely";

export const NEIGHBOUR_PAGE = 100;

// A little generous, since the exact distance has the last word.
const DEGREES_PER_KM = toDegrees(1.001 / EARTH_RADIUS_KM);
const REACH_DEGREES = RADIUS_KM.max * DEGREES_PER_KM;

/**
 * One page of the users who want alerts for this point. It walks each degree of
 * latitude in order of id, so that a page's alerts are neighbours on disk too.
 * Gives their `userIds`, and `next` to pass as `after` while there may be more.
 */
export async function findNeighbours(db, point, after) {
  const { lat, lng } = point;
  const poleward = Math.min(90, Math.abs(lat) + REACH_DEGREES);
  const lngReach = REACH_DEGREES / Math.cos(toRadians(poleward));
  const [band, afterId] = after ?? [Math.round(lat - REACH_DEGREES), ""];

  const homes = await db
    .selectFrom("users")
    .select(["id", "homeLat as lat", "homeLng as lng", "defaultRadiusKm"])
    .where("notifyNearby", "=", sql.lit(1))
    .where(sql`round("homeLat")`, "=", band)
    .where("id", ">", afterId)
    .where(
      sql`abs("homeLat" - ${lat}) <= "defaultRadiusKm" * ${sql.lit(DEGREES_PER_KM)}`,
    )
    // The difference in longitude, the short way round.
    .where(sql`180 - abs(180 - abs("homeLng" - ${lng})) <= ${lngReach}`)
    .orderBy("id")
    .limit(NEIGHBOUR_PAGE)
    .execute();

  const last = homes[NEIGHBOUR_PAGE - 1];
  const nextBand = band < Math.round(lat + REACH_DEGREES) && [band + 1, ""];
  return {
    userIds: homes
      .filter((home) => distanceKm(home, point) <= home.defaultRadiusKm)
      .map((home) => home.id),
    next: last ? [band, last.id] : nextBand,
  };
}
