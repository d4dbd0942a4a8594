import { endpoints } from "@holdline/core";
import type { Base } from "#http/base.ts";
import { idOf } from "#http/caller.ts";
import { createRateLimit } from "#http/rateLimit.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { managedRestaurant } from "../managedRestaurant.ts";
import type { Linker } from "./linker.ts";

export function inventoryRoutes({ db }: Base, linker: Linker): Routes {
  const routes = createRoutes();
  // The inventory service sees only our address, so it can't tell who is guessing at keys.
  const reads = createRateLimit(db, { name: "inventory", tries: 60, perSeconds: 15 * 60 });

  serve(routes, endpoints.linkInventory, async (call) => {
    const id = await managedRestaurant(db, call);
    await reads.spend(idOf(call.caller));
    await linker.link(id, call.body);
    return {};
  });

  serve(routes, endpoints.refreshCatalog, async (call) => {
    const id = await managedRestaurant(db, call);
    await reads.spend(idOf(call.caller));
    await linker.refresh(id);
    return {};
  });

  serve(routes, endpoints.unlinkInventory, async (call) => {
    await linker.unlink(await managedRestaurant(db, call));
    return {};
  });

  return routes;
}
