import { holdReasonSchema, problems, refusalSchema } from "@holdline/core";
import { expect, test } from "vitest";
import { errorText, reasonTemplate } from "./errorText.ts";
import { RESOURCES } from "./index.ts";

test("every reason that the server can give has a translation", () => {
  const reasons = [...Object.keys(problems), ...refusalSchema.options, ...holdReasonSchema.options];
  expect(reasons.filter((reason) => !reasonTemplate(reason, "en"))).toEqual([]);
});

test("no two namespaces translate the same reason", () => {
  const reasons = Object.values(RESOURCES.en).flatMap((namespace) =>
    Object.keys(namespace.reasons ?? {}),
  );
  expect(reasons.filter((reason, index) => reasons.indexOf(reason) !== index)).toEqual([]);
});

test("an error's details fill the blanks", () => {
  const error = Object.assign(new Error(), {
    reason: "rate_limited",
    details: { retryAfterSeconds: 30 },
  });
  expect(errorText(error, "es")).toBe("Demasiados intentos. Reintenta en 30\u00a0s.");
});

test.each([new TypeError("x is undefined"), { reason: "from_a_newer_server" }, null])(
  "%s gets an apology, not its own words",
  (error) => {
    expect(errorText(error, "en")).toBe("Something went wrong. Try again.");
  },
);
