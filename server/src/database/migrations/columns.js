// So that one query serves both databases, times are milliseconds in a bigint,
// flags are 0 or 1, and lists are JSON text.

export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const unique = (column) => column.unique();
export const initially = (value) => (column) =>
  column.notNull().defaultTo(value);
export const belongsTo = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete("cascade");

export const index = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join("_"))
    .on(table)
    .columns(columns);
