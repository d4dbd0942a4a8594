import type { Api } from "#api/client.ts";
import type { Database } from "#db/database.ts";
import type { Auth } from "../auth/auth.ts";
import type { Change, Logbook } from "../log/logbook.ts";

export type PullParts = { api: Api; db: Database; logbook: Logbook; auth: Pick<Auth, "store"> };

/** Brings the open restaurant up to date. Each page is stored with its cursor, in one transaction. */
export async function pullChanges({ api, db, logbook, auth }: PullParts): Promise<void> {
  for (let more = true; more;) {
    const id = auth.store.getState().restaurantId;
    if (!id) return;
    const from = await db.use(({ restaurants }) => restaurants.bookmark(id));
    const page = await api.pullChanges({ params: { id }, query: from ?? {} });
    more = page.more;
    if (!page.setup && page.cursor === from?.cursor) return;

    await logbook.commit(async ({ restaurants }): Promise<Change> => {
      // A sign-out may have wiped the restaurant while the request was out.
      const wiped = from && !(await restaurants.bookmark(id));
      if (wiped || auth.store.getState().restaurantId !== id) return {};
      if (page.setup) await restaurants.saveSetup(page.setup);
      await restaurants.saveCursor(id, page.cursor);
      return { put: page.entries, setup: page.setup };
    });
  }
}
