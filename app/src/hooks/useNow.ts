import { SECOND_MS, type Instant } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { createTimer } from "#services/timer.ts";
import { together } from "#services/watchers.ts";

const USUAL_TICK_MS = 10 * SECOND_MS;

/**
 * The app's time. While the screen is in front, it is read again every so often, and at once when the
 * clock or the log changes.
 */
export function useNow(everyMs: number = USUAL_TICK_MS): Instant {
  const { clock, log } = useServices();
  const { system } = usePlatform();
  const navigation = useNavigation();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = createTimer(system, tick);
    function tick(): void {
      if (!navigation.isFocused()) return;
      setNow(clock.now());
      timer.restart(everyMs);
    }
    timer.restart(everyMs);
    return together(
      timer.cancel,
      clock.store.subscribe(tick),
      log.store.subscribe(tick),
      system.onActiveChange(tick),
      navigation.addListener("focus", tick),
    );
  }, [clock, log, system, navigation, everyMs]);

  return now;
}
