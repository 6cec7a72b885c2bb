import { CATEGORIES, statusWord } from "@lost-pet-map/core";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { pinSprite, ringSprite } from "~/containers/MapCanvas/sprites";
import { formatDistance } from "~/i18n/format";
import { useDevice, useSearch } from "~/stores/search";
import { groupPosts } from "./groups";

const pinMarker = (post, chosen, t) => ({
  id: post.id,
  lat: post.lat,
  lng: post.lng,
  sprite: pinSprite(post, chosen),
  testID: `pin-${post.id}`,
  label: [
    t(
      post.status === "open"
        ? `category.${post.category}`
        : `status.${statusWord(post)}`,
    ),
    t(`species.${post.species}`),
    post.breed,
    formatDistance(post.distanceKm),
  ]
    .filter(Boolean)
    .join(", "),
});

function mergedMarker({ lat, lng, posts }, t) {
  const countOf = (category) =>
    posts.filter((post) => post.category === category).length;
  const mix = CATEGORIES.filter(countOf);
  return {
    id: posts[0].id,
    lat,
    lng,
    sprite: ringSprite(mix),
    count: posts.length,
    testID: "merged-pin",
    label: t("map.merged", {
      count: posts.length,
      mix: mix
        .map((category) => `${t(`category.${category}`)} ${countOf(category)}`)
        .join(", "),
    }),
  };
}

/** The map's markers, bottom first: the centre and the device, the pets from north to south, the chosen one. */
export default function useMarkers({ posts, zoom, chosenId, onPress }) {
  const { t } = useTranslation();
  const centre = useSearch((search) => search.centre);
  const position = useDevice((device) => device.position);
  const groups = useMemo(
    () => groupPosts(posts, zoom).sort((a, b) => b.lat - a.lat),
    [posts, zoom],
  );

  return useMemo(() => {
    const isChosen = (group) =>
      group.posts.length === 1 && group.posts[0].id === chosenId;
    const pets = [
      ...groups.filter((group) => !isChosen(group)),
      ...groups.filter(isChosen),
    ].map((group) => ({
      ...(group.posts.length > 1
        ? mergedMarker(group, t)
        : pinMarker(group.posts[0], isChosen(group), t)),
      onPress: () => onPress(group),
    }));
    return [
      centre && {
        id: "centre",
        lat: centre.lat,
        lng: centre.lng,
        sprite: "centre",
      },
      position && {
        id: "device",
        ...position,
        sprite: "device",
        testID: "device-position",
        label: t("map.you"),
      },
      ...pets,
    ].filter(Boolean);
  }, [groups, chosenId, onPress, centre, position, t]);
}
