import type { Fact, Receipt } from "@holdline/core";
import { match } from "ts-pattern";
import { AppError, hasStatus } from "#api/AppError.ts";
import type { Api } from "#api/client.ts";

/** The server has heard the fact and said no. Asking again would change nothing. */
const REFUSING = [403, 404, 409, 413, 422];

/** A receipt or a refusal. */
export type Answer = Receipt | AppError;

/** Rejects with whatever calls for another try. */
export function sendFact(api: Api, fact: Fact, signal?: AbortSignal): Promise<Answer> {
  return receiptFor(api, fact, signal).catch((error: unknown) => {
    if (hasStatus(error, ...REFUSING)) return error;
    throw error;
  });
}

/** With the device's token, so that the queue drains whoever is signed in. */
async function receiptFor(api: Api, fact: Fact, signal?: AbortSignal): Promise<Receipt> {
  const to = <Body>(id: string, body: Body) => ({
    as: "device" as const,
    params: { id },
    body,
    signal,
  });
  const { receipt } = await match(fact)
    .returnType<Promise<{ receipt: Receipt }>>()
    .with({ kind: "pairing" }, ({ at, ...rest }) =>
      api.recordPairing(to(rest.deviceId, { ...rest, pairedAt: at })),
    )
    .with({ kind: "start" }, (start) => api.recordStart(to(start.sessionId, start)))
    .with({ kind: "reading" }, ({ at, ...rest }) =>
      api.recordReading(to(rest.id, { ...rest, capturedAt: at })),
    )
    .with({ kind: "step" }, (step) => api.recordStep(to(step.readingId, step)))
    .with({ kind: "batch" }, (batch) => api.recordBatch(to(batch.readingId, batch)))
    .with({ kind: "discard" }, (discard) => api.recordDiscard(to(discard.readingId, discard)))
    .with({ kind: "off_line" }, (offLine) => api.recordOffLine(to(offLine.sessionId, offLine)))
    .with({ kind: "submit" }, ({ at, ...rest }) =>
      api.recordSubmit(to(rest.sessionId, { ...rest, submittedAt: at })),
    )
    .with({ kind: "approval" }, { kind: "void" }, { kind: "sign_off" }, ({ kind }) => {
      throw new Error(`A manager makes each ${kind} online, not through the queue.`);
    })
    .exhaustive();

  if (receipt.factId !== fact.id)
    throw new AppError("unreachable", { message: "The answer was for another fact" });
  return receipt;
}
