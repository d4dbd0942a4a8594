import { hash } from "node:crypto";
import { once } from "node:events";
import { hasReason } from "@holdline/app/src/api/AppError.ts";
import type { Author } from "@holdline/app/src/services/auth/state.ts";
import type { Draft } from "@holdline/app/src/services/log/recorder.ts";
import {
  extraSession,
  isOpen,
  isUnresolved,
  localDateOf,
  manualReasonSchema,
  type Correction,
  type Limits,
  type Session,
  type SessionState,
} from "@holdline/core";
import { match } from "ts-pattern";
import { uniqueJpeg } from "../node/index.ts";
import { openApp, type Deed, type Device, type World } from "./world.ts";

/** What a phone may honestly say no with. Any other error ends the run. */
const FAIR_REFUSALS = [
  "storage_full",
  "wrong_pin",
  "pin_locked",
  "device_not_linked",
  "unauthenticated",
];

type Intent = { session: Session; draft: Draft; photo?: boolean; author?: Author };
type Worker = { world: World; device: Device };

/** Whoever holds the device does the next thing that its screen asks for. */
export async function work(world: World, device: Device): Promise<void> {
  const { phone } = device;
  const worker = { world, device };
  const { person, link } = phone.services.auth.store.getState();
  if (!person && link) {
    await untilDoneOrDead(
      worker,
      phone.services.auth.signInWithPin(world.dice.pick(world.crew).pin),
    );
  }
  if (phone.process.signal.aborted || !phone.services.auth.store.getState().person) return;
  const intent = await untilDoneOrDead(worker, decide(worker));
  if (intent) await carryOut(worker, intent);
}

/** Undefined if the app died first, or said no for a fair reason. */
export function untilDoneOrDead<Result>(
  { world, device }: Worker,
  action: Promise<Result>,
): Promise<Result | undefined> {
  const { signal } = device.phone.process;
  const over = new AbortController();
  const death = signal.aborted ? Promise.resolve() : once(signal, "abort", over);
  const outcome = action.catch((error: unknown) => {
    if (!hasReason(error, ...FAIR_REFUSALS)) throw error;
    return undefined;
  });
  return world.scheduler
    .runUntil(Promise.race([outcome, death.then(() => undefined)]))
    .finally(() => over.abort());
}

async function decide(worker: Worker): Promise<Intent> {
  const { dice, restaurant } = worker.world;
  const { log, clock } = worker.device.phone.services;
  const states = log.sessions();
  const corrections = states.flatMap(({ session, corrections: all }) =>
    all.filter(isUnresolved).map((correction) => ({ session, correction })),
  );
  if (corrections.length > 0 && dice.chance(0.6)) return correct(worker, dice.pick(corrections));

  const open = states.filter(({ session, submit }) => !submit && isOpen(session, clock.now()));
  if (open.length > 0 && dice.chance(0.95))
    return advance(worker, dice.pick(dice.chance(0.6) ? open.slice(0, 1) : open));

  const { areas, timezone } = restaurant.setup;
  const place = { areaId: dice.pick(areas).id, date: localDateOf(clock.now(), timezone) };
  const session = extraSession(crypto.randomUUID(), place.areaId, place.date);
  return { session, draft: { kind: "start", sessionId: session.id, ...place } };
}

async function advance(worker: Worker, state: SessionState): Promise<Intent> {
  const { world, device } = worker;
  const { dice } = world;
  const { session, remaining, items } = state;
  const sessionId = session.id;
  if (state.complete) return { session, draft: { kind: "submit", sessionId } };

  const product = dice.pick(remaining.length > 0 ? remaining : items.map((item) => item.product));
  if (dice.chance(0.9)) {
    const heat = dice.weighted({ safe: 6, marginal: 1, unsafe: 2 });
    return temp(worker, session, { productId: product.id, tempF: TEMPS[kindOf(product)][heat] });
  }
  const { auth } = device.phone.services;
  const scope = dice.pick(["session", "day"] as const);
  return {
    session,
    draft: { kind: "off_line", sessionId, productIds: [product.id], scope, reason: "sold_out" },
    author: device.shared ? await auth.managerWithPin(world.managerPin) : undefined,
  };
}

/** A marginal one passes by the default limits, and fails once a manager has tightened them. */
const TEMPS = {
  hot: { safe: 170, marginal: 137, unsafe: 120 },
  cold: { safe: 35, marginal: 40, unsafe: 50 },
};

function kindOf({ minF }: Limits): keyof typeof TEMPS {
  return minF === null ? "cold" : "hot";
}

type Temperature = { productId: string; tempF: number; parentReadingId?: string };

function temp({ world, device }: Worker, session: Session, temperature: Temperature): Intent {
  const reading = { kind: "reading", sessionId: session.id, ...temperature } as const;
  const probeSerial = device.phone.services.thermometer.store.getState().paired?.serial;
  if (probeSerial && world.dice.chance(0.8))
    return { session, draft: { ...reading, source: "probe", probeSerial }, photo: true };
  const manualReason = world.dice.pick(manualReasonSchema.options);
  const manualNote = manualReason === "other" ? "Se cayó en la freidora" : null;
  return { session, draft: { ...reading, source: "manual", manualReason, manualNote } };
}

function correct(
  worker: Worker,
  { session, correction }: { session: Session; correction: Correction },
): Intent {
  const { dice } = worker.world;
  const { reading, nextAttempt, asksAboutBatch } = correction;
  const about = { sessionId: reading.sessionId, readingId: reading.id };
  const action = dice.weighted({
    batch: asksAboutBatch ? 8 : 0,
    step: nextAttempt ? 2 : 0,
    retemp: nextAttempt ? 5 : 0,
    discard: 2,
  });
  const photo = dice.chance(0.3);

  return match(action)
    .returnType<Intent>()
    .with("batch", (kind) => ({ session, draft: { kind, ...about, sameBatch: dice.chance(0.5) } }))
    .with("step", (kind) => {
      const stepIndex = dice.between(0, reading.rule.steps.length - 1);
      return { session, draft: { kind, ...about, stepIndex }, photo };
    })
    .with("discard", (kind) => ({ session, draft: { kind, ...about }, photo }))
    .with("retemp", () =>
      temp(worker, session, {
        productId: reading.productId,
        tempF: TEMPS[kindOf(reading.limits)][dice.weighted({ safe: 3, marginal: 1, unsafe: 2 })],
        parentReadingId: reading.id,
      }),
    )
    .exhaustive();
}

async function carryOut(worker: Worker, { session, draft, photo, author }: Intent): Promise<void> {
  const { world, device } = worker;
  const { phone } = device;
  const { auth, clock, log, photos } = phone.services;
  const at = clock.now();
  const jpeg = photo ? uniqueJpeg() : null;
  const failedId = "readingId" in draft ? draft.readingId : (draft as Temperature).parentReadingId;
  const deed: Deed = {
    device,
    kind: draft.kind,
    authorId: (author ?? auth.store.getState().person)?.id ?? "",
    at,
    trueMs: world.time.now(),
    session: { ...session, dueMs: session.dueAt === null ? null : Date.parse(session.dueAt) },
    content: draft,
    photoKey: jpeg && hash("sha256", jpeg),
    corrects: world.deeds.find(({ content }) => failedId && content.id === failedId) ?? null,
  };

  async function tap(): Promise<{ id: string; inRange?: boolean }> {
    const photoKey = jpeg && (await photos.keep(phone.photos.takePicture(jpeg)));
    return log.record({ ...draft, ...(photoKey && { photoKey, photoAt: at }) }, { at, author });
  }
  let card = await untilDoneOrDead(worker, tap());
  if (!card && phone.process.signal.aborted) {
    // With no card there was no promise, so they look at the log to see whether it took.
    const reopened = await world.scheduler.runUntil(openApp(device));
    const { entries } = reopened.log.store.getState();
    card = entries.findLast((entry) => entry.at === at && entry.kind === draft.kind);
  }
  if (card)
    world.deeds.push({ ...deed, content: { ...draft, id: card.id, inRange: card.inRange } });
}
