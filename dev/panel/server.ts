import path from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { build } from "esbuild";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { csrf } from "hono/csrf";
import sharp from "sharp";
import { foodPicture } from "../demo/foodPictures.ts";
import { ROOT } from "../web/expo.ts";
import { serveLocally, type Site } from "../web/serve.ts";
import { PICTURES } from "./pictures.ts";
import type { DemoSession } from "./session.ts";

const OUTPUT = path.join(ROOT, ".cache/panel");

type PanelParts = { port: number; session(): DemoSession; reset(): Promise<void> };

export async function servePanel({ port, session, reset }: PanelParts): Promise<Site> {
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ["index.html", "main.tsx", "panel.css"],
    loader: { ".html": "copy" },
    bundle: true,
    format: "esm",
    jsx: "automatic",
    // React's development build prints each prop for its profiler, which a phone's remote controls can't survive.
    define: { "process.env.NODE_ENV": '"production"' },
    outdir: OUTPUT,
  });

  const app = new Hono()
    .use(csrf())
    .get("/session", (context) => context.json(session()))
    .post("/reset", async (context) => {
      await reset();
      return context.body(null, 204);
    })
    .get("/pictures/:id", cors(), async (context) => {
      const picture = PICTURES.find(({ id }) => id === context.req.param("id"));
      if (!picture) return context.notFound();
      const jpeg = await sharp(Buffer.from(foodPicture(picture.id)))
        .jpeg()
        .toBuffer();
      return context.body(new Uint8Array(jpeg), 200, { "content-type": "image/jpeg" });
    })
    .get("/icon.png", serveStatic({ root: path.join(ROOT, "app/assets") }))
    .use(serveStatic({ root: OUTPUT }));
  return serveLocally(app, port);
}
