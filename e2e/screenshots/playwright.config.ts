import { defineConfig } from "@playwright/test";
import base from "../../playwright.config.ts";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 820, height: 1180 };

export default defineConfig(base, {
  testDir: ".",
  testMatch: "*.tour.ts",
  globalSetup: "../support/globalSetup.ts",
  globalTeardown: "./gallery.ts",
  timeout: 10 * 60_000,
  // The longer languages get the smallest screen.
  projects: [
    { name: "en-phone-light", use: { locale: "en-US", viewport: PHONE, deviceScaleFactor: 2 } },
    { name: "fr-small-light", use: { locale: "fr-FR", viewport: SMALL_PHONE } },
    { name: "es-small-dark", use: { locale: "es-ES", viewport: SMALL_PHONE, colorScheme: "dark" } },
    { name: "en-tablet-dark", use: { locale: "en-US", viewport: TABLET, colorScheme: "dark" } },
  ],
});
