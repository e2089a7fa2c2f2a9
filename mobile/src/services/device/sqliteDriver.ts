export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and resolves its rows. */
  executeStatement: (statement: string, parameters: readonly SqliteValue[]) => Promise<unknown[]>;
  closeConnection: () => Promise<void>;
}

/** Databases that are left out of device backups, and that the system may delete to free space. */
export interface SqliteDriver {
  /** Creates the database unless it exists. */
  openDatabase: (fileName: string) => Promise<SqliteConnection>;
  /** The database must be closed. It need not exist. */
  deleteDatabase: (fileName: string) => Promise<void>;
}
