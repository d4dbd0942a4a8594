import { MINUTE_MS } from "@holdline/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ServicePlatform } from "#platform/index.ts";
import type { Cancel } from "#platform/system.ts";
import type { Auth } from "../auth/auth.ts";
import { bestEffort } from "../oneAtATime.ts";
import { createTimer } from "../timer.ts";
import { together } from "../watchers.ts";
import { targetSchema, type Target } from "./target.ts";

/** Whoever enters a PIN later than this isn't the one who tapped. */
const WAITS_MS = 5 * MINUTE_MS;

/** Holds a tap through the launch, the PIN pad and a change of restaurant, until a screen takes it. */
export type Taps = {
  store: StoreApi<{ target: Target | null }>;
  open(target: Target): void;
  clear(): void;
  watch(): Cancel;
};

export function createTaps({ system, notifications }: ServicePlatform, auth: Auth): Taps {
  const store = createStore<{ target: Target | null }>(() => ({ target: null }));
  const expiry = createTimer(system, clear);

  function clear(): void {
    expiry.cancel();
    store.setState({ target: null });
  }

  function enterRestaurant(): void {
    const { target } = store.getState();
    const { person, memberships, restaurantId } = auth.store.getState();
    if (!target || !person || target.opens === "support") return;
    const wanted = target.restaurantId ?? restaurantId ?? memberships[0]?.restaurantId;
    const membership = memberships.find((one) => one.restaurantId === wanted);
    if (!membership) clear();
    else if (wanted !== restaurantId)
      void bestEffort(auth.chooseRestaurant(membership.restaurantId));
  }

  function open(target: Target): void {
    expiry.restart(WAITS_MS);
    store.setState({ target });
    enterRestaurant();
  }

  return {
    store,
    open,
    clear,
    watch: () =>
      together(
        notifications.onTap(({ target }) => target && open(targetSchema.parse(JSON.parse(target)))),
        auth.store.subscribe(enterRestaurant),
        expiry.cancel,
      ),
  };
}
