import type { Bluetooth } from "./bluetooth.ts";
import type { Documents } from "./documents.ts";
import type { Network } from "./network.ts";
import type { Notifications } from "./notifications.ts";
import type { Photos } from "./photos.ts";
import type { PushGateway } from "./push.ts";
import type { Keychain, SqlConnection } from "./storage.ts";
import type { System } from "./system.ts";
import type { Ui } from "./ui.ts";

/** All that the services ask of a phone. The background task runs on this alone. */
export type ServicePlatform = {
  apiUrl: string;
  system: System;
  network: Network;
  openDatabase(): Promise<SqlConnection>;
  keychain: Keychain;
  photos: Photos;
  bluetooth: Bluetooth;
  notifications: Notifications;
  documents: Documents;
  /** Given the live stream from our own server, the gateway to use in its place. */
  pushGateway?(stream: PushGateway): PushGateway;
};

export type Platform = ServicePlatform & { ui: Ui };
