import { SECOND_MS, toInstant, type Instant } from "@holdline/core";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import type { Cancel } from "#platform/system.ts";
import { createTimer } from "#services/timer.ts";
import { together } from "#services/watchers.ts";
import { useWhileInFront } from "./useWhileInFront.ts";

const USUAL_TICK_MS = 10 * SECOND_MS;

/** The app's time to the second. It redraws every so often, and at once when the clock is corrected. */
export function useNow(everyMs: number = USUAL_TICK_MS): Instant {
  const { clock } = useServices();
  const { system } = usePlatform();

  function subscribe(onChange: () => void): Cancel {
    const timer = createTimer(system, () => {
      timer.restart(everyMs);
      onChange();
    });
    timer.restart(everyMs);
    return together(timer.cancel, clock.store.subscribe(onChange), system.onActiveChange(onChange));
  }

  return useWhileInFront(subscribe, () => toInstant(new Date(clock.now()).setUTCMilliseconds(0)));
}
