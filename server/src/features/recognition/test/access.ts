import { uniquePhoto } from "@holdline/dev/server/fixtures.ts";
import { MANAGERS, MEMBERS_AND_DEVICE } from "#test/accessRules.ts";

/** This server has no model, so whoever is let through hears that recognition is off. */
const LET_THROUGH = { crew: 503, manager: 503, pin: 503, device: 503 };

export const access = {
  "POST /recognize": {
    gets: { ...MEMBERS_AND_DEVICE, ...LET_THROUGH, franchisee: 403 },
    request: async ({ area }) => ({ file: await uniquePhoto(), fields: { areaId: area().id } }),
  },
  "GET /restaurants/{id}/recognition": { gets: MEMBERS_AND_DEVICE },
  "GET /products/{id}/examples": { gets: MANAGERS },
  "POST /products/{id}/examples": {
    gets: MANAGERS,
    request: async () => ({ file: await uniquePhoto() }),
  },
  "DELETE /examples/{id}": {
    gets: MANAGERS,
    request: async ({ log }) => ({ params: { id: (await log()).id } }),
  },
};
