import { Mutex } from "async-mutex";
import { z } from "zod";
import type { SqlConnection } from "#platform/storage.ts";
import { MIGRATIONS } from "./migrations/index.ts";
import { entryRepository, type EntryRepository } from "./repositories/entries.ts";
import { queueRepository, type QueueRepository } from "./repositories/queue.ts";
import { restaurantRepository, type RestaurantRepository } from "./repositories/restaurants.ts";
import { valueRepository, type ValueRepository } from "./repositories/values.ts";

export type Repositories = {
  entries: EntryRepository;
  queue: QueueRepository;
  restaurants: RestaurantRepository;
  values: ValueRepository;
};

type Turn = <Result>(work: (tables: Repositories) => Promise<Result>) => Promise<Result>;

/** Work takes turns on the one connection, so a turn must not wait for another. */
export type Database = { use: Turn; transaction: Turn };

export async function openDatabase(
  sql: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<Database> {
  // Anything less than FULL can lose a commit when the battery dies.
  await sql.exec(
    "pragma busy_timeout = 5000; pragma journal_mode = wal; pragma synchronous = full",
  );
  await migrate(sql, migrations);

  const mutex = new Mutex();
  const tables = {
    entries: entryRepository(sql),
    queue: queueRepository(sql),
    restaurants: restaurantRepository(sql),
    values: valueRepository(sql),
  };
  return {
    use: (work) => mutex.runExclusive(() => work(tables)),
    transaction: (work) => mutex.runExclusive(() => atomically(sql, () => work(tables))),
  };
}

async function atomically<Result>(
  sql: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql.exec("begin immediate");
  try {
    const result = await work();
    await sql.exec("commit");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and refuses to do it again.
    await Promise.allSettled([sql.exec("rollback")]);
    throw error;
  }
}

const versionSchema = z.tuple([z.object({ user_version: z.int() })]);

async function migrate(sql: SqlConnection, migrations: string[]): Promise<void> {
  const [{ user_version: applied }] = versionSchema.parse(await sql.all("pragma user_version", []));
  for (const [index, script] of migrations.entries()) {
    if (index < applied) continue;
    await atomically(sql, () => sql.exec(`${script}; pragma user_version = ${index + 1}`));
  }
}
