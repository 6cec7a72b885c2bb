import { feature } from "topojson-client";

/** Makes a ring's longitudes run on past 180° where the data jumps, and finds its box. */
function prepareRing(coordinates) {
  const box = {
    west: Infinity,
    east: -Infinity,
    south: Infinity,
    north: -Infinity,
  };
  let previous = coordinates[0][0];
  const points = coordinates.map(([lng, y]) => {
    const x = (previous = lng + 360 * Math.round((previous - lng) / 360));
    box.west = Math.min(box.west, x);
    box.east = Math.max(box.east, x);
    box.south = Math.min(box.south, y);
    box.north = Math.max(box.north, y);
    return { x, y };
  });
  // Antarctica's coast goes round the world, and closes through the pole.
  if (Math.abs(previous - points[0].x) > 180) {
    points.push({ x: previous, y: -90 }, { x: points[0].x, y: -90 });
    box.south = -90;
  }
  return { ...box, points };
}

/** The outlines of every country in a world-atlas topology. */
export const prepareRings = (topology) =>
  feature(topology, topology.objects.countries)
    .features.flatMap(({ geometry }) =>
      geometry.type === "Polygon"
        ? geometry.coordinates
        : geometry.coordinates.flat(),
    )
    .map(prepareRing);

function thinOut(points, shift, grain) {
  const kept = [];
  let last = { x: Infinity, y: Infinity };
  for (const point of points) {
    if (Math.abs(point.x - last.x) + Math.abs(point.y - last.y) < grain)
      continue;
    kept.push({ x: point.x + shift, y: point.y });
    last = point;
  }
  return kept;
}

/** The rings that touch a box, in each copy of the world, without details under `grain` degrees. */
export function ringsIn(rings, { west, east, south, north }, grain) {
  const found = [];
  for (const ring of rings) {
    const tiny = ring.east - ring.west + ring.north - ring.south < 2 * grain;
    if (tiny || ring.south > north || ring.north < south) continue;
    const first = 360 * Math.ceil((west - ring.east) / 360);
    for (let shift = first; ring.west + shift <= east; shift += 360)
      found.push(thinOut(ring.points, shift, grain));
  }
  return found.filter((points) => points.length > 2);
}
