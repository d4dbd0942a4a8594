import { DEMO_INVENTORY } from "@holdline/dev/inventory/demoAccount.ts";
import { MANAGERS } from "#test/accessRules.ts";
import { STOCK } from "./stock.ts";

const body = { items: STOCK };

export const access = {
  "GET /restaurants/{id}/catalog": { gets: MANAGERS },
  "PUT /restaurants/{id}/inventory-link": {
    gets: MANAGERS,
    request: () => ({ body: DEMO_INVENTORY }),
  },
  "DELETE /restaurants/{id}/inventory-link": { gets: MANAGERS },
  "POST /restaurants/{id}/catalog/refresh": {
    gets: MANAGERS,
    request: ({ id, manager }) =>
      manager.api.linkInventory({ params: { id }, body: DEMO_INVENTORY }),
  },
  "POST /restaurants/{id}/catalog/preview": {
    gets: MANAGERS,
    request: () => ({ file: new Blob(["SKU,Name\n1,Fries"]) }),
  },
  "POST /restaurants/{id}/catalog/items": { gets: MANAGERS, request: () => ({ body }) },
  "POST /restaurants/{id}/catalog/removals": { gets: MANAGERS, request: () => ({ body }) },
  "POST /areas/{id}/catalog-products": {
    gets: MANAGERS,
    async request({ id, manager }) {
      await manager.api.keepCatalogItems({ params: { id }, body });
      return { body };
    },
  },
};
