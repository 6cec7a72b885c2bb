import { MINUTE } from "@lost-pet-map/core";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { coalesce } from "~/lib/coalesce";
import { resync } from "~/network/socket";
import { useNearby } from "~/stores/nearby";
import { canHaveMatches, findMatches, isOwn } from "~/stores/posts";

/**
 * `{matches, failed}`, kept current while the screen is in front; a failure keeps the last
 * ones. Null unless the post is the user's own and can have matches.
 */
export default function useMatches(post) {
  const isWanted = Boolean(post && isOwn(post) && canHaveMatches(post));
  const { category, species, eventDate, lat, lng } = post ?? {};
  const [result, setResult] = useState({});
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return;
      let isCurrent = true;
      const searchOnce = coalesce(() =>
        findMatches({ category, species, eventDate, lat, lng }).then(
          (matches) => isCurrent && setResult({ matches }),
          () => isCurrent && setResult((last) => ({ ...last, failed: true })),
        ),
      );
      const search = () => searchOnce();
      // The map hears of new posts at once, but it may be watching somewhere else.
      const timer = setInterval(search, MINUTE);
      const stops = [
        resync.on(search),
        useNearby.subscribe(
          (now, before) => now.answer !== before.answer && search(),
        ),
      ];
      search();
      return () => {
        isCurrent = false;
        clearInterval(timer);
        stops.forEach((stop) => stop());
      };
    }, [isWanted, category, species, eventDate, lat, lng]),
  );
  return isWanted ? result : null;
}
