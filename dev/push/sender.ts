import type { Alert } from "@holdline/core";
import type { Line, Push, PushSender } from "@holdline/server/features/alerts/sender.ts";

export type FakePushSender = {
  /** Hand this to the server. Everything still reaches the live stream. */
  around(stream: PushSender): PushSender;
  /** Device ids, one for each time that a device has connected. */
  registrations: string[];
  sent: Push[];
  /** Sends a connected device an alert that the server never stored. */
  fire(deviceId: string, alert: Alert): void;
};

export function fakePushSender(): FakePushSender {
  const registrations: string[] = [];
  const sent: Push[] = [];
  const lines = new Map<string, Line>();

  return {
    registrations,
    sent,
    around: (stream) => ({
      register(deviceId, line) {
        registrations.push(deviceId);
        lines.set(deviceId, line);
        return stream.register(deviceId, line);
      },
      send(pushes) {
        sent.push(...pushes);
        stream.send(pushes);
      },
    }),
    fire(deviceId, alert) {
      const line = lines.get(deviceId);
      if (!line) throw new Error(`Device ${deviceId} has not registered.`);
      line.write({ type: "alerts", alerts: [{ ...alert, recipientIds: [deviceId] }] });
    },
  };
}
