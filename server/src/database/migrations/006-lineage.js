import { primary, required } from "./columns.js";

export async function up(db) {
  // A table for one row, so that a dump can leave it out.
  await db.schema
    .createTable("lineage")
    .addColumn("slot", "integer", primary)
    .addColumn("id", "text", required)
    .execute();
}
