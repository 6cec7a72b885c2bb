import { isOnMap, MAX_PINS, selectNearby } from "@lost-pet-map/core";
import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useConnection } from "~/network/connection";
import { useOutbox } from "~/outbox";
import { useBlockedIds } from "~/stores/blocks";
import { useConversations } from "~/stores/conversations";
import { loadNearby, reachKm, settles, useNearby } from "~/stores/nearby";
import { isOwn, postLane, usePosts, withPendingChanges } from "~/stores/posts";
import { radiusOf, useSearch } from "~/stores/search";
import { useUser } from "~/stores/session";

const changesToPosts = ({ entries }) =>
  entries.filter(({ lane }) => lane.startsWith(postLane("")));

/** The server's pins, with what this phone knows better: the user's own posts, and their blocks. */
function usePins(answer) {
  const known = usePosts(({ posts }) => posts);
  const changes = useOutbox(useShallow(changesToPosts));
  const blockedIds = useBlockedIds();
  // A pin does not say whose it is. Until the server has the block, posts and chats tell.
  const blockedInChats = useConversations(
    useShallow(({ byId }) =>
      Object.values(byId)
        .filter(({ other }) => blockedIds.has(other.id))
        .map(({ postId }) => postId),
    ),
  );

  return useMemo(() => {
    const pins = new Map(answer?.posts.map((pin) => [pin.id, pin]));
    blockedInChats.forEach((id) => pins.delete(id));
    for (const post of Object.values(known)) {
      if (blockedIds.has(post.ownerId)) pins.delete(post.id);
      if (!isOwn(post)) continue;
      const own = withPendingChanges(post, changes);
      if (isOnMap(own) && !own.isBeingDeleted) pins.set(own.id, own);
      else pins.delete(own.id);
    }
    return [...pins.values()];
  }, [answer, known, changes, blockedIds, blockedInChats]);
}

/**
 * What Map and List show. `search` is null until there is a centre. `state` is "ready",
 * "loading", "offline" or "failed"; whichever it is, `posts` holds all that is known.
 */
export default function useResults() {
  const filters = useSearch();
  const { centre, category, species, sliding } = filters;
  const radiusKm = useUser(({ user }) => radiusOf(filters, user));
  const { answer, fresh, failed } = useNearby();
  const online = useConnection((connection) => connection.online);
  const pins = usePins(answer);

  const { lat, lng } = centre ?? {};
  const search = useMemo(
    () =>
      lat === undefined ? null : { lat, lng, radiusKm, category, species },
    [lat, lng, radiusKm, category, species],
  );
  useEffect(() => {
    if (search && !sliding) loadNearby(search);
  }, [search, sliding]);

  const posts = useMemo(
    () => (search ? selectNearby(pins, search).slice(0, MAX_PINS) : []),
    [pins, search],
  );
  const complete = Boolean(search) && settles(answer, search);
  const capped = complete && reachKm(answer) <= radiusKm;
  const trouble = online ? failed && "failed" : "offline";
  return {
    search,
    radiusKm,
    posts,
    complete,
    capped,
    shownKm: capped ? reachKm(answer) : radiusKm,
    savedAt: answer?.at,
    state: trouble || (complete && fresh ? "ready" : "loading"),
  };
}
