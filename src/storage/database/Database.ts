import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { Emitter } from '../../domain/primitives/Emitter';
import type { SqlConnection } from '../../services/SqlConnection';
import type { StorageTopic } from '../Storage';

/** Drizzle's query interface. Valid only inside the `read` or `write` callback that receives it. */
export type QuerySession = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/**
 * Runs reads and writes on one connection, one at a time and in call order. Without that, a second
 * transaction would reject, and an unrelated query would join an open one.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly changes = new Emitter<StorageTopic>();
  private readonly session: QuerySession;

  readonly subscribeToChanges = this.changes.subscribe;

  constructor(connection: SqlConnection) {
    this.session = drizzle(
      async (sql, parameters, method) => {
        const rows = await connection.executeStatement(sql, parameters);
        return { rows: method === 'get' ? rows[0] : rows };
      },
      // No batch callback. The driver reads `casing` only from its third argument.
      undefined,
      { casing: 'snake_case' },
    );
  }

  read<Result>(runQueries: (session: QuerySession) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => runQueries(this.session));
  }

  /** Runs `runQueries` in one transaction, and emits `changedTopics` after it commits. */
  async write<Result>(
    changedTopics: readonly StorageTopic[],
    runQueries: (session: QuerySession) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.mutex.runExclusive(() => this.session.transaction(runQueries));
    changedTopics.forEach((topic) => this.emitChange(topic));
    return result;
  }

  emitChange(topic: StorageTopic): void {
    this.changes.emit(topic);
  }
}
