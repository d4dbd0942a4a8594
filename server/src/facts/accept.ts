import {
  FACT_ABILITY,
  judge,
  type Entry,
  type Instant,
  type Judgement,
  type Receipt,
  type Refusal,
} from "@holdline/core";
import { violatesUnique, type Transaction } from "#db/database.ts";
import type { GroupCommit } from "#db/groupCommit.ts";
import { setupVersion } from "#db/setupSnapshots.ts";
import { RESTAURANT_CHANGED } from "#db/signals.ts";
import type { EntryListener } from "#features/feature.ts";
import { areaDayLog } from "#features/sessions/areaDayLog.ts";
import { stateToStore, storeState } from "#features/sessions/storedState.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import type { Caller } from "#http/caller.ts";
import { checkSender, reasonToHold, wasPermitted } from "./authority.ts";
import { backgroundOf, type Background } from "./background.ts";
import { digestOf } from "./digest.ts";
import { areaDayOf, locate, type Place } from "./locate.ts";
import { appendEntry } from "./queries.ts";
import { holdsWorkOn, setAside, type Delivery } from "./setAside.ts";

export type FactParts = Base & { groupCommit: GroupCommit; entryListeners: EntryListener[] };

/** A refusal is an outcome, not an error: it is committed, so that a replay gets the same one. */
type Outcome = Judgement | { heldSince: Instant };

/** Refusals that may only mean that the facts before this one are being held. */
const FOR_WANT_OF_OTHERS: (Refusal | null)[] = ["session_incomplete", "unknown_reading"];

/** Stores a fact exactly once, and answers every delivery of it in the same way. */
export async function acceptFact(
  parts: FactParts,
  caller: Caller,
  delivery: Delivery,
): Promise<Receipt> {
  const factId = delivery.fact.id;
  const outcome = await holdHearing(parts, delivery, (tx, hearing) =>
    receive(parts, tx, caller, hearing),
  ).catch((error: unknown) => {
    // Only two restaurants' facts can race for one id; within one, the lock makes them take turns.
    throw violatesUnique(error) && error.table?.endsWith("facts")
      ? new ApiError("id_taken")
      : error;
  });

  if ("heldSince" in outcome)
    return { factId, standing: "held", receivedAt: outcome.heldSince, entry: null };
  if (outcome.refusal) throw new ApiError(outcome.refusal);
  return {
    factId,
    standing: "accepted",
    receivedAt: found(outcome.entry.receivedAt),
    entry: outcome.entry,
  };
}

/** Judges a held fact that a manager vouches for, as of its first arrival. */
export function releaseFact(parts: FactParts, delivery: Delivery): Promise<void> {
  return holdHearing(parts, delivery, async (tx, hearing) => {
    if (priorJudgement(hearing.background)) return;
    await record(parts, tx, hearing, await hear(tx, hearing));
  });
}

async function receive(
  parts: FactParts,
  tx: Transaction,
  caller: Caller,
  hearing: Hearing,
): Promise<Outcome> {
  const { fact, arrival, session, background } = hearing;
  const { restaurantId } = session;
  checkSender(fact, caller, restaurantId, background);

  if (background.priorDigest !== null) {
    if (background.priorDigest !== digestOf(fact)) throw new ApiError("id_taken");
    return priorJudgement(background) ?? { heldSince: found(background.heldSince) };
  }

  const judgement = await hear(tx, hearing);
  const followsHeld =
    FOR_WANT_OF_OTHERS.includes(judgement.refusal) && (await holdsWorkOn(tx, restaurantId, fact));
  const reason = reasonToHold(background) ?? (followsHeld ? "follows_held" : null);
  if (reason) {
    await setAside(tx, restaurantId, hearing, { standing: "held", reason });
    return { heldSince: arrival.receivedAt };
  }
  await record(parts, tx, hearing, judgement);
  return judgement;
}

function priorJudgement({ priorEntry, priorRefusal }: Background): Judgement | null {
  if (priorRefusal) return { refusal: priorRefusal, entry: null };
  return priorEntry && { refusal: null, entry: priorEntry };
}

type Hearing = Delivery & Place & { background: Background; log: readonly Entry[] };

async function holdHearing<Result>(
  { db, groupCommit }: FactParts,
  { fact, arrival }: Delivery,
  decide: (tx: Transaction, hearing: Hearing) => Promise<Result>,
): Promise<Result> {
  const day = await areaDayOf(db, fact);
  return groupCommit(day.restaurantId, async (tx) => {
    // The locks go first, so that the rest is read under them.
    const [{ session, latestSetup, namedSetup }, background, log] = await Promise.all([
      locate(tx, fact, day),
      backgroundOf(tx, fact, day.restaurantId),
      areaDayLog(tx, day),
    ]);
    return decide(tx, { fact, arrival, session, latestSetup, namedSetup, background, log });
  });
}

async function hear(tx: Transaction, hearing: Hearing): Promise<Judgement> {
  const { fact, arrival, session, namedSetup, background, log } = hearing;
  if (namedSetup === null) throw new ApiError("unknown_setup_version");
  if (!wasPermitted(fact, background)) return { refusal: "not_permitted", entry: null };
  const versionInForce = Math.max(namedSetup.version, background.versionInForce ?? 0);
  return judge(fact, {
    setup: namedSetup,
    setupInForce: await setupVersion(tx, session.restaurantId, versionInForce),
    session,
    log,
    authorName: found(background.authorName),
    pairedSerial: background.pairedSerial,
    photo: background.photo,
    arrival,
  });
}

async function record(
  parts: FactParts,
  tx: Transaction,
  hearing: Hearing,
  { refusal, entry }: Judgement,
): Promise<void> {
  const { fact, session, latestSetup: setup } = hearing;
  // A manager's own acts are never queued: they see the refusal at once, and nothing is replayed.
  if (refusal && FACT_ABILITY[fact.kind] !== "manage")
    await setAside(tx, session.restaurantId, hearing, { standing: "refused", reason: refusal });
  if (!entry) return;

  const now = parts.clock.now();
  const state = stateToStore(session, setup, [...hearing.log, entry], now);
  await Promise.all([
    appendEntry(tx, entry, digestOf(fact)),
    storeState(tx, session.restaurantId, state),
    ...parts.entryListeners.map((listener) => listener(tx, { entry, state, setup, now })),
  ]);
  tx.afterCommit(() => parts.signals.send(RESTAURANT_CHANGED, session.restaurantId));
}
