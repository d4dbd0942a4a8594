import { endpoints, photoKeySchema, type Endpoint } from "@holdline/core";
import { z } from "zod";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { idOf } from "#http/caller.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { keepPhoto, maySeePhoto } from "./photos.ts";
import type { PhotoStore } from "./photoStore.ts";

const getPhoto = {
  method: "get",
  path: "/media/{key}",
  summary: "A photo's bytes",
  callers: "userOrDevice",
  params: z.object({ key: z.string() }),
  response: z.string().meta({ format: "binary" }),
  responseType: "image/*",
} as const satisfies Endpoint;

export function mediaRoutes(parts: Base & { photos: PhotoStore }): Routes {
  const routes = createRoutes();

  serve(routes, endpoints.uploadPhoto, async ({ caller, file }) => ({
    photoKey: await keepPhoto(parts, file, idOf(caller)),
  }));

  serve(routes, getPhoto, async ({ caller, params, context }) => {
    const key = found(photoKeySchema.safeParse(params.key).data);
    if (!(await maySeePhoto(parts.db, caller, key))) throw new ApiError("not_found");
    const { contentType, bytes } = found(await parts.photos.get(key));
    return context.body(bytes, 200, {
      "content-type": contentType,
      "cache-control": "private, max-age=31536000, immutable",
      vary: "authorization",
    });
  });

  return routes;
}
