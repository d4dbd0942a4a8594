import { z } from "zod";
import { phoneNumberSchema } from "../phoneNumber.ts";
import { idSchema, localeSchema, nameSchema, noteSchema, textSchema } from "../primitives.ts";
import { roleSchema } from "../roles.ts";
import { instantSchema, SECOND_MS } from "../time.ts";
import { emptySchema, idParamsSchema } from "./common.ts";
import type { Endpoint } from "./endpoint.ts";

export const SUPPORT_MESSAGE_LENGTH = 2000;
export const SUPPORT_PAGE_SIZE = 50;
/** Staff say this often that they are still there, and an open chat asks as often. */
export const PRESENCE_EVERY_MS = 15 * SECOND_MS;

/** All that support staff learn of a person. */
const customerSchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  locale: localeSchema,
  restaurants: z.array(z.object({ name: z.string(), role: roleSchema })),
});
export type Customer = z.infer<typeof customerSchema>;

const chatMessageSchema = z.object({
  id: idSchema,
  text: z.string(),
  sentAt: instantSchema,
  authorName: z.string(),
  fromStaff: z.boolean(),
  /** Four digits on a shared device are weak proof of who wrote it. */
  byPin: z.boolean(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const threadSummarySchema = z.object({
  id: idSchema,
  customer: customerSchema,
  lastText: z.string(),
  lastSentAt: instantSchema,
  /** When the first message that has no answer came. */
  waitingSince: instantSchema.nullable(),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

const callBackRequestSchema = z.object({
  name: nameSchema,
  phone: phoneNumberSchema,
  note: z.union([z.string().trim().max(0, { abort: true }), noteSchema]).default(""),
  locale: localeSchema,
});
export type CallBackRequest = z.infer<typeof callBackRequestSchema>;

const callBackSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  note: z.string(),
  locale: localeSchema,
  /** Null if they were signed out, and so could be anyone. */
  customer: customerSchema.nullable(),
  requestedAt: instantSchema,
  closedAt: instantSchema.nullable(),
  closedBy: z.string().nullable(),
});
export type CallBack = z.infer<typeof callBackSchema>;

const pageQuerySchema = z.object({
  page: z.coerce.number<number>().int().min(0).max(100_000).default(0),
});
const inboxPageSchema = z.object({ waiting: z.int(), more: z.boolean() });
/** `waiting` counts over all the pages. */
export type SupportPage<Item> = z.infer<typeof inboxPageSchema> & { items: Item[] };

export const supportEndpoints = {
  getSupportThread: {
    method: "get",
    path: "/support/threads/{id}",
    summary: "A person's chat with support, newest first; a thread has its person's id",
    params: idParamsSchema,
    query: z.object({ before: idSchema.optional() }),
    response: z.object({
      customer: customerSchema,
      live: z.boolean(),
      waiting: z.boolean(),
      items: z.array(chatMessageSchema),
      more: z.boolean(),
    }),
  },
  sendSupportMessage: {
    method: "post",
    path: "/support/threads/{id}/messages",
    summary: "Write in one's own thread or, as staff, answer one; safe to send again",
    params: idParamsSchema,
    body: z.object({ id: idSchema, text: textSchema(SUPPORT_MESSAGE_LENGTH) }),
    response: chatMessageSchema,
  },
  closeSupportThread: {
    method: "post",
    path: "/support/threads/{id}/close",
    summary: "Staff: stop a thread waiting, unless a message has come since this one",
    params: idParamsSchema,
    body: z.object({ lastMessageId: idSchema }),
    response: emptySchema,
  },
  listSupportThreads: {
    method: "get",
    path: "/support/threads",
    summary: "Staff: the threads, longest waiting first, then the latest of the rest",
    query: pageQuerySchema,
    response: inboxPageSchema.extend({ items: z.array(threadSummarySchema) }),
  },
  requestCallBack: {
    method: "post",
    path: "/support/call-backs",
    summary: "Ask for a call; a token, if one is sent, tells staff whose account asked",
    callers: "anyone",
    body: callBackRequestSchema,
    response: z.object({ live: z.boolean() }),
  },
  listCallBacks: {
    method: "get",
    path: "/support/call-backs",
    summary: "Staff: the call-back requests, longest waiting first, then the latest closed",
    query: pageQuerySchema,
    response: inboxPageSchema.extend({ items: z.array(callBackSchema) }),
  },
  closeCallBack: {
    method: "post",
    path: "/support/call-backs/{id}/close",
    summary: "Staff: mark a call-back request as done",
    params: idParamsSchema,
    response: emptySchema,
  },
  setSupportPresence: {
    method: "put",
    path: "/support/presence",
    summary: "Staff: say that the inbox is being watched, or no longer is",
    body: z.object({ present: z.boolean() }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
