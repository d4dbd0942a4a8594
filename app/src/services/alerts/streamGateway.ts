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
import { bestEffort } from "../oneAtATime.ts";

const DEAD_AFTER_MS = 2.5 * HEARTBEAT_MS;
const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 30 * SECOND_MS;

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
    let attempt = new AbortController();
    let cancelTimer: Cancel = () => {};
    let failures = 0;

    function connectIn(ms: number): void {
      cancelTimer();
      cancelTimer = system.after(ms, connect);
    }

    // Wi-Fi that drops ends no connection. Only the missing heartbeat tells.
    function hearHeartbeat(): void {
      failures = 0;
      connectIn(DEAD_AFTER_MS);
    }

    async function connect(): Promise<void> {
      attempt.abort();
      attempt = new AbortController();
      const { signal } = attempt;
      connectIn(DEAD_AFTER_MS);
      await bestEffort(read(signal, hearHeartbeat));
      if (signal.aborted) return;
      const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      connectIn((ceiling * (1 + system.random())) / 2);
    }

    const watches = [
      network.onChange((connected) => connected && connect()),
      system.onActiveChange((inForeground) => inForeground && connect()),
    ];
    void connect();
    return () => {
      for (const cancel of [...watches, cancelTimer]) cancel();
      attempt.abort();
    };
  }

  return {
    register: stayConnected,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
