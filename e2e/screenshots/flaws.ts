import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

async function barriersOn(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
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
