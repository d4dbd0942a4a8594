import { randomUUID } from "node:crypto";
import {
  pushMessageSchema,
  type Alert,
  type AlertKind,
  type PushMessage,
  type SessionSummary,
} from "@holdline/core";
import type { Client } from "@holdline/dev/server/client.ts";
import { EventSourceParserStream } from "eventsource-parser/stream";
import { expect, onTestFinished } from "vitest";

/** A time in UTC on the tests' Monday, or on a later day of that March. */
export function at(time: string, day = 1) {
  return new Date(`2027-03-0${day}T${time}Z`).toISOString();
}

export async function alertsOf<Kind extends AlertKind>({ api }: { api: Client }, kind: Kind) {
  const { alerts } = await api.listAlerts({ query: {} });
  return alerts.filter((alert): alert is Alert<Kind> => alert.kind === kind);
}

export function start(
  { api }: { api: Client },
  { id, areaId, date }: SessionSummary,
  time: string,
) {
  return api.recordStart({ params: { id }, body: { id: randomUUID(), areaId, date, at: time } });
}

/** A device's stream, exactly as it comes, until the test ends. */
export async function listen(server: { url: string }, device: { token: string }) {
  const closing = new AbortController();
  onTestFinished(() => closing.abort());
  const { body } = await fetch(`${server.url}/alerts/stream`, {
    headers: { authorization: `Bearer ${device.token}` },
    signal: closing.signal,
  });
  const messages: PushMessage[] = [];
  const reading = body!
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .pipeTo(
      new WritableStream({
        write: ({ data }) => void messages.push(pushMessageSchema.parse(JSON.parse(data))),
      }),
    );
  const ended = Promise.allSettled([reading]);
  await expect.poll(() => messages).toContainEqual({ type: "connected" });

  return {
    messages,
    ended,
    alerts: () => messages.flatMap((message) => (message.type === "alerts" ? message.alerts : [])),
  };
}
