import { SECOND } from "@lost-pet-map/core";
import { useFocusEffect } from "@react-navigation/native";
import debounce from "lodash.debounce";
import { useCallback, useState } from "react";
import { coalesce } from "~/lib/coalesce";
import { onSocketEvent, resync } from "~/network/socket";
import { findMatches } from "~/stores/posts";

/** `{matches, failed}`, kept current while the screen is in front. A failure keeps the last ones. */
export default function useMatches({ category, species, eventDate, lat, lng }) {
  const [result, setResult] = useState({});
  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      const search = coalesce(() =>
        findMatches({ category, species, eventDate, lat, lng }).then(
          (matches) => isCurrent && setResult({ matches }),
          () => isCurrent && setResult((last) => ({ ...last, failed: true })),
        ),
      );
      const searchSoon = debounce(() => search(), SECOND / 2, {
        maxWait: SECOND,
      });
      const stops = [
        resync.on(searchSoon),
        onSocketEvent("post:changed", searchSoon),
        searchSoon.cancel,
      ];
      search();
      return () => {
        isCurrent = false;
        stops.forEach((stop) => stop());
      };
    }, [category, species, eventDate, lat, lng]),
  );
  return result;
}
