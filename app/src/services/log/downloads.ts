import { z } from "zod";
import type { Database } from "#db/database.ts";
import type { Photos } from "#platform/photos.ts";
import type { Auth } from "../auth/auth.ts";
import { visibleRestaurantIds, type AuthState } from "../auth/state.ts";
import { bestEffort } from "../oneAtATime.ts";

const WIPE_OWED = "downloads to forget";

/**
 * Downloaded photos go when their restaurant's log does. A shared device keeps its own kitchen's from
 * one person to the next, so that the product list has its thumbnails inside the cooler.
 */
export function guardDownloads(photos: Photos, db: Database, auth: Auth): void {
  const noteOwed = (owed: boolean) => db.use(({ values }) => values.set(WIPE_OWED, owed));

  async function wipeIfOwed(state: AuthState, before: AuthState): Promise<void> {
    const visible = visibleRestaurantIds(state);
    const lostOne = visibleRestaurantIds(before).some((id) => !visible.includes(id));
    if (lostOne) await bestEffort(noteOwed(true));
    else if (!(await db.use(({ values }) => values.get(WIPE_OWED, z.boolean())))) return;
    if (await photos.forgetDownloads()) await noteOwed(false);
  }
  auth.follow((state, before) => void bestEffort(wipeIfOwed(state, before)));
}
