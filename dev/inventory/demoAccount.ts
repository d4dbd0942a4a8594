import type { CatalogItem, InventoryAccount } from "@holdline/core";

export const DEMO_INVENTORY: InventoryAccount = {
  accountId: "demo-kitchen",
  key: "demo-inventory-key",
};

export const DEMO_STOCK: CatalogItem[] = [
  "Bacon strips",
  "Beef patty",
  "Black beans",
  "Cheddar slices",
  "Chicken breast",
  "Chicken nuggets",
  "Chili",
  "Coleslaw",
  "Fish fillet",
  "French fries",
  "Guacamole",
  "Hash browns",
  "Jalapeños, sliced",
  "Lettuce, shredded",
  "Mac and cheese",
  "Milk",
  "Sausage patty",
  "Scrambled eggs",
  "Soft-serve mix",
  "Tomato slices",
].map((name, index) => ({ sku: String(410_020 + 35 * index), name }));
