import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { idSchema } from "../primitives.ts";
import { instantSchema } from "../time.ts";
import { emptySchema, idParamsSchema } from "./common.ts";
import type { Endpoint } from "./endpoint.ts";

/** A shift ends by itself this long after its person last signed in or opened a session. */
export const SHIFT_MIN = 12 * 60;
/** The stream is never silent for longer than this. */
export const HEARTBEAT_MS = 20_000;
export const ALERTS_PER_PAGE = 100;

const placeSchema = z.object({
  restaurantId: idSchema,
  restaurantName: z.string(),
  timezone: z.string(),
});
export type AlertPlace = z.infer<typeof placeSchema>;

const sessionSchema = z.object({
  id: idSchema,
  areaName: z.string(),
  date: localDateSchema,
  dueAt: instantSchema,
  deadline: instantSchema,
});
export type AlertSession = z.infer<typeof sessionSchema>;

const missedSessionSchema = sessionSchema.extend({
  started: z.boolean(),
  done: z.int(),
  /** Null until someone has opened the session. */
  total: z.int().nullable(),
  heldUpByRetemp: z.boolean(),
});
export type MissedSession = z.infer<typeof missedSessionSchema>;

const foodSchema = z.object({
  readingId: idSchema,
  productName: z.string(),
  areaName: z.string(),
  /** The end of its re-temp window. */
  deadline: instantSchema,
});
export type AlertFood = z.infer<typeof foodSchema>;

const digestPartSchema = placeSchema.extend({
  /** `submittedAt` is set for those that were finished late. */
  missed: z.array(sessionSchema.extend({ submittedAt: instantSchema.nullable() })),
  unresolved: z.array(foodSchema),
});
export type DigestPart = z.infer<typeof digestPartSchema>;

const settlementSchema = z.object({
  how: z.enum(["on_time", "late", "discarded", "resolved", "voided"]),
  at: instantSchema,
  by: z.string(),
});
export type Settlement = z.infer<typeof settlementSchema>;

const envelopeSchema = z.object({
  id: idSchema,
  /** When the thing happened, which after downtime is earlier than when it was noticed. */
  at: instantSchema,
  sessionIds: z.array(idSchema),
  /** By the id of the session or reading that has been dealt with since. */
  settlements: z.record(z.string(), settlementSchema),
  /** Goes up with each settlement. A device acknowledges each revision. */
  revision: z.int32(),
  read: z.boolean(),
  /** Whom it is for, of the device and the people signed in on it. */
  recipientIds: z.array(idSchema),
});
const atRestaurant = envelopeSchema.extend(placeSchema.shape);

export const alertSchema = z.discriminatedUnion("kind", [
  atRestaurant.extend({ kind: z.literal("reminder"), sessions: z.array(sessionSchema) }),
  atRestaurant.extend({
    kind: z.literal("missed"),
    sessions: z.array(missedSessionSchema),
    /** Set if the restaurant's linked devices had all gone quiet by the deadline. */
    silentSince: instantSchema.nullable(),
  }),
  atRestaurant.extend({ kind: z.literal("discard"), food: foodSchema }),
  envelopeSchema.extend({
    kind: z.literal("digest"),
    date: localDateSchema,
    restaurants: z.array(digestPartSchema),
  }),
  envelopeSchema.extend({
    kind: z.literal("support"),
    toStaff: z.boolean(),
    senderName: z.string(),
    excerpt: z.string(),
  }),
  envelopeSchema.extend({ kind: z.literal("test") }),
]);

type AnyAlert = z.infer<typeof alertSchema>;
export type AlertKind = AnyAlert["kind"];
/** It holds facts and no sentences: each phone words it in its reader's language. */
export type Alert<Kind extends AlertKind = AlertKind> = Extract<AnyAlert, { kind: Kind }>;
/** What sets one kind of alert apart from another. */
export type AlertContent<A extends Alert = Alert> = A extends Alert
  ? Omit<A, keyof typeof envelopeSchema.shape>
  : never;

export const pushMessageSchema = z.discriminatedUnion("type", [
  /** Opens each stream. Changes may have been missed until now. */
  z.object({ type: z.literal("connected") }),
  z.object({ type: z.literal("alerts"), alerts: z.array(alertSchema) }),
  /** The restaurant's log or setup has something new to pull. */
  z.object({ type: z.literal("changed"), restaurantId: idSchema }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The latest word on whether someone is at work. A later `since` replaces an earlier. */
export const shiftSchema = z.object({
  restaurantId: idSchema,
  onShift: z.boolean(),
  since: instantSchema,
});
export type Shift = z.infer<typeof shiftSchema>;

export const alertEndpoints = {
  listAlerts: {
    method: "get",
    path: "/alerts",
    summary: "The alerts of the caller and of the device in their hand, newest first",
    callers: "userOrDevice",
    query: z.object({ before: idSchema.optional() }),
    response: z.object({ alerts: z.array(alertSchema), more: z.boolean() }),
  },
  markAlertsRead: {
    method: "post",
    path: "/alerts/read",
    summary: "Mark alerts as read",
    callers: "userOrDevice",
    body: z.object({ ids: z.array(idSchema).max(1000) }),
    response: emptySchema,
  },
  streamAlerts: {
    method: "get",
    path: "/alerts/stream",
    summary: "Server-sent events: alerts that this device hasn't acknowledged, and news of changes",
    callers: "device",
    response: pushMessageSchema,
    responseType: "text/event-stream",
  },
  collectAlerts: {
    method: "get",
    path: "/alerts/waiting",
    summary: "The newest alerts that this device hasn't acknowledged",
    callers: "device",
    response: z.object({ alerts: z.array(alertSchema) }),
  },
  acknowledgeAlerts: {
    method: "post",
    path: "/alerts/acknowledge",
    summary: "Stop delivering these alerts to this device",
    callers: "device",
    body: z.object({
      alerts: z.array(envelopeSchema.pick({ id: true, revision: true })).max(ALERTS_PER_PAGE),
    }),
    response: emptySchema,
  },
  sendTestAlert: {
    method: "post",
    path: "/alerts/test",
    summary: "Send this device an alert by the way that real ones take",
    callers: "device",
    response: z.object({ id: idSchema }),
  },
  listShifts: {
    method: "get",
    path: "/shifts",
    summary: "The latest word on the caller's shift at each of their restaurants",
    response: z.object({ shifts: z.array(shiftSchema) }),
  },
  setShift: {
    method: "put",
    path: "/restaurants/{id}/shift",
    summary: "Begin or end the caller's shift; `since` is for a phone that was offline",
    params: idParamsSchema,
    body: z.object({ onShift: z.boolean(), since: instantSchema.optional() }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
