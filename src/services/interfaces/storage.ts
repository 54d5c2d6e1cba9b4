/** Encrypted and never backed up. On iOS its items outlive a reinstall. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs several statements, without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with `?` parameters and returns its rows, if any. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase {
  /**
   * Commits when `task` resolves and rolls back when it rejects. Transactions
   * run one at a time, so `task` must not await another one.
   */
  runTransaction<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result>;
}
