import type { PushMessage } from "@holdline/core";
import type { Cancel } from "./system.ts";

/** How the server reaches the app. In production it is a live stream from our own server. */
export type PushGateway = {
  /** Asks for this device's messages, until cancelled. */
  register(deviceId: string): Cancel;
  /** An alert comes again and again until the app has acknowledged it. */
  onMessage(handler: (message: PushMessage) => void): Cancel;
};
