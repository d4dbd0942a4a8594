import {
  DAY_MS,
  instantSchema,
  MINUTE_MS,
  msBetween,
  type Alert,
  type Clock,
  type Instant,
  type Locale,
  type Setup,
} from "@holdline/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import type { Notice, Notifications, ScheduledNotice } from "#platform/notifications.ts";
import { eventId, type Alarm } from "./plan.ts";
import { needsAttention, standingOf } from "./standing.ts";
import { targetOfAlarm, targetOfAlert, type Target } from "./target.ts";
import { wordAlarm, wordAlert, type Wording } from "./wording.ts";

/** Longer than the server goes on delivering an alert. */
const REMEMBER_MS = 8 * DAY_MS;
/** After a long absence the rest are on the Alerts screen. */
const SHOWN_AT_ONCE = 10;
const LATE_AFTER_MS = 2 * MINUTE_MS;

export const ledgerSchema = z.object({
  /** By notice id: when it was set to ring, and what it was to say. */
  alarms: z.record(z.string(), z.object({ at: instantSchema, fingerprint: z.string() })),
  /** By notice id: when the server's alert came, and how far it had got. */
  alerts: z.record(z.string(), z.object({ at: instantSchema, revision: z.int() })),
});
/** What this phone has scheduled and shown. It is what makes one event show once. */
export type Ledger = z.infer<typeof ledgerSchema>;

export type NotifierParts = {
  notifications: Pick<
    Notifications,
    "permission" | "show" | "schedule" | "scheduledIds" | "withdraw"
  >;
  clock: Clock & { toDeviceMs(instant: Instant): number };
  storage: { load(): Promise<Ledger | undefined>; save(ledger: Ledger): Promise<void> };
  locale(): Locale;
};

export type Plan = { setup: Setup; alarms: Alarm[] };

export type Notifier = {
  /** Takes alerts newest first. Being given one again changes nothing. */
  announce(alerts: Alert[]): Promise<void>;
  /** Schedules a plan and withdraws what isn't in it. `afresh` also sets the unchanged again. */
  carry(plan: Plan | null, options?: { afresh: boolean }): Promise<{ ringsLate: boolean }>;
  /** Takes the server's alerts off the screen, but for the reminders of a shared device's kitchen. */
  clear(kitchenId: string | undefined): Promise<void>;
};

function noticeIdOf(alert: Alert): string {
  if (alert.kind === "reminder") return eventId("due", alert.restaurantId, alert.at);
  return alert.kind === "missed" ? eventId("missed", alert.restaurantId, alert.at) : alert.id;
}

function contentOf(
  { title, lines }: Wording,
  place: string | null,
  target: Target,
): Omit<Notice, "id" | "quiet"> {
  const body = [...lines, ...(place ? [place] : [])].join("\n");
  return { title, body, data: { target: JSON.stringify(target) } };
}

export function createNotifier({ notifications, clock, storage, locale }: NotifierParts): Notifier {
  const mutex = new Mutex();

  function withLedger<Result>(
    work: (ledger: Ledger, allowed: boolean) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      const ledger = (await storage.load()) ?? { alarms: {}, alerts: {} };
      const before = JSON.stringify(ledger);
      try {
        return await work(ledger, (await notifications.permission()) === "granted");
      } finally {
        if (JSON.stringify(ledger) !== before) await storage.save(ledger);
      }
    });
  }

  function show(alert: Alert, quiet: boolean): Promise<void> {
    const place = "restaurantName" in alert ? alert.restaurantName : null;
    const content = contentOf(wordAlert(alert, locale()), place, targetOfAlert(alert));
    return notifications.show({ ...content, id: noticeIdOf(alert), quiet });
  }

  function noticeOfAlarm(alarm: Alarm, { restaurantId, name, timezone }: Setup): ScheduledNotice {
    return {
      ...contentOf(wordAlarm(alarm, locale(), timezone), name, targetOfAlarm(alarm, restaurantId)),
      id: alarm.id,
      quiet: alarm.kind === "missed",
      at: clock.toDeviceMs(alarm.at),
    };
  }

  /** All that goes into its notice, and much quicker to work out than the words. */
  function fingerprintOf({ at, subjects }: Alarm, { name, timezone }: Setup): string {
    return JSON.stringify([clock.toDeviceMs(at), locale(), name, timezone, subjects]);
  }

  async function responseTo(
    alert: Alert,
    ledger: Ledger,
  ): Promise<"ring" | "settle" | "withdraw" | null> {
    const id = noticeIdOf(alert);
    const now = clock.now();
    if (standingOf(alert, now) !== "open") {
      const sayHow = alert.kind !== "reminder" && id in ledger.alerts;
      return sayHow ? "settle" : "withdraw";
    }
    if (id in ledger.alerts) return null;
    if (!needsAttention(alert, now)) return "withdraw";
    const alarmHasRung =
      alert.kind === "reminder" &&
      id in ledger.alarms &&
      !(await notifications.scheduledIds()).includes(id);
    return alarmHasRung ? null : "ring";
  }

  return {
    announce: (alerts) =>
      withLedger(async (ledger, allowed) => {
        let rung = 0;
        for (const alert of alerts) {
          const id = noticeIdOf(alert);
          if (alert.revision <= (ledger.alerts[id]?.revision ?? -1)) continue;
          const response = allowed ? await responseTo(alert, ledger) : null;
          if (response === "ring" && rung < SHOWN_AT_ONCE) await show(alert, rung++ > 0);
          if (response === "settle") await show(alert, true);
          if (response === "withdraw") await notifications.withdraw(id);
          ledger.alerts[id] = { at: clock.now(), revision: alert.revision };
        }
        for (const [id, { at }] of Object.entries(ledger.alerts))
          if (msBetween(at, clock.now()) > REMEMBER_MS) delete ledger.alerts[id];
      }),

    carry: (plan, options) =>
      withLedger(async (ledger, allowed) => {
        const now = clock.now();
        const pending = new Set(await notifications.scheduledIds());
        const ringsLate = Object.entries(ledger.alarms).some(
          ([id, { at }]) => pending.has(id) && msBetween(at, now) > LATE_AFTER_MS,
        );

        const wanted = new Set(plan?.alarms.map(({ id }) => id));
        for (const id of new Set([...pending, ...Object.keys(ledger.alarms)])) {
          if (wanted.has(id)) continue;
          // The real alert has taken its backstop's place, and stays until it is settled.
          if (!(id.startsWith("missed") && id in ledger.alerts)) await notifications.withdraw(id);
          delete ledger.alarms[id];
        }

        if (!plan || !allowed) return { ringsLate };
        for (const alarm of plan.alarms) {
          if (alarm.at <= now || alarm.id in ledger.alerts) continue;
          const fingerprint = fingerprintOf(alarm, plan.setup);
          if (!options?.afresh && ledger.alarms[alarm.id]?.fingerprint === fingerprint) continue;
          await notifications.schedule(noticeOfAlarm(alarm, plan.setup));
          ledger.alarms[alarm.id] = { at: alarm.at, fingerprint };
        }
        return { ringsLate };
      }),

    clear: (kitchenId) =>
      withLedger(async (ledger) => {
        for (const id of Object.keys(ledger.alerts)) {
          if (kitchenId && id.startsWith(eventId("due", kitchenId, ""))) continue;
          await notifications.withdraw(id);
          delete ledger.alerts[id];
        }
      }),
  };
}
