import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/services/SqlConnection';
import { FailureInjector } from './FailureInjector';

function queryRows(database: Database, sql: string, parameters: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get());
    return rows;
  } finally {
    statement.free();
  }
}

/** A database file in memory, on real SQLite through sql.js. */
export class FakeDatabase {
  private initialFileBytes: Uint8Array = new Uint8Array();
  private database: Database | null = null;
  private connection: SqlConnection | null = null;

  constructor(readonly failures = new FailureInjector()) {}

  /** Opening again is a restart: the earlier connection closes and its transaction rolls back. */
  async openConnection(): Promise<SqlConnection> {
    const sqlJs = await initSqlJs();
    this.closeConnection();
    this.failures.checkOperation('openConnection');
    const database = (this.database ??= new sqlJs.Database(this.initialFileBytes));

    const checkStatement = (sql: string): void => {
      if (this.connection !== connection) throw new Error(`Connection is closed, got SQL: ${sql}`);
      this.failures.checkOperation(sql);
    };
    const connection: SqlConnection = {
      executeScript: async (sql) => {
        checkStatement(sql);
        database.exec(sql);
      },
      executeStatement: async (sql, parameters) => {
        checkStatement(sql);
        return queryRows(database, sql, parameters);
      },
      close: async () => {
        if (this.connection === connection) this.closeConnection();
      },
    };
    this.connection = connection;
    return connection;
  }

  /** Runs SQL without failure injection. */
  queryRows(sql: string, parameters: SqlValue[] = []): SqlValue[][] {
    if (this.database === null) throw new Error('queryRows was called before openConnection');
    return queryRows(this.database, sql, parameters);
  }

  /** Closes the connection and overwrites the file, to empty or corrupt it. */
  replaceFile(fileBytes: Uint8Array): void {
    this.database?.close();
    this.database = null;
    this.connection = null;
    this.initialFileBytes = fileBytes;
  }

  /** Frees the WebAssembly memory, which sql.js never reclaims by itself. The data is lost. */
  dispose(): void {
    this.replaceFile(new Uint8Array());
  }

  /** Resets the state that belongs to a connection. The sql.js handle keeps the data. */
  private closeConnection(): void {
    // SAVEPOINT opens a transaction if there is none, so ROLLBACK cannot fail.
    this.database?.exec('SAVEPOINT closing; ROLLBACK; PRAGMA foreign_keys = OFF');
    this.connection = null;
  }
}
