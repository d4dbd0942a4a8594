import type { TFunction } from "i18next";
import { match, P } from "ts-pattern";
import type { z } from "zod";

/** Gives a form's own refinement its translated words: `.refine(check, saying(t("…")))`. */
export function saying(
  text: string,
  field?: string,
): { params: { text: string }; path?: string[] } {
  return { params: { text }, ...(field && { path: [field] }) };
}

export function issueText(issue: z.core.$ZodIssue, t: TFunction): string {
  return match(issue)
    .with({ code: "custom", params: { text: P.select(P.string) } }, (text) => text)
    .with({ code: "too_small", origin: "string", minimum: 1 }, () => t("form.required"))
    .with({ code: "too_small", origin: "string" }, ({ minimum }) => t("form.tooShort", { minimum }))
    .with({ code: "too_small", origin: "array" }, () => t("form.chooseSome"))
    .with({ code: "too_small" }, ({ minimum }) => t("form.tooSmall", { minimum }))
    .with({ code: "too_big", origin: "string" }, ({ maximum }) => t("form.tooLong", { maximum }))
    .with({ code: "too_big" }, ({ maximum }) => t("form.tooBig", { maximum }))
    .with({ code: "invalid_format", format: "email" }, () => t("form.notEmail"))
    .with({ code: "invalid_type", expected: P.union("number", "int") }, () => t("form.notWhole"))
    .with({ code: "invalid_value" }, () => t("form.chooseOne"))
    .otherwise(() => t("form.invalid"));
}
