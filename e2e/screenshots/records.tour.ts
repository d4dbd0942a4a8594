import path from "node:path";
import { DEMO_PEOPLE } from "@holdline/dev/demo/logins.ts";
import { playEventfulDay } from "@holdline/dev/records/eventfulDay.ts";
import { test } from "../support/index.ts";
import { FRIDAY_LUNCH, openDemo } from "./demo.ts";
import { GALLERY } from "./gallery.ts";
import { guide, photograph } from "./guide.ts";

test.use({ serverOptions: FRIDAY_LUNCH });

test("the demo's week", async ({ server, openPhone }) => {
  const { failedId, manualId } = await openDemo(server);
  const phone = await openPhone();
  const { visit, peek, button, shoot, scrollDown } = guide(phone);
  await phone.signIn(DEMO_PEOPLE.manager);
  await visit("", ["Logs", "Reports"]);
  await scrollDown(600);
  await shoot("Reports-table");
  await visit("", ["Review", ["Reading", { readingId: failedId }]]);
  await scrollDown();
  await shoot("Reading-trail");
  await peek("Reading", { void: button("logs:reading.void") });
  await visit("", ["Alerts"]);
  await visit("manual", [["Reading", { readingId: manualId }]]);

  const remote = await openPhone();
  const franchisee = guide(remote);
  await remote.signIn(DEMO_PEOPLE.franchisee);
  await franchisee.visit("", ["RestaurantPicker"]);
  await franchisee.named("Demo Airport").click();
  await franchisee.visit("franchisee", ["Home", "Logs", "Settings", "Alerts"]);
  await franchisee.peek("Alerts", { digest: franchisee.named("Demo Downtown") });
});

test("a day with one of everything", async ({ server, openPhone, page: desk }) => {
  const day = await playEventfulDay(server);
  const phone = await openPhone();
  const { visit, open, tap, choose, shoot, scrollDown } = guide(phone);
  await phone.signIn(day.manager);
  await visit("eventful", ["Home", "Logs"]);
  await scrollDown();
  await shoot("Logs-eventful-end");
  await open("Review");
  for (const part of ["signOff", "setAside"]) {
    await choose(`logs:review.parts.${part}`);
    await shoot(`Review-${part}`);
  }

  await visit("eventful", ["Reports"]);
  await tap("reports:exportPdf");
  await desk.setContent((await phone.sharedDocument("pdf")).content);
  await desk.pdf({ path: path.join(GALLERY, `Report.${test.info().project.name}.pdf`) });

  await desk.setViewportSize({ width: 1024, height: 768 });
  await desk.goto(`${server.url}/pos`);
  await photograph(desk, "Till-code");
  await desk.getByRole("textbox").fill(day.posDisplayCode);
  await desk.keyboard.press("Enter");
  await desk.getByRole("table").waitFor();
  await photograph(desk, "Till");
});
