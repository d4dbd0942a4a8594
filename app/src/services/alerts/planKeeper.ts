import type { Instant } from "@holdline/core";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "#db/database.ts";
import { translatorFor } from "#i18n/index.ts";
import type { ServicePlatform } from "#platform/index.ts";
import type { NotificationPermission } from "#platform/notifications.ts";
import type { Cancel } from "#platform/system.ts";
import type { Auth } from "../auth/auth.ts";
import type { AppClock } from "../clock/clock.ts";
import type { Log } from "../log/log.ts";
import { bestEffort, oneAtATime } from "../oneAtATime.ts";
import type { Preferences } from "../preferences.ts";
import { createTimer } from "../timer.ts";
import { together } from "../watchers.ts";
import type { Notifier, Plan } from "./notifier.ts";
import { planAlarms } from "./plan.ts";
import type { Shifts } from "./shifts.ts";

const EXACT_ALARMS_ALLOWED = "exact alarms allowed";
/** Planning reads the whole log, which a reading's result card shouldn't wait for. */
const AFTER_LOG_CHANGE_MS = 250;

/** Whether and why this phone will ring. */
export type Readiness = {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  /** The setting can't be read: nobody has visited it, or an alarm has been late since. */
  exactAlarmsInDoubt: boolean;
  shiftEndsAt: Instant | null;
};

/** Keeps the phone's scheduled notifications in step with its log. */
export type PlanKeeper = {
  store: StoreApi<Readiness>;
  renew(): Promise<void>;
  askPermission(): Promise<void>;
  allowExactAlarms(): Promise<void>;
  watch(): Cancel;
};

export type PlanParts = {
  platform: ServicePlatform;
  db: Database;
  clock: AppClock;
  auth: Auth;
  log: Log;
  preferences: Preferences;
};

export function createPlanKeeper(parts: PlanParts, notifier: Notifier, shifts: Shifts): PlanKeeper {
  const { db, clock, auth, log, preferences } = parts;
  const { system, notifications } = parts.platform;
  const store = createStore<Readiness>(() => ({
    permission: null,
    exactAlarmsInDoubt: false,
    shiftEndsAt: null,
  }));
  // A force-stop cancels alarms without a trace, and a change in Settings applies only to new ones.
  let afresh = true;

  function noteExactAlarms(allowed: boolean): Promise<void> {
    return db.use(({ values }) => values.set(EXACT_ALARMS_ALLOWED, allowed));
  }

  async function carry(shiftEndsAt: Instant | null): Promise<void> {
    const { person, role, link, restaurantId } = auth.store.getState();
    const { setup, entries } = log.store.getState();
    // A shared device keeps its kitchen's plan while someone looks at another restaurant on it.
    if (link && link.restaurantId !== setup?.restaurantId) return;

    const manager = role === "manager" && person?.method === "password";
    const duty = { sharedDevice: link !== null, manager, shiftEndsAt };
    const plan: Plan | null =
      setup && restaurantId
        ? { setup, alarms: planAlarms(setup, entries, duty, clock.now()) }
        : null;
    const options = { afresh };
    afresh = false;
    const { ringsLate } = await notifier.carry(plan, options);
    if (ringsLate) await noteExactAlarms(false);
  }

  const renew = oneAtATime(async () => {
    const shiftEndsAt = await shifts.endsAt();
    store.setState({ shiftEndsAt, permission: await notifications.permission() });
    await carry(shiftEndsAt);
    if (!notifications.openExactAlarmSettings) return;
    const allowed = await db.use(({ values }) => values.get(EXACT_ALARMS_ALLOWED, z.boolean()));
    store.setState({ exactAlarmsInDoubt: !allowed });
  });

  async function nameChannels(): Promise<void> {
    const t = translatorFor(preferences.store.getState().locale, "alerts");
    await notifications.nameChannels({ loud: t("channels.loud"), quiet: t("channels.quiet") });
  }

  return {
    store,
    renew,
    async askPermission() {
      await notifications.requestPermission();
      await renew();
    },
    async allowExactAlarms() {
      await notifications.openExactAlarmSettings?.();
      await noteExactAlarms(true);
    },
    watch() {
      const renewSoon = () => void bestEffort(renew());
      const rename = () => void bestEffort(nameChannels().then(renew));
      const afterLogChange = createTimer(system, renewSoon);
      rename();
      return together(
        auth.store.subscribe(renewSoon),
        clock.store.subscribe(renewSoon),
        preferences.store.subscribe(rename),
        log.store.subscribe(() => afterLogChange.restart(AFTER_LOG_CHANGE_MS)),
        afterLogChange.cancel,
        system.onActiveChange((inForeground) => {
          afresh ||= inForeground;
          renewSoon();
        }),
      );
    },
  };
}
