import { isoTime, RADIUS_KM } from "@lost-pet-map/core";
import { lock, newId } from "../database/index.js";
import { Refusal } from "../plugins/errors.js";

export const accountLockKey = (userId) => `account:${userId}`;

/**
 * Gives the user's row, and holds off their other writes, their deletion and
 * their suspension until `trx` ends. Take it before any lock on a post.
 */
export async function lockAccount(trx, userId) {
  await lock(trx, accountLockKey(userId));
  const user = await trx
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .where("suspendedAt", "is", null)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  if (!user) throw new Refusal("unauthorized");
  return user;
}

export async function blockedIdsOf(db, userId) {
  const blocks = await db
    .selectFrom("blocks")
    .select("blockedId")
    .where("blockerId", "=", userId)
    .execute();
  return blocks.map((block) => block.blockedId);
}

/** The account as its own user sees it. */
export const presentUser = async (db, user) => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  avatarUrl: user.avatarUrl,
  role: user.role,
  language: user.language,
  homeLat: user.homeLat,
  homeLng: user.homeLng,
  defaultRadiusKm: user.defaultRadiusKm,
  notifyMessages: Boolean(user.notifyMessages),
  notifyNearby: Boolean(user.notifyNearby),
  pushToken: user.pushToken,
  blockedUserIds: await blockedIdsOf(db, user.id),
  createdAt: isoTime(user.createdAt),
  deletedAt: isoTime(user.deletedAt),
});

/** The user whose unique `column` has `values[column]`, created from `values` if new. */
export async function findOrCreateUser(db, column, values, now) {
  await db
    .insertInto("users")
    .values({
      id: newId(),
      defaultRadiusKm: RADIUS_KM.initial,
      createdAt: now,
      ...values,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db
    .selectFrom("users")
    .selectAll()
    .where(column, "=", values[column])
    .executeTakeFirstOrThrow();
}
