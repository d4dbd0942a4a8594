import { checkCapture, type Entry, type Refusal } from "@holdline/core";
import { AppError } from "#api/AppError.ts";
import type { Picture } from "#platform/photos.ts";
import type { AppClock } from "../clock/clock.ts";
import type { Log } from "../log/log.ts";
import type { LogPhotos } from "../log/photos.ts";
import { bestEffort } from "../oneAtATime.ts";
import type { Thermometer } from "../thermometer/index.ts";

/** What a reading is of. A re-temp names the reading that it follows. */
export type Subject = { sessionId: string; productId: string; parentReadingId?: string };

/** A photo and a temperature taken together, before anyone has said what they show. */
export type Shot = {
  picture: Picture;
  tempF: number;
  /** Logs one reading, however often it is called. After a failure it can be tried again. */
  logAs(subject: Subject): Promise<Entry<"reading">>;
  /** Frees the photo, unless a reading has it. */
  abandon(): Promise<void>;
};

export type ShotParts = {
  clock: Pick<AppClock, "now" | "evidence">;
  log: Pick<Log, "record">;
  photos: Pick<LogPhotos, "keep" | "release">;
  thermometer: Pick<Thermometer, "measure" | "store">;
};

/** At the tap these are cured by capturing again, so they get words that say so. */
const AT_THE_TAP: Partial<Record<Refusal, string>> = {
  photo_too_far_apart: "capture_too_slow",
  implausible_temperature: "capture_implausible",
};

export async function takeShot(
  { clock, log, photos, thermometer }: ShotParts,
  exposure: Promise<Picture>,
): Promise<Shot> {
  const [{ tempF, at, serial }, { picture, photoAt }] = await Promise.all([
    thermometer.measure(),
    exposure.then((picture) => ({ picture, photoAt: clock.now() })),
  ]);
  const evidence = { tempF, photoAt, probeSerial: serial };
  const moment = { at, clock: clock.evidence() };
  const pairedSerial = thermometer.store.getState().paired?.serial ?? null;
  const refusal = checkCapture({ ...evidence, at }, pairedSerial);
  if (refusal) throw new AppError(AT_THE_TAP[refusal] ?? refusal);

  // The photo is compressed and stored while the crew choose, so confirming waits only on the fact.
  const keeping = Promise.allSettled([photos.keep(picture)]);
  let logging: Promise<Entry<"reading">> | null = null;

  async function record(subject: Subject): Promise<Entry<"reading">> {
    const [kept] = await keeping;
    const photoKey = kept.status === "fulfilled" ? kept.value : await photos.keep(picture);
    return log.record(
      { kind: "reading", source: "probe", ...subject, ...evidence, photoKey },
      moment,
    );
  }

  return {
    picture,
    tempF,
    logAs: (subject) =>
      (logging ??= record(subject).catch((error: unknown) => {
        logging = null;
        throw error;
      })),
    async abandon() {
      const [kept] = await keeping;
      if (logging === null && kept.status === "fulfilled")
        await bestEffort(photos.release(kept.value));
    },
  };
}
