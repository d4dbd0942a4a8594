import { randomUUID } from "node:crypto";
import { ANY_TOKEN, MANAGERS, MEMBERS_AND_DEVICE } from "#test/accessRules.ts";

/** What a removed member or an unlinked device did beforehand is taken, and held for a manager. */
const KITCHEN = { ...ANY_TOKEN, franchisee: 403, outsider: 404, support: 404 };

const AT = "2027-03-01T10:45:00.000Z";

/** A device speaks for whoever registered it. */
const fact = (caller, content) => ({
  body: { id: randomUUID(), authorId: caller.owner?.id, at: AT, ...content },
});

const aboutFailure = (content) => ({
  gets: KITCHEN,
  request: async ({ log }, caller) => ({
    params: { id: (await log({ tempF: 120, source: "manual" })).id },
    ...fact(caller, content),
  }),
});

export const access = {
  "POST /devices/{id}/pairings": {
    gets: { ...MEMBERS_AND_DEVICE, crew: 404, manager: 404, franchisee: 404, unlinked: 403 },
    request: ({ device }, caller) => fact(caller, { serial: device.serial, pairedAt: AT }),
  },
  "POST /sessions/{id}/start": {
    gets: KITCHEN,
    request: ({ session: { areaId, date } }, caller) => fact(caller, { areaId, date }),
  },
  "POST /readings": {
    gets: KITCHEN,
    request: ({ reading: { sessionId, productId, tempF } }, caller) =>
      fact(caller, {
        sessionId,
        productId,
        tempF,
        capturedAt: AT,
        source: "manual",
        manualReason: "battery_dead",
      }),
  },
  "POST /readings/{id}/steps": aboutFailure({ stepIndex: 0 }),
  "POST /readings/{id}/batch": aboutFailure({ sameBatch: false }),
  "POST /readings/{id}/discard": aboutFailure({}),
  "POST /sessions/{id}/off-line": {
    gets: { ...KITCHEN, crew: 403 },
    request: ({ product }, caller) =>
      fact(caller, { productIds: [product().id], scope: "session", reason: "sold_out" }),
  },
  "POST /sessions/{id}/submit": {
    gets: KITCHEN,
    alone: true,
    request: (_, caller) => fact(caller, { submittedAt: AT }),
  },
  "POST /sessions/{id}/sign-off": {
    gets: MANAGERS,
    alone: true,
    request: async ({ submit }) => void (await submit()),
  },
  "POST /readings/{id}/approve": {
    gets: MANAGERS,
    request: async ({ log }) => ({ params: { id: (await log({ source: "manual" })).id } }),
  },
  "POST /readings/{id}/void": {
    gets: MANAGERS,
    request: () => ({ body: { reason: "Wrong pan" } }),
  },
  "GET /restaurants/{id}/changes": { gets: MEMBERS_AND_DEVICE },
  "GET /restaurants/{id}/set-aside": { gets: MANAGERS },
  "POST /restaurants/{id}/set-aside/accept": {
    gets: MANAGERS,
    request: () => ({ body: { factIds: [randomUUID()] } }),
  },
};
