import type { BluetoothState } from "@holdline/app/src/platform/bluetooth.ts";
import type { NotificationPermission } from "@holdline/app/src/platform/notifications.ts";
import type { Instant } from "@holdline/core";
import type { ThermometerDials } from "../bluetooth/index.ts";
import type { CentreState } from "../notifications/centre.ts";
import type { SampleKind } from "../push/sampleAlert.ts";

/** The two thermometers within reach of every browser phone. The dials work both. */
export const SERIALS = { blueTherm: "26010042", health: "HT-5007" };

export const WEBCAM = "webcam";

export type PhoneDials = {
  airplane: boolean;
  cameraAllowed: boolean;
  /** A picture's URL, `WEBCAM`, or null for a bare counter. */
  cameraView: string | null;
  diskFull: boolean;
  /** How far its owner has set the phone's clock from the true time. */
  clockErrorMs: number;
};

export type SharedDocument = { fileName: string; kind: "pdf" | "csv"; content: string };

export type PhoneStatus = {
  dials: PhoneDials;
  thermometer: ThermometerDials;
  bluetooth: BluetoothState;
  notifications: CentreState;
  /** A PDF's content is the HTML that a phone would print. */
  shared: SharedDocument[];
  pushRegistrations: string[];
  haptics: string[];
  settingsOpened: number;
};

/** What a test or the dev panel can do to a phone from outside the app. */
export type PhoneControls = {
  status(): PhoneStatus;
  setDials(change: Partial<PhoneDials>): Promise<void>;
  setThermometer(change: Partial<ThermometerDials>): void;
  pressThermometerButton(): void;
  setBluetooth(state: BluetoothState): void;
  setNotificationPermission(permission: NotificationPermission): void;
  /** Delivers a made-up alert as if the server had pushed it. */
  pushSample(kind: SampleKind): void;
  tapNotification(id: string): void;
  /** The next launch is the one that this tap caused. */
  tapNotificationWhileClosed(id: string): void;
  /** Changes person without the typing, for the dev panel's demo logins. */
  signInAs(login: { email: string; password: string }): Promise<void>;
  /** Goes straight to a screen, for the screenshot tour. Tests tap their way there. */
  openScreen(route: { name: string; params?: object }): void;
  currentScreen(): string | undefined;
  /**
   * The app learns its clock's offset from each answer, so none may arrive while only one of the
   * two clocks has moved. Requests wait from here until `finishTimeTravel`.
   */
  beginTimeTravel(to: Instant): Promise<void>;
  finishTimeTravel(): Promise<void>;
};
