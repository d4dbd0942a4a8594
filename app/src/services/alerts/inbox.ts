import { alertSchema, type Alert } from "@holdline/core";
import { z } from "zod";
import type { Api } from "#api/client.ts";
import type { Database } from "#db/database.ts";
import type { Auth } from "../auth/auth.ts";
import { bestEffort } from "../oneAtATime.ts";

const KEY = "latest alerts";

const keptSchema = z.object({ ownerId: z.string(), alerts: z.array(alertSchema) }).nullable();

/** The alerts of whoever is signed in. The newest page stays on the phone for when it is offline. */
export type Inbox = {
  page(before?: string): Promise<{ alerts: Alert[]; more: boolean }>;
  kept(): Promise<Alert[] | null>;
  forget(): Promise<void>;
};

export function createInbox({ api, db, auth }: { api: Api; db: Database; auth: Auth }): Inbox {
  const personId = () => auth.store.getState().person?.id;

  return {
    async page(before) {
      const ownerId = personId();
      const page = await api.listAlerts({ query: { before }, as: "user" });
      if (!before && ownerId === personId())
        await bestEffort(db.use(({ values }) => values.set(KEY, { ownerId, alerts: page.alerts })));
      return page;
    },
    async kept() {
      const kept = await db.use(({ values }) => values.get(KEY, keptSchema));
      return kept && kept.ownerId === personId() ? kept.alerts : null;
    },
    forget: () => db.use(({ values }) => values.set(KEY, null)),
  };
}
