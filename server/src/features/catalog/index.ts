import { MINUTE_MS } from "@holdline/core";
import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { createInventoryClient, type InventoryOptions } from "./inventory/client.ts";
import { createKeySeal } from "./inventory/keySeal.ts";
import { createLinker } from "./inventory/linker.ts";
import { inventoryRoutes } from "./inventory/routes.ts";
import { catalogRoutes } from "./routes.ts";

/** What an entry point may hand in. */
export type CatalogOptions = InventoryOptions;

export function catalogFeature(parts: Base & CatalogOptions & { jwtSecret: string }): Feature {
  const client = createInventoryClient(parts);
  const linker = createLinker(parts, client, createKeySeal(parts.jwtSecret));
  return {
    routes: [catalogRoutes(parts), inventoryRoutes(parts, linker)],
    jobs: [{ name: "refresh catalogs", everyMs: MINUTE_MS, run: linker.refreshDue }],
    close: async () => client.close(),
  };
}
