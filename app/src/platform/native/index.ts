import Constants from "expo-constants";
import { z } from "zod";
import type { Platform } from "../index.ts";
import { createBluetooth } from "./bluetooth.ts";
import { openDatabase } from "./database.ts";
import { documents } from "./documents.ts";
import { keychain } from "./keychain.ts";
import { createNetwork } from "./network.ts";
import { createNotifications } from "./notifications.ts";
import { photos } from "./photos.ts";
import { system } from "./system.ts";
import { ui } from "./ui.ts";

export function createNativePlatform(): Platform {
  const { apiUrl } = z
    .object({ apiUrl: z.url({ protocol: /^https$/ }) })
    .parse(Constants.expoConfig?.extra);
  return {
    apiUrl,
    system,
    network: createNetwork(apiUrl),
    openDatabase,
    keychain,
    photos,
    bluetooth: createBluetooth(),
    notifications: createNotifications(),
    documents,
    ui,
  };
}
