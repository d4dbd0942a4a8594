import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { ServicePlatform } from "@holdline/app/src/platform/index.ts";
import { createServices, type Services } from "@holdline/app/src/services/index.ts";
import type { Clock } from "@holdline/core";
import axios, { type AxiosAdapter } from "axios";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  createSimulatedBluetooth,
  createSimulatedThermometer,
  type SimulatedThermometer,
} from "../bluetooth/index.ts";
import { createNotifications, type NotificationCentre } from "../notifications/centre.ts";
import { fakePushGateway } from "../push/gateway.ts";
import { createAppProcess, type AppProcess } from "./appProcess.ts";
import { createPhotos, type NodePhotos } from "./photos.ts";
import { memoryKeychain, openSqlite } from "./storage.ts";
import { realTime, type Time } from "./time.ts";

export type Dials = {
  airplane: boolean;
  diskFull: boolean;
  clockErrorMs: number;
  inForeground: boolean;
};

/** What lies between the phone and the server. */
export type Carrier = (request: Request) => Promise<Response>;

export type NodePhoneOptions = {
  server: { url: string; clock: Clock };
  /** Left out, real timers and the server's clock. */
  time?: Time;
  random?(): number;
  /** Keeps the server's live stream open. Left out, nothing is pushed to the phone. */
  liveStream?: boolean;
  /** Takes API requests in place of the carrier. */
  adapter?: AxiosAdapter;
  /** Ports to use in place of the usual stand-ins. */
  ports?: Partial<ServicePlatform>;
};

/** A phone in Node: real SQLite and real files, which outlive the app that runs on them. */
export type NodePhone = {
  dials: StoreApi<Dials>;
  /** `fetch`, until a test puts a fault in its place. */
  carrier: Carrier;
  photos: NodePhotos;
  keychain: Map<string, string>;
  thermometer: SimulatedThermometer;
  notifications: NotificationCentre;
  /** The app's folder, with its database, `cache` and `documents`. */
  container: string;
  /** Those of the latest launch. */
  readonly services: Services;
  process: AppProcess;
  /** A cold start, which kills any run before it. In the background nothing starts by itself. */
  launch(how?: "foreground" | "background"): Promise<Services>;
  /** As an iOS update does. */
  moveContainer(): void;
  dispose(): void;
};

export function createNodePhone(options: NodePhoneOptions): NodePhone {
  const { server, time = realTime(server.clock), random = Math.random } = options;
  const dials = createStore<Dials>(() => ({
    airplane: false,
    diskFull: false,
    clockErrorMs: 0,
    inForeground: true,
  }));
  const now = () => time.now() + dials.getState().clockErrorMs;
  const isDiskFull = () => dials.getState().diskFull;
  const thermometer = createSimulatedThermometer({
    profile: "blueTherm",
    serial: "NODE-0001",
    system: time,
    intervalSeconds: 0,
  });
  let services: Services | undefined;

  function watch(dial: "airplane" | "inForeground", listener: (on: boolean) => void): () => void {
    return dials.subscribe((state, before) => {
      if (state[dial] !== before[dial]) listener(state[dial]);
    });
  }

  async function overTheAir<Answer>(send: () => Promise<Answer>): Promise<Answer> {
    const hasSignal = () => assert(!dials.getState().airplane, "Network request failed");
    hasSignal();
    const answer = await send();
    hasSignal();
    return answer;
  }

  function carry(input: URL | Request | string, init?: RequestInit): Promise<Response> {
    return phone.carrier(input instanceof Request ? input : new Request(input, init));
  }

  function platformFor({ through, signal }: AppProcess): ServicePlatform {
    const sqlite = openSqlite(join(phone.container, "holdline.db"), isDiskFull);
    signal.addEventListener("abort", sqlite.close);
    signal.addEventListener("abort", thermometer.dropConnection);
    const adapter = options.adapter ?? axios.getAdapter("fetch", { env: { fetch: carry } });

    return {
      apiUrl: server.url,
      system: through({
        deviceName: "Node phone",
        languages: () => ["en-US"],
        now,
        after: time.after,
        random,
        randomId: randomUUID,
        onActiveChange: (listener) => watch("inForeground", listener),
        openSettings: async () => {},
      }),
      network: through({
        adapter: async (config) => overTheAir(() => adapter(config)),
        async openStream(url, { headers, signal: closed }) {
          const cut = new AbortController();
          through({ watch }).watch("airplane", () => cut.abort());
          const ended = AbortSignal.any([closed, signal, cut.signal]);
          return overTheAir(() => carry(url, { headers, signal: ended }));
        },
        onChange: (listener) => watch("airplane", (on) => listener(!on)),
      }),
      openDatabase: async () => through(sqlite),
      keychain: through(memoryKeychain(phone.keychain)),
      photos: through(phone.photos),
      bluetooth: through(createSimulatedBluetooth([thermometer])),
      notifications: through(phone.notifications),
      documents: { sharePdf: async () => {}, shareCsv: async () => {}, pick: async () => null },
      pushGateway: options.liveStream ? undefined : () => fakePushGateway(),
      ...options.ports,
    };
  }

  const phone: NodePhone = {
    dials,
    carrier: fetch,
    photos: createPhotos(() => phone.container, isDiskFull),
    keychain: new Map(),
    thermometer,
    notifications: createNotifications(now),
    container: mkdtempSync(join(tmpdir(), "holdline-phone-")),
    process: createAppProcess(),
    get services() {
      assert(services, "Launch the app first");
      return services;
    },
    async launch(how = "foreground") {
      phone.process.kill();
      phone.process = createAppProcess();
      services = await createServices(platformFor(phone.process));
      if (how === "foreground") await services.start();
      return services;
    },
    moveContainer() {
      phone.process.kill();
      renameSync(phone.container, `${phone.container}-moved`);
      phone.container += "-moved";
    },
    dispose() {
      phone.process.kill();
      rmSync(phone.container, { recursive: true, force: true });
    },
  };
  return phone;
}
