import path from "node:path";
import { MOTION_MS } from "@holdline/app/src/constants/theme.ts";
import { resolveLocale, translatorFor } from "@holdline/app/src/i18n/index.ts";
import type { Page } from "@playwright/test";
import { expect, test, type Phone } from "../support/index.ts";
import { flawsOn } from "./flaws.ts";
import { GALLERY } from "./gallery.ts";
import { noteVisit } from "./visits.ts";

const TABS = ["Home", "Logs", "Reports", "Alerts", "Settings"];
const TABLET = { width: 820, height: 1180 };

/** Photographs and audits the page at its present size, in light and in dark. */
export async function photograph(page: Page, scene: string) {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(MOTION_MS);
    const name = `${scene}.${page.viewportSize().width}-${colorScheme}-${test.info().project.name}`;
    await page.screenshot({ path: path.join(GALLERY, `${name}.png`) });
    expect.soft(await flawsOn(page), name).toEqual([]);
  }
}

/** Leads a phone from screen to screen in the project's language. Controls go by translation key. */
export function guide({ page, controls }: Phone) {
  const t = translatorFor(resolveLocale(null, [test.info().project.use.locale]), "common");
  const named = (name: string) => page.getByRole("button", { name }).last();
  const button = (key, blanks?) => named(t(key, blanks));
  const tap = (key, blanks?) => button(key, blanks).click();

  async function resize(size) {
    await page.setViewportSize(size);
    await page.waitForTimeout(MOTION_MS);
  }

  /** One walk serves both sizes: the phone becomes a tablet for a moment at each stop. */
  async function shoot(scene) {
    await page.waitForTimeout(MOTION_MS);
    await expect(page.getByRole("progressbar", { name: t("loading") })).toHaveCount(0);
    await page.waitForTimeout(MOTION_MS);
    await noteVisit(await controls.currentScreen());
    await photograph(page, scene);
    const phoneSize = page.viewportSize();
    await resize(TABLET);
    await photograph(page, scene);
    await resize(phoneSize);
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
