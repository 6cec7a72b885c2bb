import { isoTime, moveProblem } from "@lost-pet-map/core";
import { Refusal } from "../plugins/errors.js";
import { presentPost } from "./present.js";
import { savePost } from "./queries.js";

/** Moves a locked post to another status. A repeated `clientId` gives the same object back. */
export function changeStatus(app, trx, post, { status, from, clientId }) {
  const earlierChanges = post.history.slice(1);
  if (clientId && earlierChanges.some((step) => step.clientId === clientId))
    return post;

  const now = app.clock();
  const problem = moveProblem(post, { status, from }, now);
  if (problem) {
    throw new Refusal(problem, {
      post: presentPost(post, { id: post.ownerId }, now),
    });
  }
  return savePost(trx, post, {
    status,
    history: [...post.history, { status, at: isoTime(now), clientId }],
    updatedAt: now,
  });
}
