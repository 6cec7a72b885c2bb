import { distanceKm, travel } from "@lost-pet-map/core";
import { kmPerPoint } from "~/containers/MapCanvas/camera";
import { cameraToPart, groupPosts } from "./groups";

const SIZE = { width: 360, height: 430 };
const sizesAt = (posts, zoom) =>
  groupPosts(posts, zoom).map((group) => group.posts.length);

test.each([9.5, 12, 12.9, 17.3])(
  "at zoom %s pins merge only where they would cover each other",
  (zoom) => {
    const first = { lat: 38.7, lng: -9.1 };
    const apart = (points) => [
      first,
      travel(first, points * kmPerPoint({ ...first, zoom }), 60),
    ];
    expect([sizesAt(apart(36), zoom), sizesAt(apart(44), zoom)]).toEqual([
      [2],
      [1, 1],
    ]);
  },
);

test("of 200 posts astride the date line, none is lost and no pin covers another", () => {
  const centre = { lat: -17, lng: 180, zoom: 11.4 };
  const posts = Array.from({ length: 200 }, (_, n) =>
    travel(centre, Math.sqrt(n) / 2, n * 137.5),
  );
  const groups = groupPosts(posts, centre.zoom);
  expect(new Set(groups.flatMap((group) => group.posts)).size).toBe(200);
  const gapsKm = groups.flatMap((a, at) =>
    groups.slice(at + 1).map((b) => distanceKm(a, b)),
  );
  expect(Math.min(...gapsKm) / kmPerPoint(centre)).toBeGreaterThan(39);
  expect(
    Math.max(...groups.map((group) => distanceKm(centre, group))),
  ).toBeLessThan(7.1);
});

test("a tap parts a group, unless it is a pile (supercluster#103)", () => {
  const spot = { lat: 0, lng: 0 };
  const pile = Array.from({ length: 30 }, () => ({ ...spot }));
  const posts = [...pile, travel(spot, 0.1, 0)];
  const { zoom } = cameraToPart(groupPosts(posts, 10)[0], 10, SIZE);
  expect(sizesAt(posts, zoom).sort()).toEqual([1, 30]);
  expect(cameraToPart(groupPosts(pile, 10)[0], 10, SIZE)).toBeNull();
});
