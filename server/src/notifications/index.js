import { isoTime } from "@lost-pet-map/core";
import { alertNeighbours } from "./nearby-alerts.js";
import { mailAboutUnread } from "./unread-mail.js";

export { queueNearbyAlerts } from "./nearby-alerts.js";

export function notifications(app) {
  mailAboutUnread(app);
  alertNeighbours(app);
}

export async function exportAlerts(db, userId) {
  const alerts = await db
    .selectFrom("nearbyAlerts")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("raisedAt")
    .execute();
  return alerts.map(({ postId, raisedAt, pending }) => ({
    postId,
    raisedAt: isoTime(raisedAt),
    delivered: !pending,
  }));
}
