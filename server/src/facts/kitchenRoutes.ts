import {
  DEVICE_TIME_HEADER,
  endpoints,
  instantSchema,
  loggedReadings,
  type Receipt,
  type SessionFact,
} from "@holdline/core";
import type { Context } from "hono";
import { found } from "#http/ApiError.ts";
import type { Caller } from "#http/caller.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { acceptFact, type FactParts } from "./accept.ts";
import { sessionAsItStands } from "./answers.ts";
import { attribute } from "./authority.ts";
import { acceptPairing } from "./pairings.ts";
import { sessionIdOfReading } from "./setAside.ts";

type Sender = { caller: Caller; context: Context };
type Unattributed<F = SessionFact> = F extends SessionFact
  ? Omit<F, "authorId"> & { authorId?: string }
  : never;

/** The facts that a phone queues. */
export function kitchenRoutes(parts: FactParts): Routes {
  const { db, clock } = parts;
  const routes = createRoutes();

  function accept({ caller, context }: Sender, sent: Unattributed): Promise<Receipt> {
    const deviceTime = instantSchema.safeParse(context.req.header(DEVICE_TIME_HEADER)).data ?? null;
    const fact = { ...sent, ...attribute(caller, sent) };
    return acceptFact(parts, caller, { fact, arrival: { receivedAt: clock.now(), deviceTime } });
  }

  async function about(readingId: string): Promise<{ readingId: string; sessionId: string }> {
    return { readingId, sessionId: found(await sessionIdOfReading(db, readingId)) };
  }

  serve(routes, endpoints.recordPairing, async ({ caller, params, body }) => {
    const { pairedAt: at, ...sent } = { ...body, deviceId: params.id };
    const fact = {
      ...sent,
      kind: "pairing" as const,
      at,
      authorId: attribute(caller, sent).authorId,
    };
    return { receipt: await acceptPairing(db, fact, caller.deviceId === params.id, clock.now()) };
  });

  serve(routes, endpoints.recordStart, async ({ params, body, ...sender }) => ({
    receipt: await accept(sender, { ...body, kind: "start", sessionId: params.id }),
  }));

  serve(routes, endpoints.recordReading, async ({ body, ...sender }) => {
    const { capturedAt: at, ...sent } = body;
    const receipt = await accept(sender, { ...sent, kind: "reading", at });
    // As it stood on arrival, so that a replay gets the same answer whatever has happened since.
    const [reading] = loggedReadings(receipt.entry ? [receipt.entry] : [], receipt.receivedAt);
    return { ...reading, receipt };
  });

  serve(routes, endpoints.recordStep, async ({ params, body, ...sender }) => ({
    receipt: await accept(sender, { ...body, kind: "step", ...(await about(params.id)) }),
  }));

  serve(routes, endpoints.recordBatch, async ({ params, body, ...sender }) => ({
    receipt: await accept(sender, { ...body, kind: "batch", ...(await about(params.id)) }),
  }));

  serve(routes, endpoints.recordDiscard, async ({ params, body, ...sender }) => ({
    receipt: await accept(sender, { ...body, kind: "discard", ...(await about(params.id)) }),
  }));

  serve(routes, endpoints.recordOffLine, async ({ params, body, ...sender }) => ({
    receipt: await accept(sender, { ...body, kind: "off_line", sessionId: params.id }),
  }));

  serve(routes, endpoints.recordSubmit, async ({ params, body, ...sender }) => {
    const { submittedAt: at, ...sent } = body;
    const receipt = await accept(sender, { ...sent, kind: "submit", at, sessionId: params.id });
    return { ...(receipt.entry && (await sessionAsItStands(parts, params.id))), receipt };
  });

  return routes;
}
