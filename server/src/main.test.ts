import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { resolve } from "node:path";
import { endpoints } from "@holdline/core";
import { createClient, send } from "@holdline/dev/server/client.ts";
import { createScratchDatabase } from "@holdline/dev/server/database.ts";
import { openRestaurant, signUp } from "@holdline/dev/server/fixtures.ts";
import { afterAll, expect, test } from "vitest";
import { DEFAULT_MODEL_FOLDER } from "#features/recognition/model/files.ts";
import { relayDatabase } from "./test/databaseRelay.ts";
import { deploy } from "./test/deployment.ts";

const [build, database] = await Promise.all([deploy(), createScratchDatabase()]);
afterAll(() => Promise.all([build.remove(), database.drop()]));

const newSecret = () => randomBytes(32).toString("hex");
const SETTINGS = { DATABASE_URL: database.url, JWT_SECRET: newSecret(), PORT: "0" };
const start = (settings) => build.start({ ...SETTINGS, ...settings });

const statusOf = async (server, path) => (await fetch(server.url + path)).status;
const messagesOf = (server) => server.log.map(({ msg }) => msg);
const patiently = { timeout: 20_000 };

test.each([
  ["JWT_SECRET", ""],
  ["JWT_SECRET", "hunter2"],
  ["JWT_SECRET", "changeme".repeat(5)],
  ["DATABASE_URL", "mysql://root:hunter2@127.0.0.1/holdline"],
])("it refuses to start with %s=%s", async (name, value) => {
  const server = await start({ [name]: value });

  expect(await server.exitCode).toBe(1);
  expect(server.log).toMatchObject([
    { level: "fatal", msg: expect.stringContaining(`${name} must be`) },
  ]);
  expect(JSON.stringify(server.log)).not.toContain("hunter2");
});

test("two that start together migrate once, share their sign-ins and have no dev routes", async () => {
  const empty = await createScratchDatabase();
  const [one, other] = await Promise.all([1, 2].map(() => start({ DATABASE_URL: empty.url })));
  try {
    const { id, token } = await signUp(one);

    expect(
      [one, other].filter((server) => messagesOf(server).includes("Migrated the database")),
    ).toHaveLength(1);
    expect((await createClient(other.url, token).getAccount()).user.id).toBe(id);
    expect(await statusOf(one, "/dev/clock")).toBe(404);
  } finally {
    await empty.drop();
  }
});

test("it listens only once it can recognize food", async () => {
  const server = await start({ MODEL_FOLDER: resolve(DEFAULT_MODEL_FOLDER) });

  expect(server.url).toBeDefined();
  expect(messagesOf(server)[0]).toBe("Food recognition is ready");
});

test("on SIGTERM it ends its streams, answers what is under way, and exits", async () => {
  const server = await start();
  const { api, email, password } = await signUp(server);
  const { deviceToken } = await api.registerDevice({ body: { name: "Phone" } });
  const stream = await send(server.url, deviceToken, endpoints.streamAlerts);
  const headers = { "content-type": "application/json", expect: "100-continue" };
  const underWay = request(`${server.url}/auth/login`, { method: "POST", headers });
  await once(underWay, "continue");

  server.terminate();
  await stream.text();
  const [answer] = await once(underWay.end(JSON.stringify({ email, password })), "response");

  expect([stream.status, answer.statusCode]).toEqual([200, 200]);
  expect(await server.exitCode).toBe(0);
  expect(messagesOf(server).at(-1)).toBe("Stopped");
});

test("it outlives a restart of the database", async () => {
  const relay = await relayDatabase(database.url);
  const server = await start({ DATABASE_URL: relay.url });
  const manager = await signUp(server);

  relay.cut();
  await expect.poll(() => statusOf(server, "/health"), patiently).toBe(500);
  await expect(openRestaurant(server, { manager })).rejects.toMatchObject({ reason: "internal" });
  await relay.restore();

  await expect.poll(() => statusOf(server, "/health"), patiently).toBe(200);
  expect((await openRestaurant(server, { manager })).product().name).toBe("Chicken");
});

test("after a change of secret, phones renew their tokens and devices keep theirs", async () => {
  const [before, after] = await Promise.all([start(), start({ JWT_SECRET: newSecret() })]);
  const { id, api, token, refreshToken } = await signUp(before);
  const { deviceToken } = await api.registerDevice({ body: { name: "Phone" } });
  const phone = createClient(after.url, token);

  await expect(phone.getAccount()).rejects.toMatchObject({ status: 401 });
  expect((await phone.refreshSignIn({ body: { refreshToken } })).user.id).toBe(id);
  expect(await createClient(after.url, deviceToken).checkInDevice()).toEqual({ link: null });
});

test("the operator makes support staff and reset codes", async () => {
  const { id, api, email } = await signUp(await start());
  const operator = (...args) => build.operator(args, { DATABASE_URL: database.url });

  await operator("support-staff", email.toUpperCase());
  expect((await api.getAccount()).user.supportStaff).toBe(true);

  await operator("support-staff", "--remove", email);
  const code = (await operator("reset-code", email)).stdout.split(": ")[1];
  const { user } = await api.resetPassword({ body: { email, code, password: "a new password" } });
  expect(user).toMatchObject({ id, supportStaff: false });

  await expect(operator("reset-code", "nobody@holdline.test")).rejects.toMatchObject({
    code: 1,
    stderr: "Nobody has signed up as nobody@holdline.test.\n",
  });
});
