import { useEffect, useMemo } from "react";
import {
  postLane,
  usePosts,
  watchPost,
  withPendingChanges,
} from "~/stores/posts";
import useLane from "./useLane";

/**
 * `{post, failure}`: the post from the cache, kept current, with the changes that wait in the
 * outbox. `failure` is the code of a failed read: "not_found" once the post is gone or hidden.
 * With neither, it is loading. Without an `id` it does nothing.
 */
export default function usePost(id) {
  const known = usePosts(({ posts }) => posts[id]);
  const failure = usePosts(({ failures }) => failures[id]);
  const entries = useLane(postLane(id));
  useEffect(() => (id ? watchPost(id) : undefined), [id]);

  const post = useMemo(
    () => known && withPendingChanges(known, entries),
    [known, entries],
  );
  return { post, failure };
}
