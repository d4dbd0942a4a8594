import { localeSchema } from "@holdline/core";
import { defineConfig } from "@playwright/test";
import base from "../../playwright.config.ts";

export default defineConfig(base, {
  testDir: ".",
  testMatch: "*.tour.ts",
  globalSetup: "../support/globalSetup.ts",
  globalTeardown: "./gallery.ts",
  timeout: 15 * 60_000,
  projects: localeSchema.options.map((locale) => ({ name: locale, use: { locale } })),
});
