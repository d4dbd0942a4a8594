import { linkDevice, registerDevice } from "@holdline/dev/server/fixtures.ts";
import { DEVICES, MANAGERS, WITH_PASSWORD } from "#test/accessRules.ts";

export const access = {
  "POST /devices": { gets: WITH_PASSWORD, request: () => ({ body: { name: "Phone" } }) },
  "POST /device/check-in": { gets: DEVICES },
  "POST /auth/pin": {
    gets: { ...DEVICES, unlinked: 403 },
    request: (_, caller) => ({ body: { deviceId: caller.id, pin: "1234" } }),
  },
  "GET /restaurants/{id}/devices": { gets: MANAGERS },
  "PUT /restaurants/{id}/devices/{deviceId}": {
    gets: MANAGERS,
    request: async ({ callers }) => ({
      params: { deviceId: (await registerDevice(callers.manager)).id },
      body: {},
    }),
  },
  "DELETE /restaurants/{id}/devices/{deviceId}": {
    gets: MANAGERS,
    request: async (scene) => ({ params: { deviceId: (await linkDevice(scene)).id } }),
  },
};
