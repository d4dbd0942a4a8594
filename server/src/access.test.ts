import { endpoints } from "@holdline/core";
import { routeOf, send } from "@holdline/dev/server/client.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";
import { setScene } from "./test/accessScene.ts";

const tables = Object.values(
  import.meta.glob("./**/test/access.ts", { eager: true, import: "access" }),
);
const server = await startTestServer();

test("every route is listed in its feature's test/access.ts", () => {
  const served = server.app.routes
    .filter(({ method, path }) => !(method === "ALL" && path.endsWith("*")))
    .map((route) => routeOf(route).replace(/:(\w+)/g, "{$1}"));

  expect(tables.flatMap(Object.keys).sort()).toEqual([...new Set(served)].sort());
});

async function statusesOf(route, request, scene) {
  const [method, path] = route.split(" ");
  const endpoint = Object.values(endpoints).find((each) => routeOf(each) === route) ?? {
    method,
    path,
  };
  const statuses = {};
  for (const [kind, caller] of Object.entries(scene.callers)) {
    const parts = await request?.(scene, caller);
    const params = { id: scene.ids[path.split("/")[1]], ...parts?.params };
    const response = await send(server.url, caller.token, endpoint, { ...parts, params });
    await response.body.cancel();
    statuses[kind] = response.status;
  }
  return statuses;
}

for (const table of tables) {
  let shared;
  test.each(Object.entries(table))("%s", async (route, { gets, request, alone }) => {
    const scene = await (alone ? setScene(server) : (shared ??= setScene(server)));
    // Past the moments at which the scene's members joined and left.
    server.clock.set("2027-03-01T11:00:00.000Z");

    expect(await statusesOf(route, request, scene)).toEqual(gets);
  });
}
