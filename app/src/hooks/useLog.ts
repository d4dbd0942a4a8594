import {
  correctionOf,
  failuresIn,
  isUnresolved,
  sessionState,
  type Correction,
  type Entry,
  type SessionState,
  type Setup,
} from "@holdline/core";
import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { LogState } from "#services/log/logbook.ts";
import { findSession, sessionStates } from "#services/log/sessions.ts";
import { useLastKnown } from "./useLastKnown.ts";
import { useNow } from "./useNow.ts";

export function useLog(): LogState {
  return useStore(useServices().log.store);
}

/** For screens inside a restaurant, which open only once its setup is on the phone. */
export function useSetup(): Setup {
  return useLastKnown(useStore(useServices().log.store, (log) => log.setup));
}

export function useEntries(): Entry[] {
  return useLog().entries;
}

export function useSessions(): SessionState[] {
  return sessionStates(useSetup(), useEntries(), useNow());
}

export function useSession(sessionId: string): SessionState | undefined {
  const setup = useSetup();
  const entries = useEntries();
  const now = useNow();
  const session = findSession(setup, entries, sessionId, now);
  return session && sessionState(session, setup, entries, now);
}

/** Those that someone still has to act on, oldest first. */
export function useUnresolvedCorrections(): Correction[] {
  const entries = useEntries();
  const now = useNow();
  return failuresIn(entries)
    .map((failed) => correctionOf(failed, entries, now))
    .filter(isUnresolved);
}
