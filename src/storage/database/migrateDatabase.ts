import type { SqlConnection } from '../../services/SqlConnection';
import migrationScripts from '../migrations/scripts.json';

/**
 * Applies the missing migrations, each in its own transaction. `user_version` counts the applied
 * ones. Nothing is written to a database from a newer version of the app.
 */
export async function migrateDatabase(
  connection: SqlConnection,
): Promise<'migrated' | 'newerVersion'> {
  const [[userVersion]] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(userVersion);
  if (appliedCount > migrationScripts.length) return 'newerVersion';

  // A migration that rebuilds a table drops the old one, which would cascade to its child rows.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF;');
  for (let index = appliedCount; index < migrationScripts.length; index++) {
    await connection.executeScript(
      `BEGIN; ${migrationScripts[index]}\nPRAGMA user_version = ${index + 1}; COMMIT;`,
    );
  }
  await connection.executeScript('PRAGMA foreign_keys = ON;');
  return 'migrated';
}
