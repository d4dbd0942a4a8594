import { MINUTE_MS } from "@holdline/core";
import { useEffect, useRef } from "react";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { createTimer } from "#services/timer.ts";
import { together } from "#services/watchers.ts";
import { useAuth } from "./useAuth.ts";

export const IDLE_MS = 3 * MINUTE_MS;

/** Sends an idle shared device back to its PIN pad. Gives the function to call on each use. */
export function useIdleLock(): () => void {
  const { auth, thermometer } = useServices();
  const { system } = usePlatform();
  const { person, link } = useAuth();
  const watching = person !== null && link !== null;
  const postpone = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!watching) return;
    const lock = () => void auth.signOut();
    const timer = createTimer(system, lock);
    let usedAt: number;
    function noteUse(): void {
      usedAt = system.now();
      timer.restart(IDLE_MS);
    }
    noteUse();
    postpone.current = noteUse;

    return together(
      timer.cancel,
      thermometer.onButton(noteUse),
      // Timers stand still while the phone sleeps.
      system.onActiveChange(() => Math.abs(system.now() - usedAt) >= IDLE_MS && lock()),
      () => (postpone.current = null),
    );
  }, [watching, auth, thermometer, system]);

  return () => postpone.current?.();
}
