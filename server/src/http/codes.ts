import { hash, randomInt } from "node:crypto";

/** Crockford's base 32, which leaves out the letters that look like digits. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 8;

/** For people to read out and type. Its 40 bits need a rate limit wherever it is accepted. */
export function randomCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}

/** Forgives letter case, spaces, dashes, and a letter typed for the digit that it looks like. */
export function normalizeCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

export function hashCode(typed: string): string {
  return hash("sha256", normalizeCode(typed));
}
