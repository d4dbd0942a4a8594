import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { PreferenceState } from "#services/preferences.ts";

export function usePreferences(): PreferenceState {
  return useStore(useServices().preferences.store);
}
