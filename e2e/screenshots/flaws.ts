import type { Page } from "@playwright/test";
import axe from "axe-core";

async function barriersOn(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ["violations"] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

function clippedTextOn(page: Page) {
  return page
    .locator("[dir=auto]:not(input, [aria-hidden=true] *)")
    .evaluateAll((texts) =>
      texts
        .filter(
          ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
            scrollWidth > clientWidth + 1 || scrollHeight > clientHeight * 1.2,
        )
        .map(({ textContent }) => `clipped: ${textContent}`),
    );
}

/** What axe finds serious, and any words that don't fit their box. */
export async function flawsOn(page: Page) {
  return [...(await barriersOn(page)), ...(await clippedTextOn(page))];
}
