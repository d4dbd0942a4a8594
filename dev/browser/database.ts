import { openDatabase as openAsOnPhone } from "@holdline/app/src/platform/native/database.ts";
import type { SqlConnection } from "@holdline/app/src/platform/storage.ts";

const RETRY_MS = 100;
const PATIENCE_MS = 5000;

/**
 * A browser has no shared memory, so SQLite grants the app's write-ahead log only under this lock.
 * It also reads all of that log at each launch, so the log is kept short.
 */
export async function openDatabase(): Promise<SqlConnection> {
  await lastLaunchEnded();
  const sql = await openAsOnPhone();
  await sql.exec("pragma locking_mode = exclusive; pragma wal_autocheckpoint = 100");
  return sql;
}

/** SQLite's worker outlives its page while it is in the middle of a statement, and keeps its files. */
async function lastLaunchEnded(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle("expo-sqlite", { create: true });
  const giveUpAt = Date.now() + PATIENCE_MS;
  for await (const file of folder.values()) {
    while (file.kind === "file" && (await isLocked(file)) && Date.now() < giveUpAt)
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}

async function isLocked(file: FileSystemFileHandle): Promise<boolean> {
  const writer = await file.createWritable().catch(() => null);
  await writer?.abort();
  return writer === null;
}
