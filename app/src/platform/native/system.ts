import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { AppState, Linking, Platform } from "react-native";
import type { System } from "../system.ts";

export const isAndroid12OrLater = Platform.OS === "android" && Platform.Version >= 31;

export const system: System = {
  deviceName: Constants.deviceName ?? Platform.OS,
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  random: () => Math.random(),
  randomId: randomUUID,
  onActiveChange(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" behind a permission prompt or the app switcher, and still running.
      if (state !== "inactive") listener(state === "active");
    });
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
