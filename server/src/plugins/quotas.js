import { QUOTAS } from "@lost-pet-map/core";
import { lock } from "../database/index.js";
import { Refusal } from "./errors.js";

/**
 * Counts one use of a quota in `QUOTAS`, or refuses and says how long to wait.
 * Call it in the transaction that does the work, so that a failure costs nothing.
 */
export async function spendQuota(trx, quota, subject, now) {
  const { max, windowMs } = QUOTAS[quota];
  await lock(trx, `quota:${quota}:${subject}`);
  const { used, firstExpiry } = await trx
    .selectFrom("quotaUses")
    .select(({ fn }) => [
      fn.countAll().as("used"),
      fn.min("expiresAt").as("firstExpiry"),
    ])
    .where("subject", "=", subject)
    .where("quota", "=", quota)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  if (used >= max) {
    throw new Refusal("rate_limited", {
      quota,
      retryAfterMs: firstExpiry - now,
    });
  }
  await trx
    .insertInto("quotaUses")
    .values({ subject, quota, expiresAt: now + windowMs })
    .execute();
}

/** Gives back what was spent at `spentAt`, for work that then failed outside its transaction. */
export const refundQuota = (trx, quota, subject, spentAt) =>
  trx
    .deleteFrom("quotaUses")
    .where("subject", "=", subject)
    .where("quota", "=", quota)
    .where("expiresAt", "=", spentAt + QUOTAS[quota].windowMs)
    .execute();

export const forgetExpiredQuotaUses = (db, now) =>
  db.deleteFrom("quotaUses").where("expiresAt", "<=", now).execute();
