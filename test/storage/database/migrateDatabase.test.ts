import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { migrateDatabase } from '../../../src/storage/database/migrateDatabase';
import * as schema from '../../../src/storage/database/schema';
import migrationScripts from '../../../src/storage/migrations/scripts.json';
import { FakeDatabase } from '../../fakes/FakeDatabase';

async function createDatabaseFromSchema() {
  const statements = await generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson(schema, undefined, 'snake_case'),
  );
  const database = new FakeDatabase();
  await (await database.openConnection()).executeScript(statements.join('\n'));
  return database;
}

test('bundles every generated migration', () => {
  const migrations = readMigrationFiles({ migrationsFolder: 'src/storage/migrations' });

  expect(migrationScripts).toEqual(migrations.map((migration) => migration.sql.join('')));
});

test.each([
  [
    'columns',
    'item.name, item.type, "notnull", dflt_value, pk',
    'pragma_table_info(tbl_name) item',
  ],
  [
    'foreign keys',
    '"from", "table", "to", on_update, on_delete',
    'pragma_foreign_key_list(tbl_name)',
  ],
  [
    'indexes',
    'item.name, seqno, indexed_column.name, "unique"',
    'pragma_index_list(tbl_name) item, pragma_index_info(item.name) indexed_column',
  ],
])('creates the %s of schema.ts', async (_, fields, source) => {
  const sql = `SELECT tbl_name, ${fields} FROM sqlite_master, ${source}
    WHERE sqlite_master.type = 'table' ORDER BY 1, 2, 3`;
  const database = new FakeDatabase();

  await migrateDatabase(await database.openConnection());

  expect(database.queryRows(sql)).toEqual((await createDatabaseFromSchema()).queryRows(sql));
});
