import { distanceKm, EARTH_RADIUS_KM, toRadians } from "@lost-pet-map/core";
import geohash from "ngeohash";

// An integer geohash. Each prefix of it is a cell, and a cell is one range of numbers.
const CELL_BITS = 40;

export const cellOf = ({ lat, lng }) => geohash.encode_int(lat, lng, CELL_BITS);
export const geohashOf = ({ lat, lng }) => geohash.encode(lat, lng, 5);

// PostgreSQL refuses to square a difference so small that the result rounds to zero.
const flush = (value) => (Math.abs(value) < 1e-100 ? 0 : value);

export function unitVector({ lat, lng }) {
  const fromAxis = Math.cos(toRadians(lat));
  return {
    x: fromAxis * Math.cos(toRadians(lng)),
    y: flush(fromAxis * Math.sin(toRadians(lng))),
    z: flush(Math.sin(toRadians(lat))),
  };
}

/** What a post stores beside `lat` and `lng`, so that the map can find it. */
export const locationColumns = (point) => ({
  cell: cellOf(point),
  ...unitVector(point),
});

/** A cell holds `size` geohashes from `first` on. It is twice as many degrees wide as `height`. */
export const WORLD = {
  first: 0,
  size: 2 ** CELL_BITS,
  lat: 0,
  lng: 0,
  height: 180,
};

/**
 * A cell's four parts in geohash order, each with bounds on its distance from `centre`.
 * Measured on the sphere, the date line and the poles are no special case.
 */
export function quartersOf(cell, centre) {
  const size = cell.size / 4;
  const height = cell.height / 2;
  return [0, 1, 2, 3].map((part) => {
    const lat = cell.lat + (part & 1 ? height : -height) / 2;
    const lng = cell.lng + (part & 2 ? height : -height);
    const widest = Math.cos(toRadians(Math.abs(lat) - height / 2));
    const reachKm =
      EARTH_RADIUS_KM * toRadians(height) * Math.sqrt(0.25 + widest ** 2);
    const middleKm = distanceKm(centre, { lat, lng });
    return {
      first: cell.first + part * size,
      size,
      lat,
      lng,
      height,
      nearKm: middleKm - reachKm,
      farKm: middleKm + reachKm,
    };
  });
}

/** The cells of one `size` that the circle `{lat, lng, radiusKm}` may touch. */
export function cellsAround(area, size, within = WORLD) {
  if (within.size <= size) return [within];
  return quartersOf(within, area)
    .filter((cell) => cell.nearKm <= area.radiusKm)
    .flatMap((cell) => cellsAround(area, size, cell));
}
