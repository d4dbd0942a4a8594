import type { Entry, Product, SessionItem, SessionState } from "@holdline/core";
import type { Recognition, Shot } from "#services/capture/index.ts";

export type Choice = { product: Product; temped: boolean };

export type PickStep = {
  kind: "pick";
  shot: Shot;
  /** Fixed at the tap, so that another device's progress moves nothing under the thumb. */
  choices: Choice[];
  /** Null while the answer is awaited. */
  recognition: Recognition | null;
};

export type Step =
  | { kind: "aim" }
  | PickStep
  | { kind: "result"; reading: Entry<"reading"> }
  | { kind: "manualPick"; choices: Choice[] }
  | { kind: "manual"; product: Product }
  | { kind: "offLine"; product: Product };

export const AIM: Step = { kind: "aim" };

/** Products still to temp come first, then the temped, then those off the line; each in the area's order. */
export function choicesOf(items: SessionItem[]): Choice[] {
  const rank = ({ readings, offLine }: SessionItem) => (readings.length > 0 ? 1 : offLine ? 2 : 0);
  return [...items]
    .sort((one, other) => rank(one) - rank(other))
    .map(({ product, readings }) => ({ product, temped: readings.length > 0 }));
}

/** An answer counts only while its own capture is still waiting to be named. */
export function withRecognition(step: Step, shot: Shot, recognition: Recognition): Step {
  return step.kind === "pick" && step.shot === shot ? { ...step, recognition } : step;
}

export function manualEntryOf(items: SessionItem[]): Step {
  const [only, another] = items;
  return only && !another
    ? { kind: "manual", product: only.product }
    : { kind: "manualPick", choices: choicesOf(items) };
}

/** An extra check has no set list, so only the crew can say that it is over. */
export function isAllTemped({ session, remaining, progress }: SessionState): boolean {
  return session.dueAt !== null && remaining.length === 0 && progress.done > 0;
}
