import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins.js";

const BUNDLE_ID = "app.holdline.mobile";
const COLOURS = { green: "#15603F", lightGround: "#FAF6EC", darkGround: "#0D1512" };

/** Android words its own prompts; iOS shows these. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      "Holdline photographs each food item to recognize it and keep it with its temperature.",
    NSBluetoothAlwaysUsageDescription: "Holdline uses Bluetooth to read your thermometer.",
  },
  es: {
    NSCameraUsageDescription:
      "Holdline fotografía cada alimento para reconocerlo y guardarlo con su temperatura.",
    NSBluetoothAlwaysUsageDescription: "Holdline usa Bluetooth para leer tu termómetro.",
  },
  fr: {
    NSCameraUsageDescription:
      "Holdline photographie chaque aliment pour le reconnaître et l’enregistrer avec sa température.",
    NSBluetoothAlwaysUsageDescription: "Holdline utilise le Bluetooth pour lire votre thermomètre.",
  },
};

/** What the libraries' own manifests ask for, for features that Holdline doesn't use. */
const UNUSED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
  // Each launcher's way to put a count on the icon, through expo-notifications' ShortcutBadger.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function readApiUrl(): string {
  const url = process.env.HOLDLINE_API_URL?.trim() ?? "";
  if (!URL.canParse(url) || new URL(url).protocol !== "https:") {
    throw new Error("Set HOLDLINE_API_URL to your Holdline server's https:// address.");
  }
  return url.replace(/\/+$/, "");
}

const config: ExpoConfig = {
  name: "Holdline",
  slug: "holdline",
  version: "1.0.0",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  extra: { apiUrl: readApiUrl() },
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([locale, ios]) => [locale, { ios }]),
  ),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
  },
  android: {
    package: BUNDLE_ID,
    // The log and the queue belong to this phone. modules/no-backup closes the other ways out.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: COLOURS.green,
    },
    permissions: ["POST_NOTIFICATIONS", "SCHEDULE_EXACT_ALARM"],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    [
      "expo-camera",
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: COLOURS.green }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 112,
        backgroundColor: COLOURS.lightGround,
        dark: { image: "./assets/splash.png", backgroundColor: COLOURS.darkGround },
      },
    ],
    ["react-native-ble-plx", { neverForLocation: true }],
    "expo-background-task",
  ],
};

/** expo-notifications claims Apple's push service, which Holdline doesn't use. */
const withoutRemotePush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

/** expo-task-manager claims background fetch as well as the processing that the task runs in. */
const withoutBackgroundFetch: ConfigPlugin = (base) =>
  withInfoPlist(base, (info) => {
    info.modResults.UIBackgroundModes = ["processing"];
    return info;
  });

export default withoutRemotePush(withoutBackgroundFetch(config));
