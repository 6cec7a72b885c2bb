import { isoTime, STATUS_FLOW } from "@lost-pet-map/core";

/** The outbox lane of a post's edits, status changes and deletion. */
export const postLane = (id) => `post:${id}`;

const EFFECTS = {
  "post-status"(post, { payload: { from, status }, createdAt }) {
    // Either it has arrived and only its answer is missing, or it will be refused.
    if (post.status !== from || !STATUS_FLOW[post.category][status]) return {};
    const step = { status, at: isoTime(createdAt), isWaiting: true };
    return { status, history: [...post.history, step] };
  },
  "post-edit"(post, { payload: { changes, photos } }) {
    const { category = post.category } = changes;
    if (!STATUS_FLOW[category][post.status]) return {};
    // Apart from `photoUrls`, since some are still files on the device.
    return { ...changes, ...(photos && { waitingPhotos: photos }) };
  },
  "post-delete": () => ({ isBeingDeleted: true }),
};

/**
 * A post as it will be once the outbox `entries` have arrived. `isWaiting` marks
 * it, and each step of its history, that the server has yet to confirm.
 */
export const withPendingChanges = (post, entries) =>
  entries
    .filter(({ lane, refusal }) => lane === postLane(post.id) && !refusal)
    .reduce(
      (earlier, entry) => ({
        ...earlier,
        ...EFFECTS[entry.kind]?.(earlier, entry),
        isWaiting: true,
      }),
      post,
    );
