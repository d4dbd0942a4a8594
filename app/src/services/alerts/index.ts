import { MINUTE_MS, type Alert, type PushMessage } from "@holdline/core";
import { match } from "ts-pattern";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Cancel } from "#platform/system.ts";
import type { AuthState } from "../auth/state.ts";
import { bestEffort } from "../oneAtATime.ts";
import type { Sync } from "../sync/sync.ts";
import { createTimer } from "../timer.ts";
import { createInbox, type Inbox } from "./inbox.ts";
import { createNotifier, ledgerSchema } from "./notifier.ts";
import { createPlanKeeper, type PlanKeeper, type PlanParts } from "./planKeeper.ts";
import { createShifts, type ShiftParts } from "./shifts.ts";
import { createStreamGateway } from "./streamGateway.ts";
import { createTaps, type Taps } from "./taps.ts";
import { testPath } from "./testPath.ts";

/** For a network that lets requests through but holds the stream back. */
const COLLECT_EVERY_MS = 2 * MINUTE_MS;
const LEDGER = "notification ledger";

export type Alerts = Pick<PlanKeeper, "store" | "askPermission" | "allowExactAlarms"> & {
  /** The alerts that came last. When it changes, the list on the server has too. */
  arrivals: StoreApi<{ latest: Alert[] }>;
  inbox: Inbox;
  taps: Taps;
  setOnShift(onShift: boolean): Promise<void>;
  sendTest(): Promise<void>;
  /** Collects what is waiting and renews the plan. Never rejects. */
  catchUp(): Promise<void>;
  start(): void;
  stop(): void;
};

export type AlertParts = PlanParts & ShiftParts & { sync: Pick<Sync, "pullSoon"> };

/** Null while the phone is nobody's. */
function listeningDevice({ person, link, deviceId }: AuthState): string | null {
  return (person ?? link) && deviceId;
}

export function createAlerts(parts: AlertParts): Alerts {
  const { platform, api, db, clock, auth, preferences, sync } = parts;
  const { system, notifications } = platform;
  const stream = createStreamGateway(platform, () => auth.tokenFor("device"));
  const gateway = platform.pushGateway?.(stream) ?? stream;
  const notifier = createNotifier({
    notifications,
    clock,
    locale: () => preferences.store.getState().locale,
    storage: {
      load: () => db.use(({ values }) => values.get(LEDGER, ledgerSchema)),
      save: (ledger) => db.use(({ values }) => values.set(LEDGER, ledger)),
    },
  });
  const shifts = createShifts(parts);
  const plan = createPlanKeeper(parts, notifier, shifts);
  const inbox = createInbox(parts);
  const taps = createTaps(platform, auth);
  const arrivals = createStore<{ latest: Alert[] }>(() => ({ latest: [] }));
  const collectTimer = createTimer(system, keepCollecting);
  let watchers: Cancel[] = [];
  let unregister: Cancel | null = null;

  async function receive(alerts: Alert[]): Promise<void> {
    if (alerts.length === 0) return;
    arrivals.setState({ latest: alerts });
    // The server doesn't hear of a sign-out made offline, and goes on sending that person's alerts.
    const { person, deviceId } = auth.store.getState();
    const isHere = (id: string) => id === person?.id || id === deviceId;
    await notifier.announce(alerts.filter(({ recipientIds }) => recipientIds.some(isHere)));
    const seen = alerts.map(({ id, revision }) => ({ id, revision }));
    await api.acknowledgeAlerts({ body: { alerts: seen } });
  }

  async function collect(): Promise<void> {
    const { alerts } = await api.collectAlerts();
    await receive(alerts);
    // What the background task shows may be opened later, with no network.
    if (alerts.length > 0 && auth.store.getState().person) await inbox.page();
  }

  async function catchUp(): Promise<void> {
    if (listeningDevice(auth.store.getState()))
      await Promise.allSettled([collect(), shifts.exchange()]);
    await bestEffort(plan.renew());
  }

  function keepCollecting(): void {
    collectTimer.restart(COLLECT_EVERY_MS);
    void catchUp();
  }

  function refreshShift(): void {
    void bestEffort(shifts.exchange().then(plan.renew));
  }

  function hear(message: PushMessage): void {
    match(message)
      .with({ type: "alerts" }, ({ alerts }) => void bestEffort(receive(alerts)))
      .with({ type: "changed" }, ({ restaurantId }) => {
        if (restaurantId === auth.store.getState().restaurantId) sync.pullSoon();
      })
      .with({ type: "connected" }, () => {
        sync.pullSoon();
        refreshShift();
      })
      .exhaustive();
  }

  function register(deviceId: string | null): void {
    unregister?.();
    unregister = deviceId ? gateway.register(deviceId) : null;
  }

  function follow(state: AuthState, before: AuthState): void {
    const deviceId = listeningDevice(state);
    if (deviceId !== listeningDevice(before)) register(deviceId);
    if (deviceId) refreshShift();
  }

  auth.follow(({ person, link }, before) => {
    if (!person && (before.person || (before.link && !link)))
      void Promise.allSettled([notifier.clear(link?.restaurantId), inbox.forget()]);
  });

  return {
    store: plan.store,
    askPermission: plan.askPermission,
    allowExactAlarms: plan.allowExactAlarms,
    arrivals,
    inbox,
    taps,
    catchUp,
    async setOnShift(onShift) {
      await shifts.set(onShift);
      await plan.renew();
      refreshShift();
    },
    sendTest: () => testPath(api, gateway, system),
    start() {
      if (watchers.length > 0) return;
      watchers = [
        gateway.onMessage(hear),
        auth.store.subscribe(follow),
        collectTimer.cancel,
        plan.watch(),
        taps.watch(),
      ];
      register(listeningDevice(auth.store.getState()));
      collectTimer.restart(COLLECT_EVERY_MS);
    },
    stop() {
      for (const cancel of watchers.splice(0)) cancel();
      register(null);
    },
  };
}
