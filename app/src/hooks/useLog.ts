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
import { findSession, sessionStates } from "#services/log/sessions.ts";
import { useLastKnown } from "./useLastKnown.ts";
import { useNow } from "./useNow.ts";
import { useWhileInFront } from "./useWhileInFront.ts";

/** For screens inside a restaurant, which open only once its setup is on the phone. */
export function useSetup(): Setup {
  return useLastKnown(useStore(useServices().log.store, (log) => log.setup));
}

export function useEntries(): Entry[] {
  const { store } = useServices().log;
  return useWhileInFront(store.subscribe, () => store.getState().entries);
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
