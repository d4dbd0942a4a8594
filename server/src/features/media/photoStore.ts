import type { Sql } from "#db/database.ts";

export type Photo = { contentType: string; bytes: Buffer<ArrayBuffer> };

/** Where photos' bytes live. Putting the same key again changes nothing. */
export type PhotoStore = {
  put(key: string, photo: Photo): Promise<void>;
  get(key: string): Promise<Photo | undefined>;
};

/** In the database, so that one `pg_dump` is a whole backup. */
export function databasePhotoStore(sql: Sql): PhotoStore {
  return {
    async put(key, { contentType, bytes }) {
      await sql.run("insert into photos values ($1, $2, $3) on conflict do nothing", [
        key,
        contentType,
        bytes,
      ]);
    },
    get: (key) => sql.first("select content_type, bytes from photos where key = $1", [key]),
  };
}
