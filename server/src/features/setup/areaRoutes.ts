import { randomUUID } from "node:crypto";
import { endpoints, findArea, MAX_AREAS } from "@holdline/core";
import { found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import {
  insertArea,
  orderAreas,
  orderProducts,
  removeProduct,
  saveSchedule,
  updateArea,
} from "./areas.ts";
import { editSetup, requireWithin } from "./editSetup.ts";

export function areaRoutes(parts: Base): Routes {
  const routes = createRoutes();

  serve(routes, endpoints.addArea, async (call) => {
    const id = randomUUID();
    const { setup } = await editSetup(parts, call, "restaurant", (tx, { areas }) => {
      requireWithin(MAX_AREAS, areas.length + 1);
      return insertArea(tx, call.params.id, { ...call.body, id });
    });
    return { ...found(findArea(setup, id)), setup };
  });

  serve(routes, endpoints.reorderAreas, (call) =>
    editSetup(parts, call, "restaurant", (tx) => orderAreas(tx, call.params.id, call.body.areaIds)),
  );

  serve(routes, endpoints.updateArea, (call) =>
    editSetup(parts, call, "area", (tx) => updateArea(tx, call.params.id, call.body)),
  );

  serve(routes, endpoints.setSchedule, (call) =>
    editSetup(parts, call, "area", (tx) => saveSchedule(tx, call.params.id, call.body)),
  );

  serve(routes, endpoints.reorderProducts, (call) =>
    editSetup(parts, call, "area", (tx) => orderProducts(tx, call.params.id, call.body.productIds)),
  );

  serve(routes, endpoints.removeProduct, (call) =>
    editSetup(parts, call, "area", (tx) =>
      removeProduct(tx, call.params.id, call.params.productId),
    ),
  );

  return routes;
}
