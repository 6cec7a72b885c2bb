import { sql } from "kysely";
import { isPostgres } from "../index.js";
import { index, initially, primary, required } from "./columns.js";

export async function up(db) {
  await db.schema
    .createTable("jobs")
    .addColumn("id", "text", primary)
    .addColumn("kind", "text", required)
    .addColumn("payload", "text", required)
    .addColumn("runAt", "bigint", required)
    .addColumn("attempts", "integer", initially(0))
    .execute();
  await index(db, "jobs", ["runAt"]).execute();

  await db.schema
    .createTable("quotaUses")
    .addColumn("subject", "text", required)
    .addColumn("quota", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await index(db, "quotaUses", ["subject", "quota", "expiresAt"]).execute();

  // Socket.IO's adapter passes broadcasts too large for NOTIFY through this table.
  if (isPostgres(db)) {
    await sql`create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea
    )`.execute(db);
  }
}
