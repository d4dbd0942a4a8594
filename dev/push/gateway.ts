import type { PushGateway } from "@holdline/app/src/platform/push.ts";
import type { Alert, PushMessage } from "@holdline/core";

export type FakePushGateway = PushGateway & {
  /** Hand this to the app to keep the live stream as well. */
  around(stream: PushGateway): PushGateway;
  registrations: string[];
  /** Gives the app an alert as if the server had sent it. */
  fire(alert: Alert): void;
};

export function fakePushGateway(): FakePushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  const pass = (message: PushMessage) => handlers.forEach((handle) => handle(message));
  let live: PushGateway | null = null;

  const gateway: FakePushGateway = {
    registrations: [],
    register(deviceId) {
      gateway.registrations.push(deviceId);
      return live?.register(deviceId) ?? (() => {});
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    around(stream) {
      live = stream;
      stream.onMessage(pass);
      return gateway;
    },
    fire: (alert) =>
      pass({ type: "alerts", alerts: [{ ...alert, recipientIds: gateway.registrations }] }),
  };
  return gateway;
}
