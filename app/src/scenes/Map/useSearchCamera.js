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

/** A camera that frames each new centre and distance. `away`: the user has moved it off the centre. */
export default function useSearchCamera(radiusKm) {
  const centre = useSearch((search) => search.centre);
  const framing = useSearch((search) => search.framing);
  const camera = useCamera(
    centre ? { lat: centre.lat, lng: centre.lng, zoom: 10 } : WHOLE_WORLD,
  );
  const { view, size, dragged } = camera;
  const framedHeight = useRef(0);

  const frame = useEffectEvent((instant) => {
    if (!centre || !size) return;
    framedHeight.current = size.height;
    camera.moveTo({
      ...frameCircle({ ...centre, radiusKm }, size, MARGIN),
      instant,
    });
  });
  useEffect(() => frame(useSearch.getState().sliding), [framing, radiusKm]);
  // The filters' arrival changes what fits. A card or the offline bar must not throw the view away.
  useEffect(() => {
    if (Math.abs(size?.height - framedHeight.current) > RESIZE_POINTS)
      frame(true);
  }, [size]);

  const away =
    dragged &&
    (!centre || distanceKm(centre, view) > AWAY_POINTS * kmPerPoint(view));
  return { camera, away };
}
