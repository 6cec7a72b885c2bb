import { sql } from "kysely";

const ON_MAP = sql`visibility = 'visible' and status <> 'resolved'`;

export async function up(db) {
  // Holds all that a search filters by and all that a pin shows, so the map never
  // reads the table. Led by the filters, it finds a rare kind of post as fast as any.
  await db.schema
    .createIndex("posts_on_map")
    .on("posts")
    .columns(["category", "species", "cell", "x", "y", "z"])
    .columns(["ownerId", "eventDate", "createdAt", "id", "lat", "lng"])
    .columns(["status", "visibility", "breed", "photoUrls"])
    .where(ON_MAP)
    .execute();

  // For a search whose dates hold fewer posts than its circle does.
  await db.schema
    .createIndex("posts_by_date")
    .on("posts")
    .columns(["category", "species", "eventDate", "x", "y", "z"])
    .where(ON_MAP)
    .execute();
}
