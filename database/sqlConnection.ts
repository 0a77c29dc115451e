export type SqlValue = string | number | null;

/** One open SQLite connection. The caller serializes access to it. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeQuery(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}
