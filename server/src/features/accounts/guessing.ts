import type { Database } from "#db/database.ts";
import { createRateLimit } from "#http/rateLimit.ts";

const WINDOW_SECONDS = 15 * 60;

/** Runs an attempt at an account's secret, which gives nothing if it was wrong. */
export type GuardedGuess = <Found>(
  who: { email: string; address: string },
  attempt: () => Promise<Found | undefined>,
) => Promise<Found | undefined>;

/** The tightest limit is on the pair, so that a stranger's wrong tries don't lock the owner out. */
export function guardGuesses(db: Database, secrets: string): GuardedGuess {
  const limit = (by: string, tries: number) =>
    createRateLimit(db, { name: `${secrets} by ${by}`, tries, perSeconds: WINDOW_SECONDS });
  const byAddress = limit("address", 200);
  const byAccount = limit("account", 50);
  const byBoth = limit("account and address", 10);

  return ({ email, address }, attempt) =>
    byAddress.guess(address, () =>
      byAccount.guess(email, () => byBoth.guess(`${email} ${address}`, attempt)),
    );
}
