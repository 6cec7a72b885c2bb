import { distanceKm } from "@lost-pet-map/core";
import { useEffect, useEffectEvent, useRef } from "react";
import { useCamera } from "~/containers/MapCanvas";
import {
  frameCircle,
  kmPerPoint,
  WHOLE_WORLD,
} from "~/containers/MapCanvas/camera";
import { useSearch } from "~/stores/search";

// Room for a pin that stands on the circle's edge, clear of the chips.
const MARGIN = { x: 20, y: 90 };
const AWAY_POINTS = 24;
const RESIZE_POINTS = 80;
const CLOSEST_KM = 0.25;

/**
 * A camera that frames each new centre and distance, or the nearest pets where the cap cuts.
 * `away`: the user has moved it off the centre.
 */
export default function useSearchCamera(results, hasCard) {
  const { search, radiusKm, shownKm, complete } = results;
  const sliding = useSearch((filters) => filters.sliding);
  const centre = useSearch((filters) => filters.centre);
  const framing = useSearch((filters) => filters.framing);
  const camera = useCamera(
    centre ? { lat: centre.lat, lng: centre.lng, zoom: 10 } : WHOLE_WORLD,
  );
  const { view, size, dragged } = camera;
  const framed = useRef({ height: 0 });
  // Seen from the whole circle's height, the nearest pets of a crowded town are one merged pin.
  const wantedKm =
    sliding || shownKm > radiusKm / 2
      ? radiusKm
      : Math.max(shownKm, CLOSEST_KM);

  const frame = useEffectEvent((instant) => {
    if (!centre || !size) return;
    framed.current = { height: size.height, km: wantedKm };
    camera.moveTo({
      ...frameCircle({ ...centre, radiusKm: wantedKm }, size, MARGIN),
      instant,
    });
  });
  useEffect(() => frame(useSearch.getState().sliding), [framing, radiusKm]);
  // Once for each search, so that a post that comes or goes later leaves the view alone.
  const frameAnswer = useEffectEvent(() => {
    if (!dragged && framed.current.km !== wantedKm) frame(false);
  });
  useEffect(() => {
    if (complete && !sliding) frameAnswer();
  }, [search, complete, sliding]);
  // The filters' arrival changes what fits. A card or the offline bar must not throw the view away.
  const frameResized = useEffectEvent(() => {
    if (
      Math.abs(size?.height - framed.current.height) > RESIZE_POINTS &&
      !hasCard
    )
      frame(true);
  });
  useEffect(() => frameResized(), [size]);

  const away =
    dragged &&
    (!centre || distanceKm(centre, view) > AWAY_POINTS * kmPerPoint(view));
  return { camera, away };
}
