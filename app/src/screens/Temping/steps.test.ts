import type { SessionItem } from "@holdline/core";
import { expect, test } from "vitest";
import type { Shot } from "#services/capture/index.ts";
import { AIM, choicesOf, withRecognition, type Choice, type Step } from "./steps.ts";

const item = (name: string, rest = {}) =>
  ({ product: { name }, readings: [], offLine: null, ...rest }) as unknown as SessionItem;
const names = (choices: Choice[]) => choices.map(({ product }) => product.name);

test("the list leads with what is still to temp, in the area's order", () => {
  const items = [
    item("Soup", { offLine: {} }),
    item("Wings", { readings: [{}] }),
    item("Rice"),
    item("Beans"),
  ];
  expect(names(choicesOf(items))).toEqual(["Rice", "Beans", "Wings", "Soup"]);
});

test("an answer reaches only the capture that asked, and only while it is unnamed", () => {
  const [earlier, shot] = [{}, {}] as [Shot, Shot];
  const picking: Step = { kind: "pick", shot, choices: [], recognition: null };
  const answer = { kind: "unsure" } as const;

  expect(withRecognition(picking, shot, answer)).toEqual({ ...picking, recognition: answer });
  expect(withRecognition(picking, earlier, answer)).toBe(picking);
  expect(withRecognition(AIM, shot, answer)).toBe(AIM);
});
