import { z } from "zod";
import { photoKeySchema } from "../facts/fact.ts";
import { idSchema } from "../primitives.ts";
import { instantSchema } from "../time.ts";
import { emptySchema, idParamsSchema } from "./common.ts";
import type { Endpoint, Problems } from "./endpoint.ts";
import { MAX_PHOTO_BYTES } from "./facts.ts";

/** Under this, the crew pick from the area's list. */
export const MIN_CONFIDENCE = 0.6;
/** After this, so do they. */
export const RECOGNITION_TIMEOUT_MS = 4000;
/** The model sees 224 by 224 pixels, so a larger picture only takes longer to send. */
export const RECOGNITION_PICTURE = { longSide: 448, quality: 0.85 };
/** With this many examples that agree, a product is well known. */
export const WELL_KNOWN_EXAMPLES = 5;

export const matchSchema = z.object({
  /** A product's `recognitionLabel`. */
  label: z.string(),
  confidence: z.number().min(0).max(1),
});
export type Match = z.infer<typeof matchSchema>;

export const familiaritySchema = z.enum(["name_only", "learning", "well_known"]);
export type Familiarity = z.infer<typeof familiaritySchema>;

const productKnowledgeSchema = z.object({
  productId: idSchema,
  familiarity: familiaritySchema,
  /** Those that it has learned from: neither waiting nor doubtful. */
  exampleCount: z.int(),
  /** Its most typical example. */
  thumbnailKey: photoKeySchema.nullable(),
});
export type ProductKnowledge = z.infer<typeof productKnowledgeSchema>;

const exampleSchema = z.object({
  id: idSchema,
  photoKey: photoKeySchema,
  source: z.enum(["reading", "taught"]),
  at: instantSchema,
  /** Doubtful: it doesn't look like this product, so it teaches nothing. */
  standing: z.enum(["waiting", "learned", "doubtful"]),
});
export type ProductExample = z.infer<typeof exampleSchema>;

export const recognitionEndpoints = {
  recognize: {
    method: "post",
    path: "/recognize",
    summary: "The three products of an area that a photo most likely shows, best first",
    callers: "userOrDevice",
    upload: { file: "photo", maxBytes: MAX_PHOTO_BYTES, fields: z.object({ areaId: idSchema }) },
    response: z.object({ matches: z.array(matchSchema) }),
  },
  listProductKnowledge: {
    method: "get",
    path: "/restaurants/{id}/recognition",
    summary: "How well each product is known, with a thumbnail",
    callers: "userOrDevice",
    params: idParamsSchema,
    response: z.object({
      /** False on a server without the model's weights. */
      available: z.boolean(),
      products: z.array(productKnowledgeSchema),
    }),
  },
  listExamples: {
    method: "get",
    path: "/products/{id}/examples",
    summary: "The photos that a product is known by, newest first",
    params: idParamsSchema,
    response: productKnowledgeSchema.extend({
      available: z.boolean(),
      examples: z.array(exampleSchema),
    }),
  },
  teachProduct: {
    method: "post",
    path: "/products/{id}/examples",
    summary: "Teach a product with a photo",
    params: idParamsSchema,
    upload: { file: "photo", maxBytes: MAX_PHOTO_BYTES },
    response: z.object({ id: idSchema }),
  },
  removeExample: {
    method: "delete",
    path: "/examples/{id}",
    summary: "Stop learning from a photo; a reading keeps it",
    params: idParamsSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;

export const recognitionProblems = {
  recognition_unavailable: { status: 503, message: "Food recognition is not available." },
  recognition_busy: { status: 503, message: "Food recognition is busy. Pick from the list." },
} as const satisfies Problems;
