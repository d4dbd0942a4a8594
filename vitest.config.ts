import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,app,server,dev,bench}/**/*.test.ts"],
    // The zone rules and date formats that the phones and the server ship with.
    setupFiles: ["server/src/timeZones.ts"],
    // Each file has its own server and database and mocks no module, so a worker loads the code once.
    isolate: false,
    unstubEnvs: true,
    // Each worker holds a pool of connections, and mostly waits on them.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
