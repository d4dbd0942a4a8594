import { noteSchema } from "@holdline/core";
import { z } from "zod";

/** A note's field, in which nothing but spaces means no note. */
export const typedNoteSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(noteSchema.nullable());

/** The field shows only for "other", so what it holds under another reason is a leftover. */
export function noteFor(reason: string | null, note: string | null): string | null {
  return reason === "other" ? note : null;
}

/** Many Android number pads have no minus key. */
export function switchSign(typed: string): string {
  const [, sign, rest] = /^\s*([+\-−–]?)(.*)$/s.exec(typed) ?? [];
  return `${sign && sign !== "+" ? "" : "-"}${rest}`;
}
