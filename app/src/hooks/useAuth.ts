import { may, type Ability } from "@holdline/core";
import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { AuthState } from "#services/auth/state.ts";
import { useLastKnown } from "./useLastKnown.ts";

export function useAuth(): AuthState {
  return useStore(useServices().auth.store);
}

/** For screens inside a restaurant. */
export function useRestaurantId(): string {
  return useLastKnown(useAuth().restaurantId);
}

export function useMay(ability: Ability): boolean {
  const { person, role } = useAuth();
  return person !== null && role !== null && may({ role, method: person.method }, ability);
}
