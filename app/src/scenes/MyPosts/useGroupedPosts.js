import { STATUSES } from "@lost-pet-map/core";
import { useMemo } from "react";
import { useOutbox } from "~/outbox";
import { isOwn, usePosts, withPendingChanges } from "~/stores/posts";

const newestFirst = (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** The list's items: for each status that has posts, `{status, count}` and then each `{post}`. */
export default function useGroupedPosts() {
  const known = usePosts(({ posts }) => posts);
  const entries = useOutbox((outbox) => outbox.entries);
  return useMemo(() => {
    const posts = Object.values(known)
      .filter(isOwn)
      .map((post) => withPendingChanges(post, entries))
      .sort(newestFirst);
    return STATUSES.flatMap((status) => {
      const group = posts.filter((post) => post.status === status);
      if (group.length === 0) return [];
      return [
        { status, count: group.length },
        ...group.map((post) => ({ post })),
      ];
    });
  }, [known, entries]);
}
