import type {
  Notice,
  NotificationPermission,
  Notifications,
  ScheduledNotice,
} from "@holdline/app/src/platform/notifications.ts";
import { createStore, type StoreApi } from "zustand/vanilla";

export type CentreState = {
  permission: NotificationPermission;
  shown: ScheduledNotice[];
  scheduled: ScheduledNotice[];
  unreportedTap: Notice["data"] | null;
};

export type NotificationCentre = Notifications & {
  store: StoreApi<CentreState>;
  ringWhatIsDue(): void;
  tap(id: string): void;
  reportTap(): void;
};

/** A phone's notification centre. What is scheduled rings by the phone's clock, offline too. */
export function createNotifications(now: () => number): NotificationCentre {
  const store = createStore<CentreState>(() => ({
    permission: "granted",
    shown: [],
    scheduled: [],
    unreportedTap: null,
  }));
  const tapListeners = new Set<(data: Notice["data"]) => void>();

  function withdraw(id: string): void {
    const others = (notices: ScheduledNotice[]): ScheduledNotice[] =>
      notices.filter((notice) => notice.id !== id);
    store.setState(({ shown, scheduled }) => ({
      shown: others(shown),
      scheduled: others(scheduled),
    }));
  }

  function show(notice: ScheduledNotice): void {
    withdraw(notice.id);
    const { permission, shown } = store.getState();
    if (permission === "granted") store.setState({ shown: [...shown, notice] });
  }

  function reportTap(): void {
    const data = store.getState().unreportedTap;
    if (!data || tapListeners.size === 0) return;
    store.setState({ unreportedTap: null });
    tapListeners.forEach((listener) => listener(data));
  }

  return {
    store,
    reportTap,
    openExactAlarmSettings: null,
    nameChannels: async () => {},
    permission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === "undetermined") store.setState({ permission: "granted" });
      return store.getState().permission;
    },
    show: async (notice) => show({ ...notice, at: now() }),
    async schedule(notice) {
      withdraw(notice.id);
      store.setState(({ scheduled }) => ({
        scheduled: [...scheduled, notice].sort((one, other) => one.at - other.at),
      }));
    },
    scheduledIds: async () => store.getState().scheduled.map(({ id }) => id),
    withdraw: async (id) => withdraw(id),
    onTap(listener) {
      tapListeners.add(listener);
      queueMicrotask(reportTap);
      return () => tapListeners.delete(listener);
    },
    ringWhatIsDue() {
      for (const notice of store.getState().scheduled) if (notice.at <= now()) show(notice);
    },
    tap(id) {
      const notice = store.getState().shown.find((one) => one.id === id);
      if (!notice) throw new Error(`No notification "${id}" is showing`);
      withdraw(id);
      store.setState({ unreportedTap: notice.data });
    },
  };
}
