export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Callers serialize access. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
