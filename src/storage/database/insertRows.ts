import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { QuerySession } from './Database';

/**
 * Inserts any number of `rows`, each extended by `parentKey`, into a table of text, number and
 * boolean columns. An omitted field is NULL.
 *
 * The rows are one JSON parameter, which SQLite unpacks on its own thread. Drizzle's insert builder
 * is about twice as slow, and one statement takes only 32,766 values.
 */
export async function insertRows<
  Table extends SQLiteTable,
  Key extends keyof Table['$inferInsert'],
>(
  session: QuerySession,
  table: Table,
  parentKey: Record<Key, string>,
  rows: readonly Omit<Table['$inferInsert'], NoInfer<Key>>[],
): Promise<void> {
  const parentValues = new Map(Object.entries(parentKey));
  const fields = Object.keys(getTableColumns(table));
  const json = JSON.stringify(
    rows.map((row: Record<string, unknown>) => fields.map((field) => row[field])),
  );
  const expressions = fields.map((field, index) =>
    parentValues.has(field) ? sql`${parentValues.get(field)}` : sql.raw(`value ->> '$[${index}]'`),
  );
  await session
    .insert(table)
    .select(sql`select ${sql.join(expressions, sql`, `)} from json_each(${json})`);
}
