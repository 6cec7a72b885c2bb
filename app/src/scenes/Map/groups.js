import { distanceKm, wrapLongitude } from "@lost-pet-map/core";
import Supercluster from "supercluster";
import { frameCircle, WORLD_POINTS, ZOOM } from "~/containers/MapCanvas/camera";

/** Pins closer than this on screen would cover each other. */
const PIN_SPACING = 40;
const OPENED_MARGIN = { x: 48, y: 90 };

function mergeOnce(groups, zoom) {
  // Supercluster knows whole zooms only, so the radius carries the zoom.
  const index = new Supercluster({
    maxZoom: 0,
    extent: WORLD_POINTS,
    radius: PIN_SPACING / 2 ** zoom,
  });
  // Counted from one of the pins, longitudes have no date line between them.
  const origin = groups[0].lng;
  index.load(
    groups.map((group) => ({
      properties: group,
      geometry: { coordinates: [wrapLongitude(group.lng - origin), group.lat] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ properties, geometry }) => {
      if (!properties.cluster) return properties;
      const [lng, lat] = geometry.coordinates;
      // Without a limit it would give ten.
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return {
        lat,
        lng: wrapLongitude(lng + origin),
        posts: leaves.flatMap((leaf) => leaf.properties.posts),
      };
    });
}

/** `[{lat, lng, posts}]`, of which no two cover each other at `zoom`. */
export function groupPosts(posts, zoom) {
  let groups = posts.map((post) => ({
    lat: post.lat,
    lng: post.lng,
    posts: [post],
  }));
  // A merged pin stands between its members, where it may cover another.
  for (let before = Infinity; groups.length > 1 && groups.length < before;) {
    before = groups.length;
    groups = mergeOnce(groups, zoom);
  }
  return groups;
}

/** The camera that parts a group, or null if no zoom can. */
export function cameraToPart(group, zoom, size) {
  if (zoom >= ZOOM.max || groupPosts(group.posts, ZOOM.max).length === 1)
    return null;
  const radiusKm = Math.max(
    ...group.posts.map((post) => distanceKm(group, post)),
  );
  const framed = frameCircle({ ...group, radiusKm }, size, OPENED_MARGIN);
  // Two pins need not fly to opposite edges of the screen.
  let partsAt = zoom + 1;
  while (
    partsAt < framed.zoom &&
    groupPosts(group.posts, partsAt - 1).length < group.posts.length
  )
    partsAt += 1;
  return {
    ...framed,
    zoom: Math.max(zoom + 1, Math.min(partsAt, framed.zoom)),
  };
}
