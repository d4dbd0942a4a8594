import { startDevServer } from "./devServer.ts";

const server = await startDevServer({
  port: Number(process.env.PORT ?? 3000),
  databaseUrl: process.env.DATABASE_URL,
});
console.log(`Holdline's dev server is at ${server.url}`);
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, server.stop);
