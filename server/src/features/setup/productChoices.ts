import {
  AREA_HOLDING,
  defaultLimits,
  defaultRuleKind,
  holdingOf,
  PRESETS,
  ruleFits,
  type AreaType,
  type Limits,
  type NewProduct,
  type Product,
  type ProductChoices,
  type Setup,
} from "@holdline/core";
import { ApiError, found } from "#http/ApiError.ts";

const NO_LIMITS: Limits = { minF: null, maxF: null };

function overlaid(base: Limits, { minF = base.minF, maxF = base.maxF }: ProductChoices): Limits {
  return { minF, maxF };
}

function areCrossed({ minF, maxF }: Limits): boolean {
  return minF !== null && maxF !== null && minF > maxF;
}

function checked(limits: Limits): Limits {
  if (limits.minF === null && limits.maxF === null) throw new ApiError("limit_required");
  if (areCrossed(limits)) throw new ApiError("limits_crossed");
  return limits;
}

function fits(setup: Setup, ruleId: string, limits: Limits): boolean {
  return ruleFits(found(setup.rules.find(({ id }) => id === ruleId)).kind, limits);
}

function ruleFor(setup: Setup, areaType: AreaType, limits: Limits, chosenId?: string): string {
  if (chosenId && !fits(setup, chosenId, limits)) throw new ApiError("rule_does_not_fit");
  const usual = defaultRuleKind(areaType, holdingOf(limits));
  return chosenId ?? found(setup.rules.find(({ kind }) => kind === usual)).id;
}

/** "Jalapeño poppers" gives `jalapeno_poppers`, and a second of that name `jalapeno_poppers_2`. */
function freeLabel(setup: Setup, name: string): string {
  const words = name
    .normalize("NFD")
    .toLowerCase()
    .replace(/\p{Mark}/gu, "")
    .match(/[\p{Letter}\p{Number}]+/gu);
  const plain = words?.join("_") ?? "product";
  const taken = new Set(setup.products.map(({ recognitionLabel }) => recognitionLabel));
  let label = plain;
  for (let copy = 2; taken.has(label); copy++) label = `${plain}_${copy}`;
  return label;
}

export function newProduct(
  setup: Setup,
  areaType: AreaType,
  given: NewProduct & { id: string },
): Product {
  const holding = given.holding ?? AREA_HOLDING[areaType];
  const usual = overlaid(
    holding ? defaultLimits(PRESETS[setup.preset], holding) : NO_LIMITS,
    given,
  );
  // A chilled garnish on the hot line has a maximum that rules out the line's minimum.
  const limits = checked(areCrossed(usual) ? overlaid(NO_LIMITS, given) : usual);
  return {
    id: given.id,
    name: given.name,
    catalogSku: given.catalogSku,
    recognitionLabel: freeLabel(setup, given.name),
    ...limits,
    correctiveRuleId: ruleFor(setup, areaType, limits, given.correctiveRuleId),
    active: true,
  };
}

/** Its label outlives a new name, since a phone with an older setup still matches by it. */
export function editedProduct(
  setup: Setup,
  product: Product,
  changes: ProductChoices & Partial<Pick<Product, "name" | "active">>,
): Product {
  const limits = checked(overlaid(product, changes));
  const keptId = fits(setup, product.correctiveRuleId, limits)
    ? product.correctiveRuleId
    : undefined;
  // Only a remedy can stop fitting, and it gives way to the remedy for the new limits.
  const correctiveRuleId = ruleFor(setup, "prep", limits, changes.correctiveRuleId ?? keptId);
  return { ...product, ...changes, ...limits, correctiveRuleId };
}
