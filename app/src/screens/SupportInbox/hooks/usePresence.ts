import { PRESENCE_EVERY_MS } from "@holdline/core";
import { useEffect } from "react";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useApi } from "#hooks/useApi.ts";
import { bestEffort } from "#services/oneAtATime.ts";
import { createTimer } from "#services/timer.ts";

/** Makes support show as live for as long as the app is in front. */
export function usePresence(): void {
  const api = useApi();
  const { system } = usePlatform();

  useEffect(() => {
    const timer = createTimer(system, () => report(true));
    function report(present: boolean): void {
      if (present) timer.restart(PRESENCE_EVERY_MS);
      else timer.cancel();
      void bestEffort(api.setSupportPresence({ body: { present } }));
    }
    report(true);
    const watchers = [timer.cancel, system.onActiveChange(report)];
    return () => watchers.forEach((cancel) => cancel());
  }, [api, system]);
}
