import { randomUUID } from "node:crypto";
import { MANAGERS, MEMBERS, SIGNED_IN, WITH_PASSWORD } from "#test/accessRules.ts";

const edit = (body) => ({ gets: MANAGERS, request: () => ({ body }) });

export const access = {
  "GET /restaurants": { gets: SIGNED_IN },
  "POST /restaurants": {
    gets: WITH_PASSWORD,
    request: () => ({ body: { name: "Annex", timezone: "UTC", unit: "F" } }),
  },
  "GET /restaurants/{id}/setup": { gets: MEMBERS },
  "GET /restaurants/{id}/display-code": { gets: MANAGERS },
  "POST /restaurants/{id}/display-code": { gets: MANAGERS },
  "PATCH /restaurants/{id}": edit({ unit: "C" }),
  "PATCH /restaurants/{id}/closed-dates": edit({ add: ["2027-12-25"] }),
  "POST /restaurants/{id}/areas": edit({ name: "Walk-in", type: "cold_hold" }),
  "PUT /restaurants/{id}/area-order": edit({ areaIds: [] }),
  "PATCH /areas/{id}": edit({ name: "Grill" }),
  "PUT /areas/{id}/schedule": edit({ timesOfDay: ["12:00"] }),
  "POST /areas/{id}/products": edit({ name: "Fries" }),
  "PUT /areas/{id}/product-order": edit({ productIds: [] }),
  "DELETE /areas/{id}/products/{productId}": {
    gets: MANAGERS,
    request: () => ({ params: { productId: randomUUID() } }),
  },
  "PATCH /products/{id}": edit({ minF: 140 }),
  "PATCH /rules/{id}": edit({ reTempWithinMin: 60 }),
};
