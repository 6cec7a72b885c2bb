import { accountLockKey } from "../accounts/index.js";
import { lock } from "../database/index.js";
import { addJob } from "../jobs/index.js";
import {
  announceChange,
  lockPosts,
  readPosts,
  selectPosts,
} from "../posts/index.js";
import { userRoom } from "../realtime/index.js";

const NOTICE_JOB = "announce-suspension";

/**
 * Ends an account's sign-ins and removes its posts. An admin command has no
 * sockets of its own, so it leaves those to a job that a server runs.
 */
export const suspendAccount = (db, userId, now) =>
  db.transaction().execute(async (trx) => {
    await lock(trx, accountLockKey(userId));
    await trx
      .updateTable("users")
      .set({ suspendedAt: now })
      .where("id", "=", userId)
      .execute();
    await trx.deleteFrom("sessions").where("userId", "=", userId).execute();
    await lockPosts(
      trx,
      trx.selectFrom("posts").select("id").where("ownerId", "=", userId),
    );
    await trx
      .updateTable("posts")
      .set({ visibility: "removed", updatedAt: now })
      .where("ownerId", "=", userId)
      .execute();
    // Due at once, whatever the server's own clock says.
    await addJob(trx, NOTICE_JOB, { userId }, { runAt: 0 });
  });

export function defineSuspensionNotice(app) {
  app.jobs.define(NOTICE_JOB, async ({ userId }) => {
    app.io.in(userRoom(userId)).disconnectSockets();
    const posts = await readPosts(
      selectPosts(app.db).where("ownerId", "=", userId),
    );
    for (const post of posts) await announceChange(app, post);
  });
}
