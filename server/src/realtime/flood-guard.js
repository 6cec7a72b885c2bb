import { QUOTAS } from "@lost-pet-map/core";

/**
 * Counts each user's socket events in memory, before any costs a query. The function
 * it returns gives null within the limit, and otherwise `{retryAfterMs, flagrant}`.
 */
export function createFloodGuard(clock) {
  const { max, windowMs } = QUOTAS.socketEvents;
  const counts = new Map();
  let windowEnd = 0;

  return (userId) => {
    const now = clock();
    if (now >= windowEnd) {
      counts.clear();
      windowEnd = now + windowMs;
    }
    const count = (counts.get(userId) ?? 0) + 1;
    counts.set(userId, count);
    if (count <= max) return null;
    return { retryAfterMs: windowEnd - now, flagrant: count > 2 * max };
  };
}
