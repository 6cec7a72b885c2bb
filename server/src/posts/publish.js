import { isoTime } from "@lost-pet-map/core";
import { lockAccount } from "../accounts/index.js";
import { newId } from "../database/index.js";
import { claimPhotos } from "../media/index.js";
import { queueNearbyAlerts } from "../notifications/index.js";
import { spendQuota } from "../plugins/quotas.js";
import { derivedColumns } from "./content.js";
import { findPost, toRow } from "./queries.js";

const findReceipt = (trx, userId, clientId) =>
  trx
    .selectFrom("postReceipts")
    .select("postId")
    .where("userId", "=", userId)
    .where("clientId", "=", clientId)
    .executeTakeFirst();

/** Gives `{post, isNew}`. A repeated `clientId` gives the post that it first published. */
export async function publish(app, trx, userId, { clientId, ...content }) {
  await lockAccount(trx, userId);
  const receipt = clientId && (await findReceipt(trx, userId, clientId));
  if (receipt)
    return { post: await findPost(trx, receipt.postId), isNew: false };

  const id = newId();
  const now = app.clock();
  const row = toRow({
    id,
    ownerId: userId,
    breed: "",
    color: "",
    traits: [],
    ...content,
    ...derivedColumns(content, now),
    history: [{ status: "open", at: isoTime(now), clientId }],
    createdAt: now,
    updatedAt: now,
  });
  await spendQuota(trx, "posts", userId, now);
  await claimPhotos(trx, {
    userId,
    urls: content.photoUrls,
    usedAs: "post",
    usedIn: id,
    field: "photoUrls",
  });
  await trx.insertInto("posts").values(row).execute();
  if (clientId) {
    await trx
      .insertInto("postReceipts")
      .values({ userId, clientId, postId: id })
      .execute();
  }
  const post = await findPost(trx, id);
  await queueNearbyAlerts(app, trx, post);
  return { post, isNew: true };
}
