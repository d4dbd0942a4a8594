import {
  answersTo,
  entrySchema,
  FACT_ABILITY,
  factSchema,
  findArea,
  findReading,
  judge,
  photoKeyOf,
  roleMay,
  type ClockEvidence,
  type Entry,
  type Envelope,
  type Fact,
  type factSchemas,
  type Instant,
  type Session,
  type SessionFact,
  type Setup,
} from "@holdline/core";
import { z } from "zod";
import { AppError } from "#api/AppError.ts";
import type { Repositories } from "#db/database.ts";
import type { QueueLabel } from "#db/schemas/queueItem.ts";
import type { Auth } from "../auth/auth.ts";
import type { Author } from "../auth/state.ts";
import type { AppClock } from "../clock/clock.ts";
import type { Logbook } from "./logbook.ts";
import { findSession, sessionOf } from "./sessions.ts";

/** What the last pairing fact said. The server checks the readings after it against that. */
export const QUEUED_PAIRING = "queuedPairing";

type KitchenKind = "start" | "reading" | "step" | "batch" | "discard" | "off_line" | "submit";
type Drafts = { [Kind in KitchenKind]: Omit<z.input<(typeof factSchemas)[Kind]>, keyof Envelope> };

/** What its author decides about a fact. Whatever may be null may be left out. */
export type Draft<Kind extends KitchenKind = KitchenKind> = Drafts[Kind];

export type RecordOptions = {
  /** When it happened, if that was before now, and the clock's evidence at that moment. */
  at?: Instant;
  clock?: ClockEvidence;
  /** In place of the person who is signed in. */
  author?: Author;
};

export type Recorder = {
  /** Judges a fact and queues it. Once this resolves, the fact is on disk and in the log's store. */
  record<D extends Draft>(draft: D, options?: RecordOptions): Promise<Entry<D["kind"]>>;
  recordPairing(serial: string): Promise<void>;
};

export type RecorderParts = {
  logbook: Logbook;
  auth: Pick<Auth, "store">;
  clock: AppClock;
  randomId(): string;
  pairedSerial(): string | null;
  onQueued(): void;
};

export function createRecorder(parts: RecorderParts): Recorder {
  const { logbook, auth, clock } = parts;

  /** Taken at the call, so that a switch of person can't slip in before the write. */
  function envelopeFor({ at, clock: evidence, author }: RecordOptions): Partial<Envelope> {
    const { person, deviceId } = auth.store.getState();
    if (!person) throw new AppError("unauthenticated");
    return {
      at: at ?? clock.now(),
      authorId: (author ?? person).id,
      deviceId,
      clock: evidence ?? clock.evidence(),
    };
  }

  async function seal({ queue }: Repositories, content: object): Promise<Fact> {
    const place = { id: parts.randomId(), sequence: await queue.nextSequence() };
    return factSchema.parse({ ...content, ...place });
  }

  async function queuePairing(
    tables: Repositories,
    content: Partial<Envelope> & { serial: string },
    authorName: string,
  ): Promise<void> {
    const pairing = `${content.deviceId}/${content.serial}`;
    if ((await tables.values.get(QUEUED_PAIRING, z.unknown())) === pairing) return;
    const fact = await seal(tables, { ...content, kind: "pairing" });
    await tables.queue.add(fact, { authorName, productName: null, place: null });
    await tables.values.set(QUEUED_PAIRING, pairing);
  }

  async function write(work: (tables: Repositories) => Promise<Entry[]>): Promise<Entry[]> {
    const { add } = await logbook
      .commit(async (tables) => {
        await clock.save(tables);
        return { add: await work(tables) };
      })
      .catch((cause: unknown) => {
        throw /disk is full/.test(String(cause)) ? new AppError("storage_full", { cause }) : cause;
      });
    parts.onQueued();
    return add;
  }

  async function record(draft: Draft, options: RecordOptions = {}): Promise<Entry | undefined> {
    const envelope = envelopeFor(options);
    const { person, role } = auth.store.getState();
    const author = options.author ?? (person && role && { ...person, role });
    if (!author || !roleMay(author.role, FACT_ABILITY[draft.kind])) throw new AppError("forbidden");
    const pairedSerial = parts.pairedSerial();

    const entries = await write(async (tables) => {
      const { setup, entries: log } = logbook.store.getState();
      const session =
        setup &&
        (draft.kind === "start"
          ? sessionOf(setup, draft)
          : findSession(setup, log, draft.sessionId, clock.now()));
      if (!setup || !session) throw new AppError("not_found");
      if (draft.kind === "reading" && draft.source === "probe" && pairedSerial)
        await queuePairing(tables, { ...envelope, serial: pairedSerial }, author.name);

      const made = [];
      for (const content of draftsFor(draft, session, log)) {
        const sealed = await seal(tables, { ...content, ...envelope, setupVersion: setup.version });
        const fact = sealed as SessionFact;
        const photoKey = photoKeyOf(fact);
        const { refusal, entry } = judge(fact, {
          setup,
          setupInForce: setup,
          session,
          log,
          authorName: author.name,
          pairedSerial,
          photo: photoKey && log.some((one) => photoKeyOf(one) === photoKey) ? "used" : "unused",
          arrival: null,
        });
        if (refusal) throw new AppError(refusal);
        await tables.queue.add(fact, labelOf(entry, setup, log));
        // Parsed entries share one object shape, which makes each scan of the log far quicker.
        made.push(entrySchema.parse(entry));
      }
      return made;
    });
    return entries.at(-1);
  }

  return {
    record: record as Recorder["record"],
    async recordPairing(serial) {
      const envelope = envelopeFor({});
      const authorName = auth.store.getState().person?.name ?? "";
      await write(async (tables) => {
        await queuePairing(tables, { ...envelope, serial }, authorName);
        return [];
      });
    },
  };
}

/** The draft, with what the server needs around it. */
function draftsFor(draft: Draft, session: Session, log: Entry[]): Draft[] {
  const { sessionId } = draft;
  const { areaId, date } = session;
  if (draft.kind === "submit") {
    const knownIds = log
      .filter((one) => one.areaId === areaId && one.date === date)
      .filter((one) => one.kind === "off_line" || answersTo(session, one.sessionId))
      .map(({ id }) => id);
    return [{ ...draft, knownIds }];
  }
  // Only a start can tell the server of a session that it hasn't planned, or no longer plans.
  const started = draft.kind === "start" || log.findLast((one) => one.sessionId === sessionId);
  return started ? [draft] : [{ kind: "start", sessionId, areaId, date }, draft];
}

function labelOf(entry: Entry, setup: Setup, log: Entry[]): QueueLabel {
  const { authorName, areaId, date } = entry;
  const reading = "readingId" in entry ? findReading(log, entry.readingId) : entry;
  return {
    authorName,
    productName: reading?.kind === "reading" ? reading.productName : null,
    place: { areaId, date, areaName: findArea(setup, areaId)?.name ?? "" },
  };
}
