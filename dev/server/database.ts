import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";

/** Any database on the server that dev and tests make their own databases on. */
const ADMIN_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

export class NoDatabaseError extends Error {
  constructor(cause: Error) {
    super(
      `Can't use PostgreSQL (${cause.message}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/postgres for a user who may create databases.`,
    );
    this.stack = this.message;
  }
}

async function asAdmin(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: ADMIN_URL, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new NoDatabaseError(error as Error);
  } finally {
    await client.end();
  }
}

export type ScratchDatabase = { url: string; drop(): Promise<void> };

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `holdline_${randomBytes(6).toString("hex")}`;
  await asAdmin(`create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(ADMIN_URL);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => asAdmin(`drop database ${name} with (force)`) };
}
