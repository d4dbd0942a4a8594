import { runner } from "node-pg-migrate";
import type { Logger } from "pino";

/** Servers that start together take turns under an advisory lock. */
export async function migrate(databaseUrl: string, folder: string, log: Logger): Promise<void> {
  const applied = await runner({
    databaseUrl,
    dir: folder,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: (message) => log.debug(message),
  });
  for (const { name } of applied) log.info({ migration: name }, "Migrated the database");
}
