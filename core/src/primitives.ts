import { z } from "zod";

export const idSchema = z.guid().toLowerCase();

/** Text that a person typed. PostgreSQL can store neither a NUL nor half of a surrogate pair. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(1)
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), "Has a character that isn't text");
}

export const nameSchema = textSchema(120);
export const noteSchema = textSchema(500);

export const localeSchema = z.enum(["en", "es", "fr"]);
export type Locale = z.infer<typeof localeSchema>;
