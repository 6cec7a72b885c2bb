import { setImmediate as nextTurn } from "node:timers/promises";
import { DAY, isOnMap, QUOTAS } from "@lost-pet-map/core";
import { sql } from "kysely";
import { eitherHasBlocked } from "../accounts/index.js";
import { groupCommits } from "../database/group-commit.js";
import { lock } from "../database/index.js";
import { asIdSet, asTable } from "../database/sets.js";
import { userRoom } from "../realtime/index.js";
import { findNeighbours } from "./neighbours.js";

const ALERT_JOB = "nearby-alerts";
// One lock for all alerts. Locking their users instead would hold up those users' chats.
const ALERTS_LOCK = "nearby-alerts";
// Chat waits for each of these commits, so they are small.
const ALERTS_PER_COMMIT = 100;
// Bounds what piles up for someone who never comes back.
const PENDING_LIFETIME_MS = 30 * DAY;

/** Call it in the transaction that publishes the post. The alerts follow in the background. */
export const queueNearbyAlerts = (app, trx, post) =>
  app.jobs.add(trx, ALERT_JOB, { postId: post.id });

/** Stores an alert for each of these users who may still get one today. */
async function raise(trx, post, userIds, now) {
  const { max, windowMs } = QUOTAS.nearbyAlerts;
  await lock(trx, ALERTS_LOCK);
  await trx
    .deleteFrom("nearbyAlerts")
    .where("userId", "in", asIdSet(trx, userIds))
    .where("raisedAt", "<=", now - windowMs)
    .where((eb) =>
      eb.or([
        eb("pending", "=", 0),
        eb("raisedAt", "<=", now - PENDING_LIFETIME_MS),
      ]),
    )
    .execute();

  const alertsToday = trx
    .selectFrom("nearbyAlerts")
    .select(sql`count(*)`.as("count"))
    .whereRef("userId", "=", "users.id")
    .where("raisedAt", ">", now - windowMs);
  await trx
    .insertInto("nearbyAlerts")
    .columns(["userId", "postId", "raisedAt"])
    .expression(
      trx
        .selectFrom("users")
        .select((eb) => [
          "id",
          eb.val(post.id).as("postId"),
          eb.cast(eb.val(now), "bigint").as("raisedAt"),
        ])
        .where("id", "in", asIdSet(trx, userIds))
        .where("id", "<>", post.ownerId)
        .where("suspendedAt", "is", null)
        .where("deletedAt", "is", null)
        .where((eb) =>
          eb.not(eitherHasBlocked(post.ownerId, sql.ref("users.id"))),
        )
        .where(alertsToday, "<", max),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Marks these users' pending alerts as delivered, and gives the events for those that still matter. */
async function takePending(trx, userIds) {
  await lock(trx, ALERTS_LOCK);
  const taken = await trx
    .updateTable("nearbyAlerts")
    .set({ pending: 0 })
    .where("userId", "in", asIdSet(trx, userIds))
    .where("pending", "=", 1)
    .returning(["userId", "postId"])
    .execute();
  if (taken.length === 0) return [];

  const alerts = await trx
    .selectFrom(
      asTable(trx, taken, { userId: "text", postId: "text" }).as("alert"),
    )
    .innerJoin("posts", "posts.id", "alert.postId")
    .innerJoin("users", "users.id", "alert.userId")
    .select(["userId", "postId", "status", "visibility"])
    .where("notifyNearby", "=", 1)
    .where((eb) =>
      eb.not(eitherHasBlocked(sql.ref("ownerId"), sql.ref("userId"))),
    )
    .orderBy("posts.createdAt")
    .execute();
  return alerts
    .filter(isOnMap)
    .map(({ userId, postId }) => [
      [userId],
      "notification",
      { id: `nearby:${postId}`, kind: "nearby", postId },
    ]);
}

export function alertNeighbours(app) {
  const { db, io, jobs } = app;
  const isHere = (userId) => io.of("/").adapter.rooms.has(userRoom(userId));

  const submit = groupCommits(app, async (trx, userIds) => ({
    events: await takePending(trx, userIds.filter(isHere)),
  }));
  // After a failure the alerts are still pending, and come with the next connection.
  const deliverHere = (userIds) =>
    Promise.all(userIds.filter(isHere).map(submit)).catch((err) =>
      app.log.warn({ err }, "nearby alerts were not delivered"),
    );
  const deliver = app.onEveryServer("alerts-raised", deliverHere);
  io.on("connection", (socket) => deliverHere([socket.data.userId]));

  // Each job takes one page and queues the next. A page that is repeated alerts nobody twice.
  jobs.define(ALERT_JOB, async ({ postId, after }) => {
    const post = await db
      .selectFrom("posts")
      .select(["id", "ownerId", "lat", "lng", "status", "visibility"])
      .where("id", "=", postId)
      .executeTakeFirst();
    if (!post || !isOnMap(post)) return;

    const { userIds, next } = await findNeighbours(db, post, after);
    for (let at = 0; at < userIds.length; at += ALERTS_PER_COMMIT) {
      const some = userIds.slice(at, at + ALERTS_PER_COMMIT);
      await nextTurn();
      await db
        .transaction()
        .execute((trx) => raise(trx, post, some, app.clock()));
    }
    if (userIds.length > 0) await deliver(userIds);
    if (next) await jobs.add(db, ALERT_JOB, { postId, after: next });
  });
}
