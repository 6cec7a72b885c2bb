import { clampRadiusKm, RADIUS_KM } from "@lost-pet-map/core";

// Most pets are found close to home, so the distances up to this one get half of the track.
const NEAR_KM = 10;
const FAR_STEP_KM = 5;
const NEAR_SPAN = NEAR_KM - RADIUS_KM.min;
const FAR_SPAN = RADIUS_KM.max - NEAR_KM;

/** Where a distance lies on the track, from 0 to 1. */
export const toShare = (km) =>
  km <= NEAR_KM
    ? (km - RADIUS_KM.min) / NEAR_SPAN / 2
    : 0.5 + (km - NEAR_KM) / FAR_SPAN / 2;

export const toKm = (share) =>
  share <= 0.5
    ? Math.round(RADIUS_KM.min + share * 2 * NEAR_SPAN)
    : NEAR_KM +
      Math.round(((share - 0.5) * 2 * FAR_SPAN) / FAR_STEP_KM) * FAR_STEP_KM;

/** The next stop above (`direction` 1) or below (-1) a distance. */
export function nextStop(km, direction) {
  const step = km + direction <= NEAR_KM ? 1 : FAR_STEP_KM;
  const round = direction > 0 ? Math.floor : Math.ceil;
  return clampRadiusKm((round(km / step) + direction) * step);
}
