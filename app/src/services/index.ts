import { createApi, type Api } from "#api/client.ts";
import { createTransport } from "#api/transport.ts";
import { openDatabase, type Database } from "#db/database.ts";
import type { ServicePlatform } from "#platform/index.ts";
import type { Cancel } from "#platform/system.ts";
import { createAlerts, type Alerts } from "./alerts/index.ts";
import { createAuth, type Auth } from "./auth/auth.ts";
import { openVault } from "./auth/vault.ts";
import { createCapture, type CaptureService } from "./capture/index.ts";
import { createClock, type AppClock } from "./clock/clock.ts";
import { guardDownloads } from "./log/downloads.ts";
import { createLog, type Log } from "./log/log.ts";
import { createLogbook } from "./log/logbook.ts";
import { createLogPhotos, type LogPhotos } from "./log/photos.ts";
import { bestEffort } from "./oneAtATime.ts";
import { createPreferences, type Preferences } from "./preferences.ts";
import { afterTally, createSyncStatus } from "./sync/status.ts";
import { createSync, type Sync } from "./sync/sync.ts";
import { createThermometer, type Thermometer } from "./thermometer/index.ts";

export type Services = {
  api: Api;
  db: Database;
  clock: AppClock;
  auth: Auth;
  preferences: Preferences;
  log: Log;
  photos: LogPhotos;
  sync: Sync;
  thermometer: Thermometer;
  capture: CaptureService;
  alerts: Alerts;
  /** For the app in front: from now on the services keep themselves connected and up to date. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** For the background task: one round of sending and fetching, as far as the network allows. */
  catchUp(): Promise<void>;
};

/** Reads what is on the phone, and touches neither the network nor the radio. */
export async function createServices(platform: ServicePlatform): Promise<Services> {
  const { system } = platform;
  const db = await openDatabase(await platform.openDatabase());
  const clock = await createClock(system, db);
  const preferences = await createPreferences(system, db);
  const status = createSyncStatus();

  const transport = createTransport(platform, (sample) => {
    if (sample) clock.learn(sample);
    const online = sample !== null;
    if (online !== status.getState().online) status.setState({ online });
  });
  const api: Api = createApi(transport, {
    tokenFor: (bearer) => auth.tokenFor(bearer),
    renew: (token) => auth.renew(token),
  });
  const vault = await openVault(platform.keychain, db);
  const auth = await createAuth({ api, vault, clock, deviceName: system.deviceName });

  const logbook = createLogbook({
    db,
    clock,
    auth,
    onTally: (tally) => status.setState((current) => afterTally(current, tally)),
  });
  const sync = createSync({ platform, api, db, auth, clock, logbook, store: status });
  const log: Log = await createLog({
    logbook,
    auth,
    clock,
    randomId: () => system.randomId(),
    pairedSerial: () => thermometer.store.getState().paired?.serial ?? null,
    onQueued: sync.sendNew,
  });
  const thermometer = createThermometer({ platform, clock, recordPairing: log.recordPairing });
  const photos = createLogPhotos(platform, db, auth);
  const alerts = createAlerts({ platform, api, db, clock, auth, log, preferences, sync });
  guardDownloads(platform.photos, db, auth);
  await bestEffort(photos.sweep());

  let stopWatching: Cancel | undefined;
  return {
    api,
    db,
    clock,
    auth,
    preferences,
    log,
    photos,
    sync,
    thermometer,
    capture: createCapture({ platform, api, db, clock, log, photos, thermometer }),
    alerts,
    async start() {
      stopWatching?.();
      stopWatching = system.onActiveChange((inForeground) => {
        if (inForeground) preferences.followPhone();
        else void bestEffort(db.use(clock.save));
      });
      sync.start();
      alerts.start();
      await thermometer.start();
    },
    async stop() {
      stopWatching?.();
      sync.stop();
      alerts.stop();
      await thermometer.stop();
    },
    async catchUp() {
      await sync.catchUp();
      await alerts.catchUp();
    },
  };
}

const built = new WeakMap<ServicePlatform, Promise<Services>>();

/** The app and its background task can share a runtime, and a queue must have only one drainer. */
export function servicesFor(platform: ServicePlatform): Promise<Services> {
  const services =
    built.get(platform) ??
    createServices(platform).catch((error: unknown) => {
      // The keychain may only have been locked.
      built.delete(platform);
      throw error;
    });
  built.set(platform, services);
  return services;
}
