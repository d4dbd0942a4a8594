export type SqlValue = string | number | null;

/** One SQLite connection. It has no locking of its own; `#db` puts it behind a mutex. */
export type SqlConnection = {
  exec(script: string): Promise<void>;
  run(sql: string, values: SqlValue[]): Promise<void>;
  all(sql: string, values: SqlValue[]): Promise<unknown[]>;
};

export type Keychain = {
  /** Null when nothing is stored. A locked keychain rejects, which doesn't mean signed out. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
};
