import { sql } from "kysely";

// Holds all that a search filters by and all that a pin shows, so the map never
// reads the table. Led by the filters, it finds a rare kind of post as fast as any.
export const up = (db) =>
  db.schema
    .createIndex("posts_on_map")
    .on("posts")
    .columns(["category", "species", "cell", "x", "y", "z"])
    .columns(["ownerId", "eventDate", "createdAt", "id", "lat", "lng"])
    .columns(["status", "visibility", "breed", "photoUrls"])
    .where(sql`visibility = 'visible' and status <> 'resolved'`)
    .execute();
