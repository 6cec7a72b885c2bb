export const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Haversine great-circle distance between two `{lat, lng}` points. */
export function distanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Brings a longitude into [-180, 180], as after dragging a map round the world. */
export const wrapLongitude = (lng) =>
  Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;

/** The point `km` away from `origin` on a compass bearing in degrees. */
export function travel(origin, km, bearing) {
  const angle = km / EARTH_RADIUS_KM;
  const fromLat = toRadians(origin.lat);
  const heading = toRadians(bearing);
  const lat = Math.asin(
    Math.sin(fromLat) * Math.cos(angle) +
      Math.cos(fromLat) * Math.sin(angle) * Math.cos(heading),
  );
  const eastward = Math.atan2(
    Math.sin(heading) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * Math.sin(lat),
  );
  return {
    lat: toDegrees(lat),
    lng: wrapLongitude(origin.lng + toDegrees(eastward)),
  };
}
