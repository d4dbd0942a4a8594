import { z } from "zod";
import {
  EVERY_WEEKDAY,
  localDateSchema,
  timeOfDaySchema,
  timezoneSchema,
  weekdaySchema,
} from "../calendar.ts";
import { idSchema, nameSchema, textSchema } from "../primitives.ts";
import { roleSchema } from "../roles.ts";
import type { RuleKind } from "../setup/correctiveRules.ts";
import { presetIdSchema } from "../setup/presets.ts";
import { holdingOf, holdingSchema } from "../setup/productDefaults.ts";
import {
  areaSchema,
  areaTypeSchema,
  DEFAULT_GRACE_MIN,
  productSchema,
  setupSchema,
} from "../setup/setup.ts";
import { limitFSchema, tempFSchema, unitSchema, type Limits } from "../temperature.ts";
import { idParamsSchema } from "./common.ts";
import type { Endpoint, Problems } from "./endpoint.ts";

/** Archived ones count too, since every phone holds the whole setup. */
export const MAX_AREAS = 100;
export const MAX_PRODUCTS = 1000;

/** Only hot food can be reheated, and only chilled food chilled again. */
export function ruleFits(kind: RuleKind, limits: Limits): boolean {
  if (kind === "reheat") return holdingOf(limits) === "hot";
  return kind !== "chill" || holdingOf(limits) === "chilled";
}

function sortedOnce<Value>(values: Value[]): Value[] {
  return [...new Set(values)].sort();
}

const typedTimeSchema = z
  .string()
  .trim()
  .overwrite((time) => time.replace(/^\d:/, "0$&"))
  .pipe(timeOfDaySchema);

const listedRestaurantSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  unit: unitSchema,
  role: roleSchema,
  /** Today's, in percent: `onTime` of `due`. Null while nothing has come due. */
  compliance: z.number().nullable(),
  due: z.int(),
  onTime: z.int(),
});
export type ListedRestaurant = z.infer<typeof listedRestaurantSchema>;

/** A limit that is left out stays as it is, or takes its default. Null means no such limit. */
const productChoicesSchema = z
  .object({
    minF: limitFSchema.nullable(),
    maxF: limitFSchema.nullable(),
    correctiveRuleId: idSchema,
  })
  .partial();
export type ProductChoices = z.infer<typeof productChoicesSchema>;

export const newProductSchema = productChoicesSchema.extend({
  name: nameSchema,
  /** Picks the default limits and rule. Left out, the area's type does. */
  holding: holdingSchema.optional(),
  catalogSku: textSchema(120).nullable().default(null),
});
export type NewProduct = z.infer<typeof newProductSchema>;

const displayCodeSchema = z.object({ posDisplayCode: z.string() });
/** Every edit answers with the version that it made. */
const edited = { setup: setupSchema };
const edit = { params: idParamsSchema, response: z.object(edited) };

export const setupEndpoints = {
  listRestaurants: {
    method: "get",
    path: "/restaurants",
    summary: "The caller's restaurants, with today's compliance",
    response: z.object({ restaurants: z.array(listedRestaurantSchema) }),
  },
  createRestaurant: {
    method: "post",
    path: "/restaurants",
    summary:
      "Create an empty restaurant and join it; with a requestId, a retry makes no second one",
    body: z.object({
      requestId: idSchema.optional(),
      name: nameSchema,
      timezone: timezoneSchema,
      unit: unitSchema,
      role: roleSchema.exclude(["crew"]).default("manager"),
      preset: presetIdSchema.default("us"),
    }),
    response: displayCodeSchema.extend({ id: idSchema, ...edited }),
  },
  getSetup: {
    method: "get",
    path: "/restaurants/{id}/setup",
    summary: "The latest setup, archived things included",
    params: idParamsSchema,
    response: setupSchema,
  },
  updateRestaurant: {
    method: "patch",
    path: "/restaurants/{id}",
    summary: "Change a restaurant's name, time zone or unit",
    body: z.object({ name: nameSchema, timezone: timezoneSchema, unit: unitSchema }).partial(),
    ...edit,
  },
  updateClosedDates: {
    method: "patch",
    path: "/restaurants/{id}/closed-dates",
    summary: "Add or remove dates on which nothing is due",
    body: z.object({
      add: z.array(localDateSchema).max(366).default([]),
      remove: z.array(localDateSchema).max(366).default([]),
    }),
    ...edit,
  },
  getDisplayCode: {
    method: "get",
    path: "/restaurants/{id}/display-code",
    summary: "The code that opens the point-of-sale display",
    params: idParamsSchema,
    response: displayCodeSchema,
  },
  replaceDisplayCode: {
    method: "post",
    path: "/restaurants/{id}/display-code",
    summary: "Replace the display code; the old one stops working",
    params: idParamsSchema,
    response: displayCodeSchema,
  },
  addArea: {
    method: "post",
    path: "/restaurants/{id}/areas",
    summary: "Add an area",
    params: idParamsSchema,
    body: z.object({ name: nameSchema, type: areaTypeSchema }),
    response: areaSchema.extend(edited),
  },
  reorderAreas: {
    method: "put",
    path: "/restaurants/{id}/area-order",
    summary: "Put the areas in order; any that aren't named follow",
    body: z.object({ areaIds: z.array(idSchema).max(MAX_AREAS) }),
    ...edit,
  },
  updateArea: {
    method: "patch",
    path: "/areas/{id}",
    summary: "Edit, archive or restore an area; its products keep their limits",
    body: z.object({ name: nameSchema, type: areaTypeSchema, active: z.boolean() }).partial(),
    ...edit,
  },
  setSchedule: {
    method: "put",
    path: "/areas/{id}/schedule",
    summary: "Replace an area's schedule",
    body: z.object({
      timesOfDay: z.array(typedTimeSchema).max(96).overwrite(sortedOnce),
      graceMin: z.int().min(0).max(720).default(DEFAULT_GRACE_MIN),
      weekdays: z.array(weekdaySchema).min(1).overwrite(sortedOnce).default(EVERY_WEEKDAY),
    }),
    ...edit,
  },
  addProduct: {
    method: "post",
    path: "/areas/{id}/products",
    summary: "Put a product that the restaurant has, or a new one, at the end of an area",
    params: idParamsSchema,
    body: z.union([z.object({ productId: idSchema }), newProductSchema]),
    response: productSchema.extend(edited),
  },
  reorderProducts: {
    method: "put",
    path: "/areas/{id}/product-order",
    summary: "Put an area's products in order; any that aren't named follow",
    body: z.object({ productIds: z.array(idSchema).max(MAX_PRODUCTS) }),
    ...edit,
  },
  removeProduct: {
    method: "delete",
    path: "/areas/{id}/products/{productId}",
    summary: "Take a product out of one area",
    ...edit,
    params: idParamsSchema.extend({ productId: idSchema }),
  },
  updateProduct: {
    method: "patch",
    path: "/products/{id}",
    summary: "Edit, archive or restore a product, in every area that has it",
    body: productChoicesSchema.extend({ name: nameSchema, active: z.boolean() }).partial(),
    ...edit,
  },
  updateRule: {
    method: "patch",
    path: "/rules/{id}",
    summary: "Change a corrective rule's window or, if it reheats, its target",
    body: z
      .object({
        reheatToF: tempFSchema.min(135).max(212),
        reTempWithinMin: z.int().min(5).max(360),
      })
      .partial(),
    ...edit,
  },
} as const satisfies Record<string, Endpoint>;

export const setupProblems = {
  limit_required: {
    status: 422,
    message: "A product needs a limit: give minF, maxF, or a holding of frozen, chilled or hot.",
  },
  limits_crossed: { status: 422, message: "The minimum is above the maximum." },
  rule_does_not_fit: { status: 422, message: "That rule is for another kind of food." },
  setup_full: { status: 409, message: "The restaurant has as many of these as it can have." },
} as const satisfies Problems;
