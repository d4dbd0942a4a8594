import { randomUUID } from "node:crypto";
import {
  AREA_HOLDING,
  holdingOf,
  itemKey,
  MAX_PRODUCTS,
  productFinder,
  type Area,
  type CatalogItem,
  type Holding,
  type Product,
  type Setup,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { placeProduct } from "#features/setup/areas.ts";
import { requireWithin } from "#features/setup/editSetup.ts";
import { newProduct } from "#features/setup/productChoices.ts";
import { saveProduct } from "#features/setup/products.ts";
import { found } from "#http/ApiError.ts";
import { itemsWithSkus } from "./items.ts";

type Choice = { items: CatalogItem[]; holding?: Holding };

/**
 * An item is one product for each way of holding it. So chicken frozen and chicken held hot have
 * limits of their own, while two hot lines share a product and what the camera has learned of it.
 */
export async function addToArea(
  tx: Sql,
  setup: Setup,
  area: Area,
  { items, holding }: Choice,
): Promise<void> {
  const listed = await itemsWithSkus(
    tx,
    setup.restaurantId,
    items.map(({ sku }) => sku),
  );
  const listedByKey = new Map(listed.map((item) => [itemKey(item), item]));
  const madeFrom = productFinder(listed, setup.products);
  const products = [...setup.products];

  function heldAlike(product: Product): boolean {
    return holdingOf(product) === (holding ?? AREA_HOLDING[area.type]);
  }

  function make({ sku, name }: CatalogItem): Product {
    const given = { id: randomUUID(), name, catalogSku: sku, holding };
    const product = newProduct({ ...setup, products }, area.type, given);
    requireWithin(MAX_PRODUCTS, products.push(product));
    return product;
  }

  // A delivery that fails is refused, which is no remedy for food that is already in the kitchen.
  const refusal = setup.rules.find(({ kind }) => kind === "refuse");
  function ruleSuits({ correctiveRuleId }: Product): boolean {
    return (correctiveRuleId === refusal?.id) === (area.type === "receiving");
  }

  for (const key of new Set(items.map(itemKey))) {
    const item = found(listedByKey.get(key));
    const alike = madeFrom(item).filter(heldAlike);
    const product =
      alike.find(({ id }) => area.productIds.includes(id)) ?? alike.find(ruleSuits) ?? make(item);
    await saveProduct(tx, setup.restaurantId, { ...product, active: true });
    await placeProduct(tx, area.id, product.id);
  }
}
