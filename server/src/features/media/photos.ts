import { hash } from "node:crypto";
import type { Sql } from "#db/database.ts";
import { idOf, type Caller } from "#http/caller.ts";
import { decodePhoto } from "./decodePhoto.ts";
import type { PhotoStore } from "./photoStore.ts";

/**
 * Stores an uploaded photo and gives its key. The holder is the user or device that may then cite
 * it in a fact, or a restaurant whose members may see it.
 */
export async function keepPhoto(
  { db, photos }: { db: Sql; photos: PhotoStore },
  file: File,
  holderId: string,
): Promise<string> {
  const bytes = Buffer.from(await file.arrayBuffer());
  const contentType = await decodePhoto(bytes, async (image, type) => {
    // Only decoding to the end shows that a picture is whole, and a small result makes that cheap.
    await image.resize(16, 16, { fit: "fill" }).raw().toBuffer();
    return type;
  });
  const key = hash("sha256", bytes);
  await photos.put(key, { contentType, bytes });
  await db.run("insert into photo_holders values ($1, $2) on conflict do nothing", [key, holderId]);
  return key;
}

export async function maySeePhoto(sql: Sql, caller: Caller, key: string): Promise<boolean> {
  const { visible } = await sql.one<{ visible: boolean }>(
    `with theirs as (
       select restaurant_id from memberships
       where user_id = $2 and ended_at is null and restaurant_id = coalesce($3, restaurant_id)
       union all
       select restaurant_id from device_links where device_id = $2 and unlinked_at is null
     )
     select exists (select from facts where photo_key = $1 and restaurant_id in (table theirs))
       or exists (
         select from photo_holders where key = $1 and (holder_id = $2 or holder_id in (table theirs))
       ) as visible`,
    [key, idOf(caller), caller.kind === "user" ? caller.onlyRestaurantId : null],
  );
  return visible;
}
