import { z } from "zod";
import { localDateSchema, timeOfDaySchema, weekdaySchema } from "../calendar.ts";
import { idSchema } from "../primitives.ts";
import { limitsSchema, unitSchema } from "../temperature.ts";
import { instantSchema } from "../time.ts";
import { correctiveRuleSchema } from "./correctiveRules.ts";
import { presetIdSchema } from "./presets.ts";

export const DEFAULT_GRACE_MIN = 15;

export const areaTypeSchema = z.enum(["hot_hold", "cold_hold", "receiving", "prep"]);
export type AreaType = z.infer<typeof areaTypeSchema>;

export const scheduleSchema = z.object({
  /** In order, with no repeats. Empty for an area that only gets extra checks. */
  timesOfDay: z.array(timeOfDaySchema),
  graceMin: z.int(),
  weekdays: z.array(weekdaySchema),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const areaSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: areaTypeSchema,
  active: z.boolean(),
  /** In the order that crew walk the line. */
  productIds: z.array(idSchema),
  schedule: scheduleSchema,
});
export type Area = z.infer<typeof areaSchema>;

export const productSchema = limitsSchema.extend({
  id: idSchema,
  name: z.string(),
  catalogSku: z.string().nullable(),
  /** Unique in the restaurant. */
  recognitionLabel: z.string(),
  correctiveRuleId: idSchema,
  active: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;

const slotSchema = z.object({ id: idSchema, dueAt: instantSchema, deadline: instantSchema });

export const scheduledSessionSchema = slotSchema.extend({
  areaId: idSchema,
  date: localDateSchema,
  /** What this session was before its time was moved. An offline phone may still work on those. */
  formerly: z.array(slotSchema),
});
export type ScheduledSession = z.infer<typeof scheduledSessionSchema>;

const moveSchema = z.object({ areaId: idSchema, from: timeOfDaySchema, to: timeOfDaySchema });
export type Move = z.infer<typeof moveSchema>;

const setupContentSchema = z.object({
  restaurantId: idSchema,
  name: z.string(),
  timezone: z.string(),
  unit: unitSchema,
  preset: presetIdSchema,
  areas: z.array(areaSchema),
  products: z.array(productSchema),
  rules: z.array(correctiveRuleSchema),
  closedDates: z.array(localDateSchema),
});
/** What a manager edits. */
export type SetupContent = z.infer<typeof setupContentSchema>;

export const setupSchema = setupContentSchema.extend({
  version: z.int(),
  savedAt: instantSchema,
  /** Recent sessions that could already be opened at `savedAt`, which no edit may touch. */
  carried: z.array(scheduledSessionSchema),
  moves: z.array(moveSchema),
});
/** One immutable version of a restaurant's setup. */
export type Setup = z.infer<typeof setupSchema>;

export function findArea(setup: SetupContent, areaId: string): Area | undefined {
  return setup.areas.find((area) => area.id === areaId);
}

/** A setup never changes, and each fact asks for its area's products out of up to thousands. */
const productIndexes = new WeakMap<Product[], Map<string, Product>>();

/** The area's active products, in its order. */
export function productsOf(setup: SetupContent, areaId: string): Product[] {
  const { products } = setup;
  const byId =
    productIndexes.get(products) ?? new Map(products.map((product) => [product.id, product]));
  productIndexes.set(products, byId);
  return (findArea(setup, areaId)?.productIds ?? [])
    .map((id) => byId.get(id))
    .filter((product): product is Product => product?.active === true);
}
