import { hireSupport, openRestaurant, writeToSupport } from "@holdline/dev/server/fixtures.ts";
import { test } from "../support/index.ts";
import { guide } from "./guide.ts";

test("both ends of support", async ({ server, openPhone }) => {
  const { manager } = await openRestaurant(server);
  const [kitchen, desk] = [await openPhone(), await openPhone()];
  const [customer, staff] = [guide(kitchen), guide(desk)];
  await desk.signIn(await hireSupport(server));
  await staff.visit("", ["SupportSettings"]);
  await staff.visit("empty", ["SupportInbox"]);

  await writeToSupport(manager, "Our thermometer won’t pair with the line tablet.");
  await staff.named(manager.name).waitFor();
  await staff.shoot("SupportInbox");
  await staff.named(manager.name).click();
  await staff.field("support:chat.message").fill("Is another phone still connected to it?");
  await staff.tap("support:chat.send");
  await staff.shoot("Support-staff");

  await kitchen.signIn(manager);
  await customer.open("Home");
  await customer.visit("", ["Support"]);
  await customer.open("CallBack");
  await customer.field("support:callBack.phone").fill("312 555 0142");
  await customer.tap("support:callBack.submit");
  await customer.shoot("CallBack-requested");

  await staff.open("SupportInbox");
  await staff.choose("support:inbox.callBacks");
  await staff.shoot("SupportInbox-calls");
});
