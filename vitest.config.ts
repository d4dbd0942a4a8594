import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,app,server,dev,bench}/**/*.test.ts"],
    env: { ORT_DISABLE_TELEMETRY: "1" },
    // Each worker holds a pool of connections, and mostly waits on them.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
