import { z } from "zod";

const TYPED =
  /^(\(?\+?[\d\s().\/\u2010-\u2015-]+?)[\s,;]*(?:(?:x|ext|extensi[oó]n|poste|#)[.:\s]*(\d{1,6}))?$/i;

/** What a phone dials for a number as someone wrote it, or null if it isn't one. */
export function dialStringOf(typed: string): string | null {
  const [, number = "", extension] = TYPED.exec(typed) ?? [];
  // In +33 (0)1…, the zero is for callers who leave out the country code.
  const digits = number.replace(/(\d\D*)\(0\)/, "$1").replace(/[^+\d]/g, "");
  if (!/^\+?\d{7,15}$/.test(digits)) return null;
  return extension ? `${digits},${extension}` : digits;
}

/** Kept as typed, but for the invisible marks around a number that was copied from Contacts. */
export const phoneNumberSchema = z
  .string()
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, ""))
  .normalize("NFKC")
  .trim()
  .min(1, { abort: true })
  .max(40, { abort: true })
  .refine((typed) => dialStringOf(typed) !== null, "Must be one phone number of 7 to 15 digits");
