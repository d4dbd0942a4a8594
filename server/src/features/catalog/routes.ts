import { endpoints, findArea } from "@holdline/core";
import { editSetup } from "#features/setup/editSetup.ts";
import { found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { addToArea } from "./addToArea.ts";
import { readGuide } from "./guide/readGuide.ts";
import type { InventoryOptions } from "./inventory/client.ts";
import { findLink } from "./inventory/links.ts";
import { changeCatalog, keepGuideItems, listItems, removeGuideItems } from "./items.ts";
import { managedRestaurant } from "./managedRestaurant.ts";

export function catalogRoutes(parts: Base & InventoryOptions): Routes {
  const { db, inventoryUrl } = parts;
  const routes = createRoutes();

  serve(routes, endpoints.getCatalog, async (call) => {
    const id = await managedRestaurant(db, call);
    const [link = null, items] = await Promise.all([findLink(db, id), listItems(db, id)]);
    return { linkable: inventoryUrl !== undefined, link, items };
  });

  serve(routes, endpoints.previewOrderGuide, async (call) => {
    await managedRestaurant(db, call);
    return readGuide(Buffer.from(await call.file.arrayBuffer()));
  });

  serve(routes, endpoints.keepCatalogItems, async (call) => {
    const id = await managedRestaurant(db, call);
    await changeCatalog(db, id, (tx) => keepGuideItems(tx, id, call.body.items));
    return {};
  });

  serve(routes, endpoints.removeCatalogItems, async (call) => {
    const id = await managedRestaurant(db, call);
    await changeCatalog(db, id, (tx) => removeGuideItems(tx, id, call.body.items));
    return {};
  });

  serve(routes, endpoints.addCatalogProducts, (call) =>
    editSetup(parts, call, "area", (tx, setup) =>
      addToArea(tx, setup, found(findArea(setup, call.params.id)), call.body),
    ),
  );

  return routes;
}
