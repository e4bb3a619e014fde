export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** The app's one SQLite connection. It opens on first use, and calls run in order. */
export interface SqlConnection {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs all of `statements`, or none if one fails. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
  /** Deletes the file, readable or not. The next call opens an empty database. */
  deleteDatabase(): Promise<void>;
}

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
