import { addMember, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { DEFAULT_MODEL_FOLDER } from "@holdline/server/features/recognition/model/files.ts";
import { press } from "./support/gestures.ts";
import { expect, SERIALS, test } from "./support/index.ts";
import { BEFORE_LUNCH, crewOn, expectOnServer } from "./support/kitchen.ts";

test.use({ serverOptions: { now: BEFORE_LUNCH, modelFolder: DEFAULT_MODEL_FOLDER } });

const LINE = { areas: [{ products: ["Chicken drumsticks", "French fries", "Pepperoni pizza"] }] };
const GREEN = "rgb(21, 96, 63)";

test("acceptance 2: a capture at 140 °F is saved with its photo and shows a green card", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server, LINE);
  const phone = await openPhone({ paired: true });
  const { tap, capture, aimAt, card, list, matches, text, area } = crewOn(phone);
  await phone.signIn(await addMember(restaurant, "crew"));
  await tap("Start session");

  await aimAt("poultry-leg");
  await capture(140);
  await expect(matches.getByRole("button")).toHaveCount(3);
  await tap("Confirm Chicken drumsticks");

  await expect(card).toContainText(/Chicken drumsticks.*140\.0\s°F.*In range/);
  await expect(card.getByText("140.0")).toHaveCSS("color", GREEN);
  expect((await phone.controls.status()).haptics).toContain("success");
  await expectOnServer(restaurant).toMatchObject([
    {
      tempF: 140,
      inRange: true,
      source: "probe",
      probeSerial: SERIALS.blueTherm,
      photoKey: expect.any(String),
    },
  ]);

  // From the card on, an item costs two taps, and the thermometer's button is one of them.
  await aimAt("french-fries");
  await capture(152);
  await tap("Confirm French fries");
  await expect(card).toContainText("French fries");
  await aimAt("pizza");
  await phone.controls.pressThermometerButton();
  await press(list, "Pepperoni pizza");
  await tap("Finish");
  await tap("Submit");

  await expect(text("100% on time")).toBeVisible();
  await expect(area("Hot line")).toContainText(/11:00\sAM.*Done/);
  await expect
    .poll(() => restaurant.sessions())
    .toMatchObject([{ status: "submitted", late: false }]);
});

test("matches move nothing as they arrive, and a late answer changes no choice", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server, LINE);
  const phone = await openPhone({ paired: true });
  const { tap, capture, aimAt, button, list, card, matches } = crewOn(phone);
  const held: (() => void)[] = [];
  await phone.page.route("**/recognize", async (route) => {
    await new Promise<void>((release) => held.push(release));
    await route.continue();
  });
  async function answer() {
    await expect.poll(() => held.length).toBe(1);
    held.pop()!();
  }
  await phone.signIn(restaurant.manager);
  await tap("Start session");
  await aimAt("pizza");

  await capture(150);
  const fries = list.getByRole("button", { name: "French fries" });
  await fries.hover();
  const place = await fries.boundingBox();
  await expect(matches).toContainText("Recognizing");
  await answer();
  await expect(matches).not.toContainText("Recognizing");
  expect(await fries.boundingBox()).toEqual(place);
  await tap("Drop this capture");

  await capture(151);
  await fries.dblclick();
  await answer();
  await expectOnServer(restaurant).toMatchObject([{ productName: "French fries", tempF: 151 }]);
  await expect(card).toContainText("French fries");
  await expect(button(/^Confirm/)).toBeHidden();
});
