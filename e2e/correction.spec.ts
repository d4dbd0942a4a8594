import { openKitchen, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH, crewOn, expectOnServer } from "./support/kitchen.ts";

test.use({ serverOptions: { now: BEFORE_LUNCH } });

test("acceptance 3: 120 °F opens the corrective workflow and holds the submit back", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server);
  const phone = await openPhone({ paired: true, viewport: { width: 360, height: 640 } });
  const { page } = phone;
  const { tap, temp, capture, button, card, text } = crewOn(phone);
  await phone.signIn(restaurant.manager);
  await tap("Start session");

  await temp("Chicken", 120);
  await expect(page.getByRole("heading", { name: "Corrective action" })).toBeVisible();
  await expect(card).toContainText(/120\.0\s°F.*Out of range/);
  await expect(page.getByRole("checkbox", { name: "2. Reheat" })).toBeInViewport({ ratio: 1 });
  await tap("Carry on and come back");
  await tap("Finish");
  await expect(text("Resolve or discard 1 item to submit.")).toBeVisible();
  await expect(button("Submit")).toBeDisabled();

  await tap(/Re-temp within/);
  await tap("Add a photo to step 1");
  await tap("Take photo");
  await expect(page.getByRole("checkbox", { name: "1. Stop serving it" })).toBeChecked();
  await page.getByRole("checkbox", { name: /2\. Reheat to 165\.0\s°F within 2\sh/ }).click();

  // In range but short of the target, the same reheat goes on.
  await tap("Re-temp");
  await capture(150);
  await expect(text("Short of the target")).toBeVisible();
  await tap("Re-temp");
  await expect(text("Not there yet")).toBeVisible();
  await phone.setTemperature(165);
  await expect(text("Target reached")).toBeVisible();
  await tap("Capture");
  await expect(text("Resolved")).toBeVisible();

  await tap("Continue");
  await tap("Submit");
  const linked = { parentReadingId: expect.any(String) };
  await expectOnServer(restaurant).toMatchObject([
    { tempF: 120, outcome: "resolved" },
    { tempF: 150, ...linked },
    { tempF: 165, ...linked },
  ]);
  await expect.poll(() => restaurant.sessions()).toMatchObject([{ status: "submitted" }]);
});

test("acceptance 4: a re-temp after 121 minutes leaves the food discarded", async ({
  server,
  openPhone,
  clock,
}) => {
  const kitchen = await openKitchen(server);
  await kitchen.log({ tempF: 120 });
  const phone = await openPhone({ paired: true });
  const { tap, capture, button, text } = crewOn(phone);
  await phone.signIn(kitchen.manager);
  await tap(/^Chicken.*Re-temp within 1\sh 59\smin/);
  await tap("Re-temp");

  await clock.advance(121);
  await capture(170);
  await expect(text("Too late")).toBeVisible();
  await expect(button("Re-temp")).toBeHidden();
  await expectOnServer(kitchen).toMatchObject([
    { outcome: "discarded", awaitsDiscard: true },
    { tempF: 170 },
  ]);

  // It stays on Home until someone says that it is in the bin.
  await tap("Back");
  await tap(/^Chicken.*Throw it away/);
  await tap("Discard");
  await tap("It’s thrown away");
  await tap("Continue");
  await expect(button(/session$/)).toBeVisible();
  await expect(button(/^Chicken/)).toBeHidden();
  await expectOnServer(kitchen).toMatchObject([{ outcome: "discarded", awaitsDiscard: false }, {}]);
});

test("a batch that fails again after its reheat can only be discarded", async ({
  server,
  openPhone,
  clock,
}) => {
  const kitchen = await openKitchen(server, {
    unit: "C",
    areas: [{ timesOfDay: ["11:00", "14:00"] }],
  });
  const { id } = await kitchen.log({ tempF: 120 });
  await clock.advance(20);
  await kitchen.log({ tempF: 176, parentReadingId: id });
  await kitchen.submit();
  await clock.set("2027-03-01T14:00Z");

  const phone = await openPhone({ paired: true });
  const { tap, temp, capture, button, text } = crewOn(phone);
  await phone.signIn(kitchen.manager);
  await tap("Start session");
  await temp("Chicken", 122);
  await expect(text(/Last good reading: 80\.0\s°C at 11:05/)).toBeVisible();

  await expect(button("Re-temp")).toBeDisabled();
  await tap("Same batch");

  await expect(text("Stir and try again")).toBeVisible();
  await expect(text("over two hours earlier")).toBeVisible();
  await tap("Re-temp");
  await capture(123);
  await expect(text("Only Discard is left")).toBeVisible();
  await expect(button("Re-temp")).toBeHidden();
});
