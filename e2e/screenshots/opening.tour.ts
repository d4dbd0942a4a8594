import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { test } from "../support/index.ts";
import { guide } from "./guide.ts";

test("a restaurant that doesn't reach the phone", async ({ server, openPhone }) => {
  const { id, manager } = await openRestaurant(server);
  const phone = await openPhone();
  const { button, shoot } = guide(phone);
  await phone.page.route(`${server.url}/restaurants/${id}/**`, (route) => route.abort());
  await phone.signIn(manager);
  await button("actions.retry").waitFor();
  await shoot("Opening-error");
});
