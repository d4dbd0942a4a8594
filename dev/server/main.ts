import { stopSignal } from "@holdline/server/http/listen.ts";
import { modelSettings, readSettings } from "@holdline/server/settings.ts";
import { startDevServer } from "./devServer.ts";

const server = await startDevServer({
  port: Number(process.env.PORT ?? 3000),
  databaseUrl: process.env.DATABASE_URL,
  modelFolder: readSettings(modelSettings).MODEL_FOLDER,
});
console.log(`Holdline's dev server is at ${server.url}`);
await stopSignal();
await server.stop();
