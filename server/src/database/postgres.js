import { PostgresDialect } from "kysely";
import pg from "pg";

// Times, counts and geohashes are bigints well inside JavaScript's safe range.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(connectionString, log) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // Unheard, the error of a connection that the database dropped ends the process.
  const report = (err) => log.warn({ err }, "a database connection was lost");
  pool.on("error", report);
  pool.on("connect", (client) => client.on("error", report));
  return pool;
}

export const postgresDialect = (url, log) =>
  new PostgresDialect({ pool: createPool(url, log) });
