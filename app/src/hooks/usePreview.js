import { useMemo } from "react";
import { useNearby } from "~/stores/nearby";

/** What the map already knows of a post, to show until the whole of it arrives. */
export default function usePreview(postId) {
  const row = useNearby(({ answer }) =>
    answer?.posts.find(({ id }) => id === postId),
  );
  return useMemo(
    () => row && { ...row, photoUrls: [row.thumbnailUrl.split("?")[0]] },
    [row],
  );
}
