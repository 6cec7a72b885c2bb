import { REPORTS_TO_HIDE } from "@lost-pet-map/core";
import { WEB_APP_PATH } from "../plugins/web-app.js";

const MAIL_JOB = "mail-moderator";

const HIDDEN_POST_MAIL = {
  en: (link) => ({
    subject: "A hidden post is waiting for review",
    text: `A post was hidden after ${REPORTS_TO_HIDE} reports. It may be a real pet's alert, so please review it soon in the Moderation Queue.\n\n${link}`,
  }),
  pt: (link) => ({
    subject: "Uma publicação oculta aguarda revisão",
    text: `Uma publicação foi ocultada após ${REPORTS_TO_HIDE} denúncias. Pode ser o alerta de um pet de verdade, então revise-a logo na fila de moderação.\n\n${link}`,
  }),
};

const selectModerators = (db) =>
  db
    .selectFrom("users")
    .select(["id", "email", "language"])
    .where("role", "=", "moderator")
    .where("suspendedAt", "is", null);

/** One job for each moderator, so that a retry mails nobody twice. */
export async function queueModeratorMail(app, trx, post) {
  const moderators = await selectModerators(trx)
    .where("id", "!=", post.ownerId)
    .execute();
  for (const { id } of moderators) {
    await app.jobs.add(trx, MAIL_JOB, { userId: id, postId: post.id });
  }
}

export function defineModeratorMail(app) {
  app.jobs.define(MAIL_JOB, async ({ userId, postId }) => {
    const moderator = await selectModerators(app.db)
      .where("id", "=", userId)
      .executeTakeFirst();
    if (!moderator?.email) return;
    const write = HIDDEN_POST_MAIL[moderator.language ?? "en"];
    await app.sendMail({
      to: moderator.email,
      ...write(`${app.publicUrl()}${WEB_APP_PATH}/posts/${postId}`),
    });
  });
}

export async function warnWithoutModerator({ db, log }) {
  if (await selectModerators(db).limit(1).executeTakeFirst()) return;
  log.warn(
    "there is no moderator, so hidden posts stay hidden: run the admin command `moderator EMAIL`",
  );
}
