import type { Platform } from "@holdline/app/src/platform/index.ts";
import { system as realSystem } from "@holdline/app/src/platform/native/system.ts";
import type { System } from "@holdline/app/src/platform/system.ts";
import { navigationRef } from "@holdline/app/src/routes.ts";
import { servicesFor } from "@holdline/app/src/services/index.ts";
import { savePairing } from "@holdline/app/src/services/thermometer/pairing.ts";
import { toInstant } from "@holdline/core";
import { createStore } from "zustand/vanilla";
import { createSimulatedBluetooth, createSimulatedThermometer } from "../bluetooth/index.ts";
import { createNotifications } from "../notifications/centre.ts";
import { fakePushGateway } from "../push/gateway.ts";
import { sampleAlert } from "../push/sampleAlert.ts";
import { installCamera } from "./camera.ts";
import { followDevClock } from "./clock.ts";
import { SERIALS, type PhoneControls, type PhoneDials, type PhoneStatus } from "./controls.ts";
import { openDatabase } from "./database.ts";
import { createDocuments } from "./documents.ts";
import { createKeychain } from "./keychain.ts";
import { prepareLaunch } from "./launch.ts";
import { MomentPicker } from "./MomentPicker.tsx";
import { createNetwork } from "./network.ts";
import { createPhotos } from "./photos.ts";
import { remember } from "./remember.ts";

const RING_CHECK_MS = 500;

const NEW_PHONE = {
  airplane: false,
  cameraAllowed: true,
  diskFull: false,
  clockErrorMs: 0,
};

export async function createBrowserPhone(): Promise<{
  platform: Platform;
  controls: PhoneControls;
}> {
  const { apiUrl, paired, cameraView } = await prepareLaunch();
  const dials = remember(
    "dials",
    createStore<PhoneDials>(() => ({ ...NEW_PHONE, cameraView })),
  );
  const seen: Pick<PhoneStatus, "shared" | "haptics" | "settingsOpened"> = {
    shared: [],
    haptics: [],
    settingsOpened: 0,
  };

  const clock = await followDevClock(apiUrl);
  const system: System = {
    ...realSystem,
    now: () => clock.now() + dials.getState().clockErrorMs,
    openSettings: async () => void seen.settingsOpened++,
  };
  const network = createNetwork(apiUrl, dials);
  const push = fakePushGateway();
  const notifications = createNotifications(system.now);
  remember("notifications", notifications.store);
  setInterval(notifications.ringWhatIsDue, RING_CHECK_MS);

  const infrared = createSimulatedThermometer({
    profile: "blueTherm",
    serial: SERIALS.blueTherm,
    system,
  });
  const standard = createSimulatedThermometer({
    profile: "health",
    serial: SERIALS.health,
    system,
  });
  const bluetooth = createSimulatedBluetooth([infrared, standard]);
  infrared.store.subscribe((state) => standard.store.setState(state));
  remember("thermometer", infrared.store);
  remember("bluetooth", bluetooth.store);

  const pointCameraAt = installCamera(dials);
  // The webcam may have been refused since, or the picture's server stopped.
  pointCameraAt(dials.getState().cameraView).catch(() => dials.setState({ cameraView: null }));

  const platform: Platform = {
    apiUrl,
    system,
    network,
    openDatabase,
    bluetooth,
    notifications,
    pushGateway: push.around,
    keychain: createKeychain(async (keychain) => {
      const { peripheralId, serial, name } = infrared;
      if (paired) await savePairing(keychain, { peripheralId, serial, name });
    }),
    photos: await createPhotos(dials),
    documents: createDocuments((document) => seen.shared.push(document)),
    ui: { MomentPicker, haptic: (kind) => seen.haptics.push(kind), keepAwake: () => () => {} },
  };

  const controls: PhoneControls = {
    status: () => ({
      ...seen,
      pushRegistrations: push.registrations,
      dials: dials.getState(),
      thermometer: infrared.store.getState(),
      bluetooth: bluetooth.store.getState().state,
      notifications: notifications.store.getState(),
    }),
    async setDials(change) {
      if (change.cameraView !== undefined) await pointCameraAt(change.cameraView);
      dials.setState(change);
    },
    setThermometer: (change) => infrared.store.setState(change),
    pressThermometerButton: () => [infrared, standard].forEach((one) => one.pressButton()),
    setBluetooth: (state) => bluetooth.store.setState({ state }),
    setNotificationPermission: (permission) => notifications.store.setState({ permission }),
    pushSample: (kind) => push.fire(sampleAlert(kind, toInstant(clock.now()))),
    tapNotification(id) {
      notifications.tap(id);
      notifications.reportTap();
    },
    tapNotificationWhileClosed: notifications.tap,
    async signInAs(login) {
      const { auth } = await servicesFor(platform);
      if (auth.store.getState().person) await auth.signOut();
      await auth.signIn(login);
    },
    openScreen(route) {
      if (!navigationRef.getRootState()?.routeNames.includes(route.name)) {
        throw new Error(`${route.name} can't be opened from here`);
      }
      navigationRef.dispatch({ type: "NAVIGATE", payload: { ...route, pop: true } });
    },
    currentScreen: () => navigationRef.getCurrentRoute()?.name,
    async beginTimeTravel(to) {
      await network.hold();
      clock.jumpAhead(to);
    },
    async finishTimeTravel() {
      await clock.rejoinServer().finally(network.release);
      notifications.ringWhatIsDue();
    },
  };

  return { platform, controls };
}
