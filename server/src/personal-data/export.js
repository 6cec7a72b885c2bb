import { isoTime } from "@lost-pet-map/core";
import { presentUser } from "../accounts/index.js";
import { exportChats } from "../chat/index.js";
import { photoUrl } from "../media/index.js";
import { reportsBy } from "../moderation/index.js";
import { exportAlerts } from "../notifications/index.js";
import { postsOf } from "../posts/index.js";

async function gather(app, user) {
  const { db } = app;
  const rowsOf = (table, owner) =>
    db
      .selectFrom(table)
      .selectAll()
      .where(owner, "=", user.id)
      .orderBy("createdAt")
      .execute();
  const photos = await rowsOf("photos", "uploaderId");
  const sessions = await rowsOf("sessions", "userId");

  return {
    exportedAt: isoTime(app.clock()),
    user: { ...(await presentUser(db, user)), googleAccountId: user.googleSub },
    posts: await postsOf(app, user),
    reports: await reportsBy(db, user.id),
    conversations: await exportChats(db, user.id),
    nearbyAlerts: await exportAlerts(db, user.id),
    photos: photos.map(({ id, usedAs, createdAt }) => ({
      url: photoUrl(id),
      usedAs,
      createdAt: isoTime(createdAt),
    })),
    signIns: sessions.map(({ createdAt, expiresAt }) => ({
      createdAt: isoTime(createdAt),
      expiresAt: isoTime(expiresAt),
    })),
  };
}

export function exportRoute(app) {
  app.get(
    "/users/me/export",
    { schema: { summary: "Everything that is stored about the user" } },
    ({ user }) => gather(app, user),
  );
}
