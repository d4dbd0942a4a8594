import { endpoints, SERVER_TIME_HEADER } from "@holdline/core";
import { addPinCrew, openKitchen, signInWithPin, signUp } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { pino } from "pino";
import { expect, test } from "vitest";
import { MAX_JSON_BYTES } from "#http/limitBody.ts";

const logged = [];
const log = pino(
  { level: "info", base: null, timestamp: false },
  { write: (line) => logged.push(line) },
);
const server = await startTestServer({ log });

const get = (path, headers) => fetch(server.url + path, { headers });
const post = (path, body, headers) =>
  fetch(server.url + path, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body,
    duplex: "half",
  });

test.each([
  ["/health", 200],
  ["/me", 401],
  ["/nowhere", 404],
])("%s answers %i with the server's time and the protective headers", async (path, status) => {
  const response = await get(path);

  expect(response.status).toBe(status);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    [SERVER_TIME_HEADER]: expect.stringContaining("2027-03-01T10:4"),
    "cache-control": "no-store",
    "content-security-policy": expect.stringContaining("default-src 'none'"),
    "content-type": "application/json",
    "x-content-type-options": "nosniff",
  });
});

const tooLong = JSON.stringify({ email: "x".repeat(MAX_JSON_BYTES) });

test.each([
  ["malformed JSON", "{", {}, 400, "invalid_request"],
  ["another content type", "a=b", { "content-type": "text/plain" }, 415, "invalid_request"],
  ["the wrong shape", "[]", {}, 422, "invalid_request"],
  ["too many bytes", tooLong, {}, 413, "too_large"],
  ["too many bytes of no stated length", new Blob([tooLong]).stream(), {}, 413, "too_large"],
])("a body with %s gets a reason", async (_, body, headers, status, reason) => {
  const response = await post("/auth/login", body, headers);
  expect([response.status, await response.json()]).toMatchObject([status, { reason }]);
});

test("a rate limit says when to come back", async () => {
  const headers = {
    authorization: `Bearer ${(await signUp(server)).token}`,
    "x-forwarded-for": "192.0.2.9",
  };
  const guess = () => post("/invites/accept", JSON.stringify({ code: "AAAAAAAA" }), headers);

  const responses = await Promise.all(Array.from({ length: 31 }, guess));

  const refused = responses.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(1);
  expect(Number(refused[0].headers.get("retry-after"))).toBeGreaterThan(800);
});

test("only large answers are compressed, and only for clients that ask", async () => {
  const encodingOf = async (path, accepted) =>
    (await get(path, { "accept-encoding": accepted })).headers.get("content-encoding");

  expect(await encodingOf("/openapi.json", "br, gzip")).toBe("gzip");
  expect(await encodingOf("/openapi.json", "identity")).toBeNull();
  expect(await encodingOf("/openapi.json", "gzip;q=0")).toBeNull();
  expect(await encodingOf("/health", "gzip")).toBeNull();
});

test("the OpenAPI document has the whole contract", async () => {
  const { paths } = await (await get("/openapi.json")).json();

  expect(Object.values(endpoints).filter(({ path, method }) => !paths[path]?.[method])).toEqual([]);
  const { schema } = paths["/auth/login"].post.requestBody.content["application/json"];
  expect(schema.required).toEqual(["email", "password"]);
});

test("the log names routes and callers, and holds no secret", async () => {
  const kitchen = await openKitchen(server);
  const { id, manager, device, posDisplayCode } = kitchen;
  const { pin } = await addPinCrew(kitchen);
  const crew = await signInWithPin(device, pin);
  const { code } = await manager.api.createInvite({ params: { id }, body: { role: "crew" } });
  await get(`/pos/today?code=${posDisplayCode}`);
  await get(`/pos/${posDisplayCode}`);

  expect(logged.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: "POST", route: "/auth/pin", status: 200, device: device.id }),
  );
  const secrets = [
    manager.password,
    manager.token,
    crew.refreshToken,
    device.token,
    code,
    posDisplayCode,
  ];
  for (const secret of [...secrets, `"${pin}`]) expect(logged.join()).not.toContain(secret);
});
