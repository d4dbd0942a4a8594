import type { Keychain, SqlConnection } from "@holdline/app/src/platform/storage.ts";
import Sqlite from "libsql";

export type NodeSqlite = SqlConnection & { close(): void };

export function openSqlite(path: string, isDiskFull: () => boolean = () => false): NodeSqlite {
  const database = new Sqlite(path);
  const statements = new Map<string, Sqlite.Statement>();

  function prepare(sql: string): Sqlite.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    exec: async (script) => void database.exec(script),
    all: async (sql, values) => prepare(sql).all(values),
    async run(sql, values) {
      if (isDiskFull()) throw new Error("database or disk is full");
      prepare(sql).run(values);
    },
    close() {
      // Its statements keep the connection, and so its lock, until they are collected.
      if (database.inTransaction) database.exec("rollback");
      statements.clear();
      database.close();
    },
  };
}

export function memoryKeychain(secrets: Map<string, string>): Keychain {
  return {
    get: async (key) => secrets.get(key) ?? null,
    set: async (key, value) => void secrets.set(key, value),
    remove: async (key) => void secrets.delete(key),
    clear: async () => secrets.clear(),
  };
}
