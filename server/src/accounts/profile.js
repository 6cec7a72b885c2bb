import { profileSchema } from "@lost-pet-map/core";
import { invalidInput } from "../plugins/errors.js";
import { presentUser } from "./users.js";

const toColumns = (changes) =>
  Object.fromEntries(
    Object.entries(changes).map(([name, value]) => [
      name,
      typeof value === "boolean" ? Number(value) : value,
    ]),
  );

export function profileRoutes(app) {
  const { db } = app;

  app.get(
    "/users/me",
    { schema: { summary: "The signed-in user" } },
    ({ user }) => presentUser(db, user),
  );

  app.patch(
    "/users/me",
    {
      schema: {
        summary: "Change the profile or the settings",
        body: profileSchema,
      },
    },
    async ({ user, body }) => {
      const { homeLat, homeLng } = { ...user, ...body };
      if ((homeLat === null) !== (homeLng === null)) {
        throw invalidInput(
          homeLat === null ? "homeLat" : "homeLng",
          "must be set together with the other coordinate",
        );
      }
      const updated = await db
        .updateTable("users")
        .set({ id: user.id, ...toColumns(body) })
        .where("id", "=", user.id)
        .returningAll()
        .executeTakeFirst();
      return presentUser(db, updated);
    },
  );
}
