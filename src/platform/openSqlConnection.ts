import type * as Sqlite from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../services/SqlConnection';

const DATABASE_FILE_NAME = 'practice.db';

/** Uses only the asynchronous API, because the synchronous one blocks the JS thread. */
export async function openSqlConnection(
  sqlite: Pick<typeof Sqlite, 'openDatabaseAsync'>,
): Promise<SqlConnection> {
  const database = await sqlite.openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
