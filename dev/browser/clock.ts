import { SECOND_MS, type Instant } from "@holdline/core";
import { fetchClockOffset } from "../web/devClock.ts";

const POLL_MS = 3 * SECOND_MS;
/** A smaller difference is the request's own delay, and following it would make the clock jitter. */
const MOVED_MS = 10 * SECOND_MS;

export type PhoneClock = {
  now(): number;
  /** Goes where the server's clock is about to go, and stops following it meanwhile. */
  jumpAhead(to: Instant): void;
  rejoinServer(): Promise<void>;
};

/** True time, for a phone, is the dev server's: moving that clock is time passing everywhere. */
export async function followDevClock(apiUrl: string): Promise<PhoneClock> {
  let setting = { offsetMs: 0, following: true };

  async function follow(toleranceMs: number): Promise<void> {
    const before = setting;
    // With the server away, the phone's clock runs on.
    const offsetMs = await fetchClockOffset(apiUrl).catch(() => before.offsetMs);
    const moved = Math.abs(offsetMs - before.offsetMs) > toleranceMs;
    if (moved && setting === before && before.following) setting = { offsetMs, following: true };
  }

  await follow(0);
  setInterval(() => void follow(MOVED_MS), POLL_MS);
  return {
    now: () => Date.now() + setting.offsetMs,
    jumpAhead(to) {
      setting = { offsetMs: Date.parse(to) - Date.now(), following: false };
    },
    rejoinServer() {
      setting = { ...setting, following: true };
      return follow(MOVED_MS);
    },
  };
}
