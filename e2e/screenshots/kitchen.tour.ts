import { DEMO_FOODS } from "@holdline/dev/demo/demoFoods.ts";
import { DEMO_PEOPLE } from "@holdline/dev/demo/logins.ts";
import { DEFAULT_MODEL_FOLDER } from "@holdline/server/features/recognition/model/files.ts";
import { test } from "../support/index.ts";
import { crewOn } from "../support/kitchen.ts";
import { FRIDAY_LUNCH, openDemo } from "./demo.ts";
import { guide } from "./guide.ts";

test.use({ serverOptions: { ...FRIDAY_LUNCH, modelFolder: DEFAULT_MODEL_FOLDER } });

test("a session on the hot line", async ({ server, openPhone, clock }) => {
  const { sessionId } = await openDemo(server);
  const [chicken, fries, burgers, pizza] = DEMO_FOODS;
  const phone = await openPhone({ paired: true });
  const { page, controls } = phone;
  const { visit, open, peek, tap, choose, field, button, named, shoot } = guide(phone);
  const { aimAt } = crewOn(phone);
  async function temp(food, tempF, scene?) {
    await aimAt(food.id);
    await phone.setTemperature(tempF);
    await tap("temping:capture");
    await button("temping:pick.retake").waitFor();
    if (scene) await shoot(scene);
    await named(food.name).click();
  }

  await phone.signIn(DEMO_PEOPLE.manager);
  await aimAt(chicken.id);
  await phone.setTemperature(152.4);
  await visit("", ["Home", "Thermometer", ["Temping", { sessionId }]]);
  const confirm = button("temping:pick.confirm", { product: chicken.name });
  await tap("temping:capture");
  await confirm.waitFor();
  await shoot("Temping-match");
  await confirm.click();
  await button("temping:nextItem").waitFor();
  await shoot("Temping-result");

  await phone.setAirplaneMode(true);
  await temp(fries, 121.5, "Temping-offline");
  await button("correction:carryOn").waitFor();
  await shoot("Correction");
  await peek("Correction", { discard: button("correction:discard.action") });
  await tap("correction:step.addPhoto", { number: 1 });
  await shoot("Correction-photo");
  await tap("correction:step.takePhoto");
  await button("correction:carryOn").waitFor();
  await clock.advance(6);
  await shoot("Correction-later");
  await visit("waiting", [["Summary", { sessionId }], "SyncQueue", "Home"]);

  await phone.setTemperature(168.2);
  await named(fries.name).click();
  await tap("correction:retemp.action");
  await shoot("Correction-retemp");
  await tap("temping:capture");
  await button("correction:continue").waitFor();
  await shoot("Correction-resolved");

  await open("Temping", { sessionId });
  await temp(burgers, 147.9);
  await tap("temping:nextItem");
  await controls.setThermometer({ battery: 12 });
  await shoot("Temping-battery");
  await controls.setThermometer({ powered: false });
  await button("temping:manualEntry").waitFor();
  await shoot("Temping-disconnected");
  await tap("temping:manualEntry");
  await shoot("Temping-manual-pick");
  await named(pizza.name).click();
  await field("temping:manual.temperature").fill("150");
  await choose("temping:manual.reasons.battery_dead");
  await shoot("Temping-manual");
  await tap("temping:manual.save");
  await button("temping:nextItem").waitFor();
  await shoot("Temping-manual-result");
  await tap("temping:nextItem");
  await tap("temping:offLine.open");
  await choose("temping:offLine.reasons.sold_out");
  await shoot("Temping-sold-out");
  await tap("temping:offLine.title");

  await controls.setThermometer({ powered: true, battery: 80 });
  await phone.setAirplaneMode(false);
  await shoot("Temping-done");
  await tap("temping:finish");
  await shoot("Summary");
  await tap("temping:summary.submit");
  await page.getByRole("tablist").waitFor();
  await clock.advance(40);
  await visit("missed", ["Home", "Alerts"]);
  await visit("submitted", [["Summary", { sessionId }]]);
});
