import { Image } from "expo-image";
import { useEffect } from "react";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { visibleRestaurantIds, type AuthState } from "#services/auth/state.ts";

/**
 * Downloaded photos go when their restaurant's log does. A shared device keeps its own kitchen's from
 * one person to the next, so that the product list has its thumbnails inside the cooler.
 */
export function usePhotoCacheWipe(): void {
  const { store } = useServices().auth;
  useEffect(() => {
    wipeUnlessVisible(store.getState(), store.getState());
    return store.subscribe(wipeUnlessVisible);
  }, [store]);
}

function wipeUnlessVisible(state: AuthState, before: AuthState): void {
  const visible = visibleRestaurantIds(state);
  if (visible.length > 0 && visibleRestaurantIds(before).every((id) => visible.includes(id)))
    return;
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
