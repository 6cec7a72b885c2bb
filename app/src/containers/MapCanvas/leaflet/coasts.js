import { feature } from "topojson-client";

const NO_BOX = {
  west: Infinity,
  east: -Infinity,
  south: Infinity,
  north: -Infinity,
};

function stretch(box, x, y) {
  box.west = Math.min(box.west, x);
  box.east = Math.max(box.east, x);
  box.south = Math.min(box.south, y);
  box.north = Math.max(box.north, y);
}

/** A ring's box, read from the packed steps of its arcs. */
function measure({ arcs, transform: { scale, translate } }, ring) {
  const box = { ...NO_BOX };
  for (const index of ring) {
    let [x, y] = translate;
    for (const step of arcs[index < 0 ? ~index : index])
      stretch(box, (x += step[0] * scale[0]), (y += step[1] * scale[1]));
  }
  return box;
}

/** A ring's points, with longitudes that run on past 180° where the data jumps. */
function unpack(topology, ring) {
  const [coordinates] = feature(topology, { type: "Polygon", arcs: [ring] })
    .geometry.coordinates;
  let [[previous]] = coordinates;
  const points = coordinates.map(([lng, y]) => ({
    x: (previous = lng + 360 * Math.round((previous - lng) / 360)),
    y,
  }));
  // Antarctica's coast goes round the world, and closes through the pole.
  if (Math.abs(previous - points[0].x) > 180)
    points.push({ x: previous, y: -90 }, { x: points[0].x, y: -90 });
  return points;
}

/** The outlines of every country in a world-atlas topology. Each is unpacked when first seen. */
export const prepareRings = (topology) =>
  topology.objects.countries.geometries
    .flatMap(({ type, arcs }) => (type === "Polygon" ? arcs : arcs.flat()))
    .map((ring) => {
      let points;
      const getPoints = () => (points ??= unpack(topology, ring));
      let box = measure(topology, ring);
      // It crosses the date line, so only its unpacked points tell where it lies.
      if (box.east - box.west > 180) {
        box = { ...NO_BOX };
        getPoints().forEach(({ x, y }) => stretch(box, x, y));
      }
      return { ...box, getPoints };
    });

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
      found.push(thinOut(ring.getPoints(), shift, grain));
  }
  return found.filter((points) => points.length > 2);
}
