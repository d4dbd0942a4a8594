import { SECOND_MS, type Instant } from "@holdline/core";
import { useEffect, useState } from "react";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { createTimer } from "#services/timer.ts";

/** The app's time, read again every so often, and at once when the clock or the log changes. */
export function useNow(everyMs: number = 10 * SECOND_MS): Instant {
  const { clock, log } = useServices();
  const { system } = usePlatform();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = createTimer(system, tick);
    function tick(): void {
      setNow(clock.now());
      timer.restart(everyMs);
    }
    timer.restart(everyMs);
    const watchers = [
      timer.cancel,
      clock.store.subscribe(tick),
      log.store.subscribe(tick),
      system.onActiveChange(tick),
    ];
    return () => watchers.forEach((cancel) => cancel());
  }, [clock, log, system, everyMs]);

  return now;
}
