import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from "kysely";

const CACHE_KIB = 64 * 1024;
const MAX_STATEMENTS = 300;

export const sqliteFile = (dataDir) => path.join(dataDir, "database.sqlite");

/** Opening a mistyped folder would create an empty database, and a copy of it would seem to succeed. */
export function requireSqliteFile(dataDir) {
  if (fs.existsSync(sqliteFile(dataDir))) return;
  throw new Error(
    `There is no database in ${dataDir}. Use the same settings as for the server.`,
  );
}

// Taking the write lock first lets a transaction wait for an admin command
// in another process, where upgrading from a read would fail at once.
class WriteFirstDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }

  async rollbackTransaction(connection) {
    // On a full disk SQLite has rolled back by itself, and its complaint would hide the cause.
    await super.rollbackTransaction(connection).catch((error) => {
      if (!error.message.includes("no transaction is active")) throw error;
    });
  }
}

// SQLite can roll back DDL, so a migration that is cut short leaves nothing behind.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function open(dataDir) {
  // The database holds the token-signing key, so only its owner may read it.
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  fs.closeSync(fs.openSync(sqliteFile(dataDir), "a", 0o600));
  const database = new Database(sqliteFile(dataDir));
  database.pragma("journal_mode = WAL");
  // In WAL mode anything less acknowledges commits that a power cut loses.
  database.pragma("synchronous = FULL");
  database.pragma("secure_delete = ON");
  database.pragma(`cache_size = -${CACHE_KIB}`);
  // A many-row statement would otherwise copy each page it changes to a temporary file.
  database.pragma("temp_store = MEMORY");
  // A checkpoint stops the event loop, so each is kept short.
  database.pragma("wal_autocheckpoint = 250");
  return database;
}

// Kysely prepares each query anew, which costs more than running a small one.
function reusingStatements(database) {
  const prepare = database.prepare.bind(database);
  const statements = new Map();
  database.prepare = (text) => {
    if (!statements.has(text)) {
      if (statements.size >= MAX_STATEMENTS) statements.clear();
      statements.set(text, prepare(text));
    }
    return statements.get(text);
  };
  return database;
}

export function sqliteDialect(dataDir) {
  const config = { database: async () => reusingStatements(open(dataDir)) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteFirstDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
