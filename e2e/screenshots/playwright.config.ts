import { defineConfig } from "@playwright/test";
import base from "../../playwright.config.ts";

const LANGUAGES = { en: "en-US", es: "es-ES", fr: "fr-FR" };
const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig(base, {
  testDir: ".",
  testMatch: "*.tour.ts",
  globalSetup: "../support/globalSetup.ts",
  globalTeardown: "./gallery.ts",
  timeout: 10 * 60_000,
  use: { viewport: SMALL_PHONE },
  projects: [
    ...Object.entries(LANGUAGES).map(([name, locale]) => ({ name, use: { locale } })),
    { name: "coverage", testMatch: "coverage.ts", dependencies: Object.keys(LANGUAGES) },
  ],
});
