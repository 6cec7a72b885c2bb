import assert from "node:assert/strict";
import { test } from "node:test";
import { travel } from "@lost-pet-map/core";
import { SAO_PAULO } from "../testing/sao-paulo.js";
import { cellOf } from "./cells.js";
import { POSTS_PER_SAMPLE } from "./density.js";
import { planSearch } from "./plan.js";

/** The sample of a city that holds `posts`, evenly spread over 15 km around its centre. */
function sampleOfCity(posts) {
  const length = posts / POSTS_PER_SAMPLE;
  return Float64Array.from({ length }, (_, n) =>
    cellOf(travel(SAO_PAULO, 15 * Math.sqrt(n / length), n * 137.508)),
  ).sort();
}

test("a search reads a few pages of posts, however many its circle holds", () => {
  for (const posts of [8000, 800_000]) {
    const sample = sampleOfCity(posts);
    for (const kmFromCentre of [0, 14, 20, 60]) {
      const area = { ...travel(SAO_PAULO, kmFromCentre, 40), radiusKm: 100 };
      const { ranges } = planSearch(area, sample, 201, 9);
      const read =
        POSTS_PER_SAMPLE *
        sample.filter((cell) =>
          ranges.some(({ low, high }) => cell >= low && cell <= high),
        ).length;
      assert.ok(
        read > 200 && read < 2500,
        `${read} of ${posts} from ${kmFromCentre} km`,
      );
    }
  }
});

test("a small circle at a pole needs only a few ranges", () => {
  for (const lat of [90, -89.99]) {
    const { ranges } = planSearch({ lat, lng: 10, radiusKm: 1 }, [], 201, 9);
    assert.ok(ranges.length > 0 && ranges.length <= 32, `${ranges.length}`);
  }
});
