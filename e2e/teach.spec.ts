import { foodPicture } from "@holdline/dev/demo/foodPictures.ts";
import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { DEFAULT_MODEL_FOLDER } from "@holdline/server/features/recognition/model/files.ts";
import { expect, test } from "./support/index.ts";

test.use({ serverOptions: { modelFolder: DEFAULT_MODEL_FOLDER, now: "2027-03-01T11:00:00.000Z" } });

test("a manager teaches a product whose name says nothing, and Capture then offers it", async ({
  server,
  openPhone,
}) => {
  const { manager } = await openRestaurant(server, {
    areas: [{ products: ["Item 4470", "Item 4471"], timesOfDay: ["11:05"] }],
  });
  const phone = await openPhone({ paired: true });
  const { page } = phone;
  await phone.signIn(manager);
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Setup/ }).click();
  await page.getByRole("button", { name: /^Hot line/ }).click();
  await page.getByRole("button", { name: "Teach the camera Item 4471" }).click();
  await expect(page.getByText("Take a few photos of it")).toBeVisible();

  const takePhoto = () => page.getByRole("button", { name: "Take photo" }).click();
  for (const [taken, food] of ["bacon", "bacon", "bacon", "broccoli", "bacon", "bacon"].entries()) {
    await phone.pointCameraAt(Buffer.from(foodPicture(food, taken)));
    await takePhoto();
    await expect(page.getByText("Added here")).toHaveCount(taken + 1);
  }
  await expect(page.getByText("Not learned yet")).toHaveCount(0);
  await expect(page.getByText("It keeps learning")).toBeVisible();

  await expect(page.getByText("Doesn’t match, ignored")).toBeVisible();
  await page
    .getByRole("button", { name: /^Remove the photo/ })
    .first()
    .click();
  await page.getByRole("dialog").getByRole("button", { name: "Remove" }).click();
  await expect(page.getByRole("heading", { name: "5 photos" })).toBeVisible();
  await expect(page.getByText("Doesn’t match, ignored")).toBeHidden();

  await phone.setAirplaneMode(true);
  await takePhoto();
  await expect(page.getByText(/connection/i).filter({ visible: true })).toBeVisible();
  await phone.setAirplaneMode(false);

  await phone.launch();
  await phone.pointCameraAt(Buffer.from(foodPicture("bacon", 99)));
  await page.getByRole("button", { name: /^Start session/ }).click();
  await page.getByRole("button", { name: "Capture" }).click();
  await expect(page.getByRole("button", { name: "Confirm Item 4471" })).toBeVisible();
});
