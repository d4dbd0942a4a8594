import { randomUUID } from "node:crypto";
import {
  endpoints,
  minutesAfter,
  type Entry,
  type FactDraft,
  type SessionFact,
} from "@holdline/core";
import { authorize } from "#http/access.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { UserCaller } from "#http/caller.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { acceptFact, releaseFact, type FactParts } from "./accept.ts";
import { readingAsItStands, sessionAsItStands } from "./answers.ts";
import { findReadingEntry } from "./queries.ts";
import { heldDeliveries, listSetAside } from "./setAside.ts";

const REFUSALS_LISTED_MIN = 14 * 24 * 60;

/** The facts that a manager makes online. Asking for one that is already there changes nothing. */
export function managerRoutes(parts: FactParts): Routes {
  const { db, clock } = parts;
  const routes = createRoutes();

  async function declare(caller: UserCaller, draft: FactDraft<SessionFact>): Promise<void> {
    const at = clock.now();
    const offQueue = { deviceId: null, sequence: null, setupVersion: null, clock: null };
    const fact = { ...draft, ...offQueue, id: randomUUID(), at, authorId: caller.userId };
    await acceptFact(parts, caller, { fact, arrival: { receivedAt: at, deviceTime: null } });
  }

  async function managedReading(caller: UserCaller, id: string): Promise<Entry<"reading">> {
    await authorize(db, caller, "manage", "reading", id);
    return found(await findReadingEntry(db, id));
  }

  serve(routes, endpoints.approveReading, async ({ caller, params }) => {
    const reading = await managedReading(caller, params.id);
    const { approval } = await readingAsItStands(parts, reading);
    // Its author is refused even once someone else has approved it.
    if (!approval || reading.authorId === caller.userId) {
      await declare(caller, {
        kind: "approval",
        sessionId: reading.sessionId,
        readingId: reading.id,
      });
    }
    return readingAsItStands(parts, reading);
  });

  serve(routes, endpoints.voidReading, async ({ caller, params, body }) => {
    const reading = await managedReading(caller, params.id);
    const about = { sessionId: reading.sessionId, readingId: reading.id };
    await declare(caller, { kind: "void", ...about, ...body }).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.problem.reason === "reading_voided")) throw error;
    });
    return readingAsItStands(parts, reading);
  });

  serve(routes, endpoints.signOffSession, async ({ caller, params }) => {
    await authorize(db, caller, "manage", "session", params.id);
    if (!(await sessionAsItStands(parts, params.id)).signedOffAt) {
      await declare(caller, { kind: "sign_off", sessionId: params.id });
    }
    return sessionAsItStands(parts, params.id);
  });

  serve(routes, endpoints.listSetAside, async ({ caller, params }) => {
    await authorize(db, caller, "manage", "restaurant", params.id);
    return {
      facts: await listSetAside(db, params.id, minutesAfter(clock.now(), -REFUSALS_LISTED_MIN)),
    };
  });

  serve(routes, endpoints.acceptHeld, async ({ caller, params, body }) => {
    await authorize(db, caller, "manage", "restaurant", params.id);
    for (const delivery of await heldDeliveries(db, params.id, body.factIds))
      await releaseFact(parts, delivery);
    return {};
  });

  return routes;
}
