import { allowedMoves, moveProblem, reopenDeadline } from "@lost-pet-map/core";

/**
 * What the owner can do with a post's status: `moves`, likeliest first. A resolved
 * post also has `reopenBy`, or else `problem`, the code of why nothing is left.
 */
export function statusChoices(post, now) {
  // The server's word that the time is up stands against a phone whose clock is behind.
  const isTimeUp = post.reopenUntil === null && !post.history.at(-1).isWaiting;
  const time = isTimeUp ? Infinity : now;
  const moves = allowedMoves(post, time);
  return moves.length > 0
    ? { moves, reopenBy: reopenDeadline(post) }
    : { moves, problem: moveProblem(post, { status: "open" }, time) };
}
