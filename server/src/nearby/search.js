import { allows, MAX_PINS, nearestFirst } from "@lost-pet-map/core";
import { KINDS, trackDensity } from "./density.js";
import { planSearch } from "./plan.js";
import { openReader } from "./prepared.js";
import {
  BY_CELL,
  BY_DATE,
  dateRange,
  PAGE,
  prepareQueries,
} from "./queries.js";

// The database's distances and the haversine's agree to well within this.
const ROUNDING_KM = 1e-9;

// More digits would say nothing, and would take 200 pins past 16 KB.
function toMillimetres(pin) {
  pin.distanceKm = Math.round(pin.distanceKm * 1e6) / 1e6;
  return pin;
}

/**
 * Returns `findNearby(search)`, which gives `{posts, truncated}`. It searches a small
 * circle and widens it: a full page inside a circle is proven to be the nearest.
 * Where the search's dates hold fewer posts than that circle, it reads those instead.
 */
export async function createNearbySearch(app) {
  const density = await trackDensity(app);
  const prepare = openReader(app);
  const byCell = prepareQueries(app.db, prepare, BY_CELL);
  const byDate = prepareQueries(app.db, prepare, BY_DATE);

  async function searchWithin(search, kinds, { queries, radiusKm, ranges }) {
    const scans = kinds.flatMap(({ category, species }) =>
      ranges.map(({ low, high }) => [category, species, low, high]),
    );
    const read = (query, km) => query(search, scans, km + ROUNDING_KM);
    const within = (pins) =>
      pins.filter((pin) => pin.distanceKm <= radiusKm).sort(nearestFirst);

    const pins = await read(queries.nearestPage, radiusKm);
    const page = within(pins);
    if (pins.length < PAGE) return page;

    // Where the page ends in a tie, as in a pile at one spot, the database's cut was arbitrary.
    const endKm = page[PAGE - 1]?.distanceKm;
    if (endKm - page[PAGE - 2]?.distanceKm > ROUNDING_KM) return page;
    return within(await read(queries.newestAtEachSpot, endKm ?? radiusKm));
  }

  return async function findNearby(search) {
    const kinds = KINDS.filter(
      ({ category, species }) =>
        allows(search.category, category) && allows(search.species, species),
    );
    const sample = density.cellsOf(kinds);
    const dates = dateRange(search);
    const dated = dates ? density.countDated(kinds, dates) : sample.length;
    for (let aim = (PAGE * (sample.length + 1)) / (dated + 1); ;) {
      const circle = planSearch(search, sample, aim, kinds.length);
      const plan =
        dated < circle.sampled
          ? { queries: byDate, radiusKm: search.radiusKm, ranges: [dates] }
          : { queries: byCell, ...circle };
      const posts = await searchWithin(search, kinds, plan);
      const truncated = posts.length > MAX_PINS;
      if (truncated || plan.radiusKm === search.radiusKm)
        return {
          posts: posts.slice(0, MAX_PINS).map(toMillimetres),
          truncated,
        };
      // Blocks thin the posts out in ways that the sample does not know.
      aim *= Math.min(16, (1.5 * PAGE) / posts.length);
    }
  };
}
