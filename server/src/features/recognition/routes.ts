import { randomUUID } from "node:crypto";
import { endpoints, type ProductExample } from "@holdline/core";
import { currentSetup } from "#db/setupSnapshots.ts";
import { keepPhoto } from "#features/media/photos.ts";
import type { PhotoStore } from "#features/media/photoStore.ts";
import { authorize } from "#http/access.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import {
  addExample,
  findExample,
  findExampleWith,
  recentExamples,
  removeExample,
} from "./examples.ts";
import { summarize, type Recall } from "./knowledge.ts";
import type { Engine, Learner } from "./learner.ts";
import { rank } from "./matching/rank.ts";

const MATCHES = 3;

/** The last two are null on a server without the model. */
type Parts = Base & {
  photos: PhotoStore;
  recall: Recall;
  engine: Engine | null;
  learner: Learner | null;
};

export function recognitionRoutes(parts: Parts): Routes {
  const { db, clock, recall, engine, learner } = parts;
  const available = engine !== null;
  const routes = createRoutes();

  serve(routes, endpoints.recognize, async ({ caller, file, fields: { areaId }, context }) => {
    const { restaurantId } = await authorize(db, caller, "capture", "area", areaId);
    if (!engine) throw new ApiError("recognition_unavailable");
    const [look, candidates] = await Promise.all([
      engine.encoder.lookNow(Buffer.from(await file.arrayBuffer()), context.req.raw.signal),
      engine.candidatesIn(restaurantId, areaId),
    ]);
    const best = rank(look, candidates).slice(0, MATCHES);
    return {
      matches: best.map(({ product, confidence }) => ({
        label: product.recognitionLabel,
        confidence: Math.floor(confidence * 1000) / 1000,
      })),
    };
  });

  serve(routes, endpoints.listProductKnowledge, async ({ caller, params }) => {
    const { restaurantId } = await authorize(db, caller, "readLogs", "restaurant", params.id);
    const { products } = await currentSetup(db, restaurantId);
    const known = await recall(products.filter(({ active }) => active).map(({ id }) => id));
    return { available, products: known.map(summarize) };
  });

  serve(routes, endpoints.listExamples, async ({ caller, params }) => {
    await authorize(db, caller, "manage", "product", params.id);
    const recent = await recentExamples(db, params.id);
    const knowledge = found((await recall([params.id]))[0]);
    const credibleIds = new Set(knowledge.examples.map(({ id }) => id));
    const examples = recent.map(({ id, photoKey, at, areaId, learned }): ProductExample => {
      const otherwise = learned ? "doubtful" : "waiting";
      const standing = credibleIds.has(id) ? "learned" : otherwise;
      return { id, photoKey, at, source: areaId ? "reading" : "taught", standing };
    });
    return { ...summarize(knowledge), available, examples };
  });

  serve(routes, endpoints.teachProduct, async ({ caller, params, file }) => {
    const { restaurantId } = await authorize(db, caller, "manage", "product", params.id);
    const example = {
      id: randomUUID(),
      restaurantId,
      productId: params.id,
      areaId: null,
      photoKey: await keepPhoto(parts, file, restaurantId),
      at: clock.now(),
    };
    await addExample(db, example);
    const added = found(await findExampleWith(db, example));
    learner?.catchUp();
    return added;
  });

  serve(routes, endpoints.removeExample, async ({ caller, params }) => {
    const { restaurantId } = found(await findExample(db, params.id));
    await authorize(db, caller, "manage", "restaurant", restaurantId);
    await removeExample(db, params.id);
    return {};
  });

  return routes;
}
