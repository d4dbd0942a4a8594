import { playEventfulDay } from "@holdline/dev/records/eventfulDay.ts";
import { buttonIn, press } from "./support/gestures.ts";
import { expect, test } from "./support/index.ts";

test.use({ serverOptions: { ticking: false } });

test("a manager approves, accepts held work, voids, and signs off the day", async ({
  server,
  openPhone,
}) => {
  const day = await playEventfulDay(server);
  const { api } = day.manager;
  const params = { id: day.id };
  await api.removeMember({ params: { ...params, userId: day.crew.id } });
  const held = await day.log({
    tempF: -2,
    authorId: day.crew.id,
    capturedAt: "2027-03-01T10:01:30Z",
  });
  const logged = () => api.listReadings({ params, query: {} });

  const phone = await openPhone({ viewport: { width: 390, height: 1800 } });
  const { page } = phone;
  await phone.signIn(day.manager);
  await press(page, /Waiting for your review.*1 reading to approve · 1 held entry/);

  await press(page, "Approve");
  await expect(page.getByText("Nothing to approve")).toBeVisible();

  await page.getByRole("radio", { name: "Set aside" }).click();
  await expect(page.getByRole("heading", { name: "Rejected lately" })).toBeVisible();
  await press(page, "Accept 1 entry");
  await expect(page.getByRole("heading", { name: "Held for you" })).toBeHidden();

  await page.getByRole("radio", { name: "Sign-off" }).click();
  await expect(page.getByRole("heading", { name: /Exceptions|in order| · / })).toHaveText([
    "Exceptions",
    /11:00/,
    /1:00/,
    /3:00/,
    "All in order",
    /Freezer/,
  ]);

  await press(page, /Chicken.*Rejected/);
  await expect(page.getByRole("group", { name: "Corrective action" })).toContainText(
    "Discard not confirmed",
  );
  await press(page, "Back");

  await press(page, /Fries.*Approved/);
  await press(page, "Void reading");
  const sheet = page.getByRole("dialog");
  await press(sheet, "Void reading");
  await expect(sheet.getByText("Fill this in.")).toBeVisible();
  await sheet.getByLabel("Reason").fill("Wrong pan");
  await press(sheet, "Void reading");
  await expect(page.getByText(/Voided by Day Manager/)).toBeVisible();
  await press(page, "Back");

  await buttonIn(page, "Sign off").first().click();
  await press(page, "Sign off the day (3 sessions)");
  await expect(sheet.getByText("2 sessions have exceptions")).toBeVisible();
  await press(sheet, "Sign off");
  await expect(page.getByText(/Signed off by Day Manager/)).toHaveCount(4);

  const { readings, sessions } = await logged();
  expect(sessions.map(({ signedOffBy }) => signedOffBy)).toEqual([
    ...Array(4).fill("Day Manager"),
    null,
  ]);
  expect(readings.map(({ id }) => id)).toContain(held.id);
  expect(readings.find(({ id }) => id === day.readingIds.manual)).toMatchObject({
    approvedBy: day.manager.id,
    voided: { reason: "Wrong pan" },
  });
});
