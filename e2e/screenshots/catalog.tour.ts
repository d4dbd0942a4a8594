import { DEMO_STOCK } from "@holdline/dev/inventory/demoAccount.ts";
import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { fillIn, finishSheet } from "../support/gestures.ts";
import { test } from "../support/index.ts";
import { guide } from "./guide.ts";

const ORDER_GUIDE =
  "Item #,Description\nPOULTRY,\n0071,CHICKEN WING 1ST&2ND JNT IQF\n0073,GRAVY MIX";

test("the catalog", async ({ server, openPhone }) => {
  const { manager } = await openRestaurant(server, {
    areas: [{}, { name: "Deliveries", type: "receiving", products: [] }],
  });
  const { accountId, key } = server.inventory.openAccount(DEMO_STOCK).login;
  const phone = await openPhone();
  const { page } = phone;
  const { t, open, peek, tap, button, shoot } = guide(phone);
  await phone.signIn(manager);

  await open("Catalog");
  await tap("catalog:inventory.link");
  await fillIn(page, {
    [t("catalog:inventory.accountId")]: accountId,
    [t("catalog:inventory.key")]: key,
  });
  await shoot("Catalog-link");
  await finishSheet(page, t("catalog:inventory.submit"));
  await page.getByRole("checkbox").first().click();
  await shoot("Catalog");
  await peek("Catalog", {
    add: button("catalog:add.action", { count: 1 }),
    account: button("catalog:inventory.linked"),
  });

  const file = { name: "guide.csv", mimeType: "text/csv", buffer: Buffer.from(ORDER_GUIDE) };
  page.once("filechooser", (chooser) => chooser.setFiles(file));
  await tap("catalog:guide.import");
  await page.getByRole("checkbox", { name: "GRAVY MIX" }).click();
  await shoot("Catalog-guide");
});
