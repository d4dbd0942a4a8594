import type { PictureId } from "@holdline/dev/demo/demoFoods.ts";
import { foodPicture } from "@holdline/dev/demo/foodPictures.ts";
import type { Restaurant } from "@holdline/dev/server/fixtures.ts";
import { buttonIn, press } from "./gestures.ts";
import { expect, type Phone } from "./index.ts";

export const BEFORE_LUNCH = "2027-03-01T10:45:00.000Z";

/** What crew see and do on the kitchen's screens, in English. */
export function crewOn(phone: Phone) {
  const { page } = phone;
  const button = (name: string | RegExp) => buttonIn(page, name);
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true });
  const list = page.getByRole("group", { name: "Products" });

  async function capture(tempF: number) {
    await phone.setTemperature(tempF);
    await press(page, "Capture");
  }

  return {
    button,
    text,
    list,
    capture,
    matches: page.getByRole("group", { name: "Matches" }),
    card: page.getByRole("status", { name: "Result" }),
    area: (name: string) => page.getByRole("group", { name, exact: true }),
    tap: (name: string | RegExp) => press(page, name),
    aimAt: (food: PictureId) => phone.pointCameraAt(Buffer.from(foodPicture(food))),
    /** Captures, and picks from the list without waiting for recognition. */
    async temp(product: string, tempF: number) {
      await capture(tempF);
      await list.getByRole("button", { name: product }).click();
    },
  };
}

/** The day's readings on the server, asked for until they are as expected. */
export function expectOnServer({ id, manager }: Restaurant) {
  const query = { date: BEFORE_LUNCH.slice(0, 10) };
  return expect.poll(
    async () => (await manager.api.listReadings({ params: { id }, query })).readings,
  );
}
