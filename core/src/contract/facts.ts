import { z } from "zod";
import { entrySchema } from "../facts/entry.ts";
import { factSchema, factSchemas, photoKeySchema } from "../facts/fact.ts";
import { REFUSALS, refusalSchema, type Refusal } from "../facts/refusals.ts";
import { idSchema, noteSchema } from "../primitives.ts";
import { setupSchema } from "../setup/setup.ts";
import { loggedReadingSchema } from "../state/loggedReading.ts";
import { instantSchema } from "../time.ts";
import { emptySchema, idParamsSchema } from "./common.ts";
import type { Endpoint, Problems } from "./endpoint.ts";
import { sessionSummarySchema } from "./sessions.ts";

/** On a request: the device's own, uncorrected clock, which shows whether it has been changed. */
export const DEVICE_TIME_HEADER = "x-device-time";
/** On every answer: the server's clock, from which the app learns its offset. */
export const SERVER_TIME_HEADER = "x-server-time";

export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;

export const receiptSchema = z.object({
  factId: idSchema,
  /** Held: its author was removed or its device unlinked, so it waits for a manager. */
  standing: z.enum(["accepted", "held"]),
  receivedAt: instantSchema,
  /** Null for a pairing and for a held fact. */
  entry: entrySchema.nullable(),
});
/** The server's word that it has a fact for good. */
export type Receipt = z.infer<typeof receiptSchema>;

const receipt = { receipt: receiptSchema };
const receiptOnly = z.object(receipt);

/** Left out, the author is whoever the token names. A device's token needs it. */
const author = { authorId: idSchema.optional() };
/** A note that was left blank is no note. */
const typedNoteSchema = z
  .string()
  .nullish()
  .transform((note) => note?.trim() || null)
  .pipe(noteSchema.nullable());
const inSessionPath = { kind: true, sessionId: true } as const;
const inReadingPath = { ...inSessionPath, readingId: true } as const;

export const holdReasonSchema = z.enum([
  "author_removed",
  "device_unlinked",
  "password_changed",
  "follows_held",
]);
export type HoldReason = z.infer<typeof holdReasonSchema>;

const setAsideSchema = z.object({
  fact: factSchema,
  standing: z.enum(["held", "refused"]),
  reason: z.union([holdReasonSchema, refusalSchema]),
  authorName: z.string(),
  deviceName: z.string().nullable(),
  receivedAt: instantSchema,
});
export type SetAsideFact = z.infer<typeof setAsideSchema>;

export const factEndpoints = {
  uploadPhoto: {
    method: "post",
    path: "/media",
    summary: "Store a photo; the same bytes give the same key",
    callers: "userOrDevice",
    upload: { file: "photo", maxBytes: MAX_PHOTO_BYTES },
    response: z.object({ photoKey: photoKeySchema }),
  },
  recordPairing: {
    method: "post",
    path: "/devices/{id}/pairings",
    summary: "Record that a device was paired with a thermometer",
    callers: "userOrDevice",
    params: idParamsSchema,
    body: factSchemas.pairing
      .omit({ kind: true, deviceId: true, at: true })
      .extend({ ...author, pairedAt: instantSchema }),
    response: receiptOnly,
  },
  recordStart: {
    method: "post",
    path: "/sessions/{id}/start",
    summary: "Open a scheduled session, or begin an extra check under a new id",
    callers: "userOrDevice",
    params: idParamsSchema,
    body: factSchemas.start.omit(inSessionPath).extend(author),
    response: receiptOnly,
  },
  recordReading: {
    method: "post",
    path: "/readings",
    summary: "Log a temperature",
    callers: "userOrDevice",
    body: factSchemas.reading
      .omit({ kind: true, at: true })
      .extend({ ...author, capturedAt: instantSchema, manualNote: typedNoteSchema }),
    response: z.union([loggedReadingSchema.extend(receipt), receiptOnly]),
  },
  recordStep: {
    method: "post",
    path: "/readings/{id}/steps",
    summary: "Tick a corrective step",
    callers: "userOrDevice",
    params: idParamsSchema,
    body: factSchemas.step.omit(inReadingPath).extend(author),
    response: receiptOnly,
  },
  recordBatch: {
    method: "post",
    path: "/readings/{id}/batch",
    summary: "Say whether failed food is the batch that was reheated earlier",
    callers: "userOrDevice",
    params: idParamsSchema,
    body: factSchemas.batch.omit(inReadingPath).extend(author),
    response: receiptOnly,
  },
  recordDiscard: {
    method: "post",
    path: "/readings/{id}/discard",
    summary: "Confirm that failed food was thrown out or refused",
    callers: "userOrDevice",
    params: idParamsSchema,
    body: factSchemas.discard.omit(inReadingPath).extend(author),
    response: receiptOnly,
  },
  recordOffLine: {
    method: "post",
    path: "/sessions/{id}/off-line",
    summary: "Take products off the line",
    callers: "userOrDevice",
    params: idParamsSchema,
    body: factSchemas.off_line.omit(inSessionPath).extend({ ...author, note: typedNoteSchema }),
    response: receiptOnly,
  },
  recordSubmit: {
    method: "post",
    path: "/sessions/{id}/submit",
    summary: "Submit a session",
    callers: "userOrDevice",
    params: idParamsSchema,
    body: factSchemas.submit
      .omit({ ...inSessionPath, at: true })
      .extend({ ...author, submittedAt: instantSchema }),
    response: z.union([sessionSummarySchema.extend(receipt), receiptOnly]),
  },
  approveReading: {
    method: "post",
    path: "/readings/{id}/approve",
    summary: "Approve someone else's manual reading",
    params: idParamsSchema,
    response: loggedReadingSchema,
  },
  voidReading: {
    method: "post",
    path: "/readings/{id}/void",
    summary: "Strike a reading through",
    params: idParamsSchema,
    body: z.object({ reason: noteSchema }),
    response: loggedReadingSchema,
  },
  signOffSession: {
    method: "post",
    path: "/sessions/{id}/sign-off",
    summary: "Sign off a submitted or missed session",
    params: idParamsSchema,
    response: sessionSummarySchema,
  },
  pullChanges: {
    method: "get",
    path: "/restaurants/{id}/changes",
    summary: "The recent entries after a cursor, and the setup if it has changed",
    callers: "userOrDevice",
    params: idParamsSchema,
    query: z.object({
      cursor: z.coerce.number<number>().int().nonnegative().default(0),
      setupVersion: z.coerce.number<number>().int().optional(),
    }),
    response: z.object({
      setup: setupSchema.nullable(),
      entries: z.array(entrySchema),
      cursor: z.int(),
      more: z.boolean(),
    }),
  },
  listSetAside: {
    method: "get",
    path: "/restaurants/{id}/set-aside",
    summary: "Facts that wait for a manager, and recent refused ones",
    params: idParamsSchema,
    response: z.object({ facts: z.array(setAsideSchema) }),
  },
  acceptHeld: {
    method: "post",
    path: "/restaurants/{id}/set-aside/accept",
    summary: "Let held facts into the log, in their order of arrival",
    params: idParamsSchema,
    body: z.object({ factIds: z.array(idSchema).min(1).max(500) }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;

const refusalProblems = Object.fromEntries(
  Object.entries(REFUSALS).map(([reason, message]) => [reason, { status: 422, message }]),
) as Record<Refusal, { status: 422; message: string }>;

export const factProblems = {
  ...refusalProblems,
  not_permitted: { status: 403, message: REFUSALS.not_permitted },
  own_reading: { status: 403, message: REFUSALS.own_reading },
  id_taken: { status: 409, message: "Something else has been stored under this id." },
  unknown_setup_version: { status: 422, message: "The restaurant has no such setup version." },
  unknown_device: { status: 422, message: "The author has not used this device." },
  not_an_image: { status: 415, message: "The file is not a whole JPEG, PNG or WebP picture." },
  too_many_pixels: { status: 413, message: "The picture has too many pixels." },
} as const satisfies Problems;
