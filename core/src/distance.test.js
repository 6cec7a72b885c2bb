import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceKm, travel, wrapLongitude } from "./distance.js";

test("a degree of the equator is 111.195 km, across the date line too", () => {
  assert.equal(
    distanceKm({ lat: 0, lng: 0 }, { lat: 0, lng: 1 }).toFixed(3),
    "111.195",
  );
  assert.equal(
    distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }).toFixed(3),
    "111.195",
  );
});

test("travel ends as far away as it was asked to go", () => {
  const origin = { lat: -17, lng: 179.99 };
  const end = travel(origin, 30, 90);
  assert.equal(distanceKm(origin, end).toFixed(6), "30.000000");
  assert.ok(end.lng < -179);
});

test("longitudes wrap into range", () => {
  assert.deepEqual(
    [190, -190, 180, 0, 725].map(wrapLongitude),
    [-170, 170, 180, 0, 5],
  );
});
