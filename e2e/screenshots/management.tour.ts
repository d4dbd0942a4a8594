import { DEMO_FOODS } from "@holdline/dev/demo/demoFoods.ts";
import { DEMO_PEOPLE } from "@holdline/dev/demo/logins.ts";
import { finishSheet, typePin } from "../support/gestures.ts";
import { test } from "../support/index.ts";
import { crewOn } from "../support/kitchen.ts";
import { FRIDAY_LUNCH, openDemo } from "./demo.ts";
import { guide } from "./guide.ts";

test.use({ serverOptions: FRIDAY_LUNCH });

test("setup, team and settings", async ({ server, openPhone }) => {
  const { areaId, productId } = await openDemo(server);
  const [chicken] = DEMO_FOODS;
  const phone = await openPhone({ paired: true });
  const { page } = phone;
  const { t, visit, peek, tap, button, named, shoot, scrollDown } = guide(phone);
  await phone.signIn(DEMO_PEOPLE.manager);

  await visit("", ["Settings"]);
  await scrollDown();
  await shoot("Settings-end");
  await peek("Settings", {
    language: button("account:settings.language"),
    account: button("account:settings.account"),
    password: button("account:settings.changePassword"),
    signOut: button("account:signOut.action"),
  });

  await visit("", ["Setup"]);
  await peek("Setup", {
    area: button("setup:area.add"),
    reorder: button("setup:reorder.action"),
    restaurant: named("Demo Downtown"),
    zones: [
      named("Demo Downtown"),
      page.getByRole("dialog").getByRole("button", { name: /\d:\d\d/ }),
    ],
    closed: button("setup:closed.title"),
    display: button("setup:display.title"),
    rule: button("setup:rule.titles.reheat"),
  });
  await visit("", [["SetupArea", { areaId }]]);
  await peek("SetupArea", {
    schedule: button("setup:schedule.everyDay"),
    product: page.getByRole("button", { name: chicken.name }).first(),
    newProduct: button("setup:product.add"),
    archive: [button("setup:area.edit"), button("setup:area.archive")],
  });
  await crewOn(phone).aimAt(chicken.id);
  await visit("", [["TeachProduct", { productId }], "Team"]);
  await peek("Team", {
    member: named(DEMO_PEOPLE.grill.name),
    crew: button("team:addCrew.title"),
    invite: button("team:invite.title"),
    code: [button("team:invite.title"), button("team:invite.create")],
  });

  await visit("", ["Devices"]);
  await peek("Devices", { edit: named("Line tablet") });
  await tap("team:devices.link");
  await shoot("Devices-link");
  await finishSheet(page, t("team:devices.linkConfirm"));
  await phone.launch();
  await visit("", ["PinPad"]);
  await typePin(page, "0000");
  await shoot("PinPad-wrong");
  await typePin(page, DEMO_PEOPLE.prep.pin);
  await visit("crew", ["Home", "Alerts", "Settings"]);
});
