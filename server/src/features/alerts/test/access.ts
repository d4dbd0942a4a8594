import { ANY_TOKEN, DEVICES, MEMBERS, SIGNED_IN } from "#test/accessRules.ts";

export const access = {
  "GET /alerts": { gets: ANY_TOKEN },
  "POST /alerts/read": { gets: ANY_TOKEN, request: () => ({ body: { ids: [] } }) },
  "GET /alerts/stream": { gets: DEVICES },
  "GET /alerts/waiting": { gets: DEVICES },
  "POST /alerts/acknowledge": { gets: DEVICES, request: () => ({ body: { alerts: [] } }) },
  "POST /alerts/test": { gets: DEVICES },
  "GET /shifts": { gets: SIGNED_IN },
  "PUT /restaurants/{id}/shift": {
    gets: { ...MEMBERS, franchisee: 403 },
    request: () => ({ body: { onShift: true } }),
  },
};
