import { openDatabase as openAsOnPhone } from "@holdline/app/src/platform/native/database.ts";
import type { SqlConnection } from "@holdline/app/src/platform/storage.ts";

/**
 * A browser has no shared memory, so SQLite grants the app's write-ahead log only under this lock.
 * It also reads all of that log at each launch, so the log is kept short.
 */
export async function openDatabase(): Promise<SqlConnection> {
  const sql = await openAsOnPhone();
  await sql.exec("pragma locking_mode = exclusive; pragma wal_autocheckpoint = 100");
  return sql;
}
