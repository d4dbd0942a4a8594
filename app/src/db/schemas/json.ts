import { z } from "zod";

/** A text column that holds JSON of this shape. */
export function jsonText<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.preprocess((text: string): unknown => JSON.parse(text), schema);
}
