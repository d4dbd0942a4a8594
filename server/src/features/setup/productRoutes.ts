import { randomUUID } from "node:crypto";
import { endpoints, findArea, MAX_PRODUCTS, type Product, type Setup } from "@holdline/core";
import { found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { placeProduct } from "./areas.ts";
import { editSetup, requireWithin } from "./editSetup.ts";
import { editedProduct, newProduct } from "./productChoices.ts";
import { saveProduct, updateRule } from "./products.ts";

function productIn(setup: Setup, productId: string): Product {
  return found(setup.products.find(({ id }) => id === productId));
}

export function productRoutes(parts: Base): Routes {
  const routes = createRoutes();

  serve(routes, endpoints.addProduct, async (call) => {
    const { body } = call;
    const id = "productId" in body ? body.productId : randomUUID();
    const { setup } = await editSetup(parts, call, "area", async (tx, previous) => {
      const area = found(findArea(previous, call.params.id));
      if ("productId" in body) {
        await saveProduct(tx, previous.restaurantId, { ...productIn(previous, id), active: true });
      } else {
        requireWithin(MAX_PRODUCTS, previous.products.length + 1);
        const product = newProduct(previous, area.type, { ...body, id });
        await saveProduct(tx, previous.restaurantId, product);
      }
      await placeProduct(tx, area.id, id);
    });
    return { ...productIn(setup, id), setup };
  });

  serve(routes, endpoints.updateProduct, (call) =>
    editSetup(parts, call, "product", (tx, previous) => {
      const product = editedProduct(previous, productIn(previous, call.params.id), call.body);
      return saveProduct(tx, previous.restaurantId, product);
    }),
  );

  serve(routes, endpoints.updateRule, (call) =>
    editSetup(parts, call, "rule", (tx) => updateRule(tx, call.params.id, call.body)),
  );

  return routes;
}
