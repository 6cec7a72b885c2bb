import { distanceKm } from "./distance.js";

/** Whether a filter lets `value` through. With nothing chosen, it lets all through. */
export const allows = (chosen, value) =>
  !chosen?.length || chosen.includes(value);
const descending = (a, b) => (a < b) - (a > b);

/** The order of every result: nearest, then newest, then by id so that it is total. */
export const nearestFirst = (a, b) =>
  a.distanceKm - b.distanceKm ||
  descending(a.createdAt, b.createdAt) ||
  descending(a.id, b.id);

/**
 * The posts that a search `{lat, lng, radiusKm, category, species}` keeps,
 * each with its distance, in order. An empty list of choices means all.
 */
export function selectNearby(posts, search) {
  return posts
    .filter(
      (post) =>
        allows(search.category, post.category) &&
        allows(search.species, post.species),
    )
    .map((post) => ({ ...post, distanceKm: distanceKm(search, post) }))
    .filter((post) => post.distanceKm <= search.radiusKm)
    .sort(nearestFirst);
}
