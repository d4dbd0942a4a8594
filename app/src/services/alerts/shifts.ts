import {
  minutesAfter,
  msBetween,
  roleMay,
  SHIFT_MIN,
  shiftSchema,
  type Clock,
  type Instant,
} from "@holdline/core";
import { z } from "zod";
import type { Api } from "#api/client.ts";
import type { Database } from "#db/database.ts";
import type { Auth } from "../auth/auth.ts";
import type { Log } from "../log/log.ts";

export type ShiftParts = { api: Api; db: Database; clock: Clock; auth: Auth; log: Log };

/** The shift of whoever is signed in, at the open restaurant. It works offline. */
export type Shifts = {
  /** Null when it has been ended. It may lie in the past. */
  endsAt(): Promise<Instant | null>;
  set(onShift: boolean): Promise<void>;
  /** Tells the server what was said here, and fetches what it knows. */
  exchange(): Promise<void>;
};

const noteSchema = shiftSchema.extend({ sent: z.boolean() }).nullable();
type Note = z.infer<typeof noteSchema>;

export function createShifts({ api, db, clock, auth, log }: ShiftParts): Shifts {
  function worker(): { userId: string; restaurantId: string; key: string } | null {
    const { person, restaurantId, role } = auth.store.getState();
    if (!person || !restaurantId || !role || !roleMay(role, "capture")) return null;
    return { userId: person.id, restaurantId, key: `shift/${person.id}/${restaurantId}` };
  }

  function noteAt(key: string): Promise<Note | undefined> {
    return db.use(({ values }) => values.get(key, noteSchema));
  }

  return {
    async endsAt() {
      const me = worker();
      if (!me) return null;
      const note = await noteAt(me.key);
      const [latest] = log.store
        .getState()
        .entries.filter(({ kind, authorId }) => kind === "start" && authorId === me.userId)
        .map(({ at }) => ({ onShift: true, since: at }))
        .concat(note ?? [])
        .sort(
          (one, other) =>
            msBetween(one.since, other.since) || Number(one.onShift) - Number(other.onShift),
        );
      return latest?.onShift ? minutesAfter(latest.since, SHIFT_MIN) : null;
    },
    async set(onShift) {
      const me = worker();
      if (!me) return;
      const note: Note = {
        restaurantId: me.restaurantId,
        onShift,
        since: clock.now(),
        sent: false,
      };
      await db.use(({ values }) => values.set(me.key, note));
    },
    async exchange() {
      const me = worker();
      if (!me) return;
      const note = await noteAt(me.key);
      if (note && !note.sent) await api.setShift({ params: { id: me.restaurantId }, body: note });
      const { shifts } = await api.listShifts();
      const shift = shifts.find(({ restaurantId }) => restaurantId === me.restaurantId);
      await db.use(async ({ values }) => {
        const overtaken = (await values.get(me.key, noteSchema))?.since !== note?.since;
        if (overtaken || worker()?.key !== me.key) return;
        await values.set(me.key, shift ? { ...shift, sent: true } : null);
      });
    },
  };
}
