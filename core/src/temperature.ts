import { z } from "zod";

export const unitSchema = z.enum(["F", "C"]);
export type Unit = z.infer<typeof unitSchema>;

export const limitsSchema = z.object({ minF: z.number().nullable(), maxF: z.number().nullable() });
export type Limits = z.infer<typeof limitsSchema>;

/** No food is colder or hotter than this, so a value outside it is a fault or a fake. */
export const PLAUSIBLE = { minF: -40, maxF: 500 } satisfies Limits;

/** Ties go away from zero. Float noise is dropped first, and the result is never −0. */
function round(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toFixed(6)));
  return (Math.sign(value) * magnitude) / scale + 0;
}

/** The one rounding that a temperature gets, on its way in. */
export function toTempF(value: number, unit: Unit): number {
  return round(unit === "F" ? value : (value * 9) / 5 + 32, 1);
}

export function inUnit(tempF: number, unit: Unit, decimals: number = 1): number {
  return round(unit === "F" ? tempF : ((tempF - 32) * 5) / 9, decimals);
}

export const tempFSchema = z
  .number()
  .overwrite((value) => toTempF(value, "F"))
  .refine(Number.isFinite, "Too large to be a temperature");
export const limitFSchema = tempFSchema.min(PLAUSIBLE.minF).max(PLAUSIBLE.maxF);

export function isInRange(tempF: number, { minF, maxF }: Limits): boolean {
  return (minF === null || tempF >= minF) && (maxF === null || tempF <= maxF);
}

export type TemperatureStyle = { unit: Unit; locale: string; limits?: Limits };

/**
 * The number alone, in tenths. A failing value that would look the same as its limit gets
 * hundredths: 134.9 and 135.0 °F are both 57.2 °C.
 */
export function formatDegrees(tempF: number, { unit, locale, limits }: TemperatureStyle): string {
  const looksLikeItsLimit =
    limits !== undefined &&
    !isInRange(tempF, limits) &&
    [limits.minF, limits.maxF].some(
      (limit) => limit !== null && inUnit(limit, unit) === inUnit(tempF, unit),
    );
  const decimals = looksLikeItsLimit ? 2 : 1;
  return inUnit(tempF, unit, decimals)
    .toFixed(decimals)
    .replace("-", "−")
    .replace(".", locale.startsWith("en") ? "." : ",");
}

export function formatTemperature(tempF: number, style: TemperatureStyle): string {
  return `${formatDegrees(tempF, style)}\u00a0°${style.unit}`;
}

const TYPED_TEMPERATURE = /^([+\-−–]?)\s*(\d+(?:[.,]\d{0,2})?|[.,]\d{1,2})\s*[°º]?\s*([CF]?)$/;

/** Reads a typed temperature into °F, or gives null. A typed unit wins over the expected one. */
export function parseTemperature(text: string, expected: Unit): number | null {
  const [, sign, digits, unit] = TYPED_TEMPERATURE.exec(text.trim().toUpperCase()) ?? [];
  if (digits === undefined) return null;
  const magnitude = Number(digits.replace(",", "."));
  return toTempF(sign && sign !== "+" ? -magnitude : magnitude, unitSchema.parse(unit || expected));
}
