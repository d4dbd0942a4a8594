import { pbkdf2 } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { z } from "zod";
import { msBetween, SECOND_MS, type Instant } from "./time.ts";

export const PIN_LENGTH = 4;
export const pinSchema = z.string().regex(/^\d*$/).length(PIN_LENGTH);

/**
 * Few enough for a phone's JavaScript engine. No number of rounds protects four digits, so the
 * hashes stay in the keychain, and a PIN opens nothing that needs a manager's password.
 */
const ROUNDS = 1000;

/** A restaurant has one salt, so a try costs one derivation, and equal PINs have equal hashes. */
export function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: ROUNDS, dkLen: 32 }));
}

const TRIES_BEFORE_DELAY = 5;
const FIRST_DELAY_SECONDS = 30;
const LONGEST_DELAY_SECONDS = 15 * 60;

/** The recent wrong PINs on one device. A manager's password clears them. */
export type WrongPins = { count: number; lastAt: Instant | null };

export const NO_WRONG_PINS: WrongPins = { count: 0, lastAt: null };

/** A clock that is set back a day mustn't lock the kitchen out for a day. */
function secondsSince({ lastAt }: WrongPins, now: Instant): number {
  return lastAt === null ? Infinity : Math.abs(msBetween(lastAt, now)) / SECOND_MS;
}

/** How long until the next try is allowed; 0 means now. Each further wrong PIN doubles the delay. */
export function pinWaitSeconds(wrong: WrongPins, now: Instant): number {
  if (wrong.count < TRIES_BEFORE_DELAY) return 0;
  const delay = Math.min(
    FIRST_DELAY_SECONDS * 2 ** (wrong.count - TRIES_BEFORE_DELAY),
    LONGEST_DELAY_SECONDS,
  );
  return Math.max(0, Math.ceil(delay - secondsSince(wrong, now)));
}

export function afterWrongPin({ count }: WrongPins, now: Instant): WrongPins {
  return { count: count + 1, lastAt: now };
}

/** It forgives only old tries, or crew could guess at a manager's PIN between entries of their own. */
export function afterRightPin(wrong: WrongPins, now: Instant): WrongPins {
  return secondsSince(wrong, now) < LONGEST_DELAY_SECONDS ? wrong : NO_WRONG_PINS;
}
