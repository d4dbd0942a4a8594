import path from "node:path";
import { MOTION_MS } from "@holdline/app/src/constants/theme.ts";
import { resolveLocale, translatorFor } from "@holdline/app/src/i18n/index.ts";
import type { Page } from "@playwright/test";
import { expect, test, type Phone } from "../support/index.ts";
import { flawsOn } from "./flaws.ts";
import { GALLERY } from "./gallery.ts";

const TABS = ["Home", "Logs", "Reports", "Alerts", "Settings"];

export async function photograph(page: Page, scene: string) {
  await page.screenshot({ path: path.join(GALLERY, `${scene}.${test.info().project.name}.png`) });
  expect.soft(await flawsOn(page), scene).toEqual([]);
}

/** Leads a phone from screen to screen in the project's language. Controls go by translation key. */
export function guide({ page, controls }: Phone) {
  const t = translatorFor(resolveLocale(null, [test.info().project.use.locale]), "common");
  const named = (name: string) => page.getByRole("button", { name }).last();
  const button = (key, blanks?) => named(t(key, blanks));
  const tap = (key, blanks?) => button(key, blanks).click();

  async function shoot(scene) {
    await page.waitForTimeout(MOTION_MS);
    await expect(page.getByRole("progressbar", { name: t("loading") })).toHaveCount(0);
    await page.waitForTimeout(2 * MOTION_MS);
    await photograph(page, scene);
  }

  async function open(screen, params?) {
    const route = TABS.includes(screen)
      ? { name: "Tabs", params: { screen, params } }
      : { name: screen, params };
    await expect(() => controls.openScreen(route)).toPass({ timeout: 15_000 });
  }

  return {
    t,
    open,
    shoot,
    named,
    button,
    tap,
    field: (key) => page.getByRole("textbox", { name: t(key) }).last(),
    choose: (key) =>
      page
        .getByRole("radio", { name: t(key) })
        .last()
        .click(),
    /** Each screen is a name, or a name and its parameters. */
    async visit(state, screens) {
      for (const [screen, params] of screens.map((one) => [one].flat())) {
        await open(screen, params);
        await shoot(state ? `${screen}-${state}` : screen);
      }
    },
    /** Opens, shoots and closes sheets. Each goes by its name, with the buttons that lead to it. */
    async peek(screen, sheets) {
      for (const [name, buttons] of Object.entries(sheets)) {
        for (const one of [buttons].flat()) await one.click();
        await page.getByRole("dialog").hover({ position: { x: 1, y: 1 } });
        await shoot(`${screen}-${name}`);
        await page.getByRole("button", { name: t("actions.close"), exact: true }).click();
      }
    },
    async scrollDown(pixels = 10_000) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, pixels);
    },
  };
}
