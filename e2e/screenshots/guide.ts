import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { MOTION_MS } from "@holdline/app/src/constants/theme.ts";
import { translatorFor } from "@holdline/app/src/i18n/index.ts";
import { expect, test, type Phone } from "../support/index.ts";
import { GALLERY } from "./gallery.ts";

const SIZES = { tablet: { width: 820, height: 1180 }, phone: { width: 360, height: 740 } };
const TABS = ["Home", "Logs", "Reports", "Alerts", "Settings"];

/** Leads a phone from screen to screen in the project's language. Controls go by translation key. */
export function guide({ page, controls }: Phone) {
  const language = test.info().project.name;
  const t = translatorFor(language, "common");
  const button = (key, blanks?) => page.getByRole("button", { name: t(key, blanks) }).last();
  const settle = () => page.waitForTimeout(2 * MOTION_MS);

  async function audit(scene) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(serious, `accessibility of ${scene}`).toEqual([]);
  }

  async function shoot(scene) {
    await expect(page.getByRole("progressbar", { name: t("loading") })).toHaveCount(0);
    for (const [size, viewport] of Object.entries(SIZES)) {
      await page.setViewportSize(viewport);
      await settle();
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
          () =>
            new Promise((done) =>
              requestAnimationFrame(() => requestIdleCallback(done, { timeout: 500 })),
            ),
        );
        await page.screenshot({
          path: path.join(GALLERY, `${scene}.${language}.${size}.${colorScheme}.png`),
        });
      }
    }
    await audit(scene);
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
    button,
    tap: (key, blanks?) => button(key, blanks).click(),
    /** Each screen is a name, or a name and its parameters. */
    async visit(state, screens) {
      for (const [screen, params] of screens.map((one) => [one].flat())) {
        await open(screen, params);
        await shoot(state ? `${screen}-${state}` : screen);
      }
    },
  };
}
