import type { Cancel } from "./system.ts";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export type Notice = {
  /** A notice replaces any earlier one with its id, scheduled or shown. */
  id: string;
  title: string;
  body: string;
  quiet: boolean;
  data: Record<string, string>;
};

/** `at` is in epoch milliseconds by the phone's own clock. */
export type ScheduledNotice = Notice & { at: number };

export type Notifications = {
  /** Android lists the two channels in its settings under these names. */
  nameChannels(names: { loud: string; quiet: string }): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Null where the system has no such setting. No library can read its value. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  show(notice: Notice): Promise<void>;
  schedule(notice: ScheduledNotice): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Cancels it if it is still to come, and takes it off the screen if it has been shown. */
  withdraw(id: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onTap(listener: (data: Notice["data"]) => void): Cancel;
};
