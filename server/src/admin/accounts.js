import { suspendAccount } from "../moderation/index.js";

async function findAccount(db, typed) {
  const id = typed.trim();
  const user = await db
    .selectFrom("users")
    .select(["id", "email", "suspendedAt"])
    .where((eb) => eb.or({ id, email: id.toLowerCase() }))
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  if (!user)
    throw new Error(
      `There is no account for ${id}. It must sign in once first.`,
    );
  return { ...user, label: user.email ?? user.id };
}

export async function makeModerator({ db }, emailOrId) {
  const { id, label, suspendedAt } = await findAccount(db, emailOrId);
  if (suspendedAt !== null) throw new Error(`${label} is suspended.`);
  await db
    .updateTable("users")
    .set({ role: "moderator" })
    .where("id", "=", id)
    .execute();
  return `${label} is now a moderator.`;
}

export async function suspend({ db }, emailOrId) {
  const { id, label } = await findAccount(db, emailOrId);
  await suspendAccount(db, id, Date.now());
  return `${label} is suspended, and its posts are removed.`;
}
