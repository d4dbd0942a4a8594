import {
  endpoints,
  HEARTBEAT_MS,
  pushMessageSchema,
  SECOND_MS,
  type PushMessage,
} from "@holdline/core";
import { createParser } from "eventsource-parser";
import type { Network } from "#platform/network.ts";
import type { PushGateway } from "#platform/push.ts";
import type { Cancel, System } from "#platform/system.ts";
import { backoffMs } from "../backoff.ts";
import { bestEffort } from "../oneAtATime.ts";
import { createTimer } from "../timer.ts";
import { together } from "../watchers.ts";

const DEAD_AFTER_MS = 2.5 * HEARTBEAT_MS;
const RETRY = { firstMs: SECOND_MS, longestMs: 30 * SECOND_MS };

export type StreamPlatform = {
  apiUrl: string;
  network: Pick<Network, "openStream" | "onChange">;
  system: Pick<System, "after" | "random" | "onActiveChange">;
};

/** The production gateway: server-sent events from our own server. The token names the device. */
export function createStreamGateway(
  { apiUrl, network, system }: StreamPlatform,
  deviceToken: () => Promise<string>,
): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();

  function dispatch({ data }: { data: string }): void {
    const message = pushMessageSchema.parse(JSON.parse(data));
    for (const handle of handlers) handle(message);
  }

  async function read(signal: AbortSignal, onHeartbeat: () => void): Promise<void> {
    const { status, body } = await network.openStream(apiUrl + endpoints.streamAlerts.path, {
      headers: { Accept: "text/event-stream", Authorization: `Bearer ${await deviceToken()}` },
      signal,
    });
    if (status !== 200 || body === null) return;
    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: dispatch, onComment: onHeartbeat });
    for (;;) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  function stayConnected(): Cancel {
    const reconnect = createTimer(system, connect);
    let attempt = new AbortController();
    let failures = 0;

    // Wi-Fi that drops ends no connection. Only the missing heartbeat tells.
    function hearHeartbeat(): void {
      failures = 0;
      reconnect.restart(DEAD_AFTER_MS);
    }

    async function connect(): Promise<void> {
      attempt.abort();
      attempt = new AbortController();
      const { signal } = attempt;
      reconnect.restart(DEAD_AFTER_MS);
      await bestEffort(read(signal, hearHeartbeat));
      if (signal.aborted) return;
      reconnect.restart(backoffMs(RETRY, failures++, system.random()));
    }

    void connect();
    return together(
      network.onChange((connected) => connected && connect()),
      system.onActiveChange((inForeground) => inForeground && connect()),
      reconnect.cancel,
      () => attempt.abort(),
    );
  }

  return {
    register: stayConnected,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
