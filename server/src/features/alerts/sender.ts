import type { PushMessage } from "@holdline/core";

/** An alert that has been stored or settled, and the devices that it is waiting for. */
export type Push = { alertId: string; deviceIds: string[] };

/** An open connection to one device. */
export type Line = { write(message: PushMessage): void; end(): void };

/** The server's half of the app's `PushGateway`. */
export type PushSender = {
  /** Gives the function to call when the line has closed. */
  register(deviceId: string, line: Line): () => void;
  /** Called after the commit. It may fail: an alert waits until its device acknowledges it. */
  send(pushes: Push[]): void;
};
