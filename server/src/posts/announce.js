import { chatPartnerIds } from "../chat/index.js";
import { emitToWatchers } from "../nearby/index.js";
import { userRoom } from "../realtime/index.js";
import { postRoom } from "./watch.js";

/**
 * Sends `post:changed` once a change is committed. `before` is the post as it
 * was, if it may have moved. It never rejects, since the change itself stands.
 */
export async function announceChange(app, post, before = post) {
  try {
    const userIds = [post.ownerId, ...(await chatPartnerIds(app.db, post.id))];
    emitToWatchers(
      app,
      {
        points: [post, before],
        rooms: [...userIds.map(userRoom), postRoom(post.id)],
      },
      "post:changed",
      { id: post.id },
    );
  } catch (err) {
    app.log.warn({ err }, "a post's change was not announced");
  }
}
