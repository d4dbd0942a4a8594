import { randomUUID } from "node:crypto";
import { SUPPORT_MESSAGE_LENGTH, SUPPORT_PAGE_SIZE } from "@holdline/core";
import { createClient } from "@holdline/dev/server/client.ts";
import { startDevServer } from "@holdline/dev/server/devServer.ts";
import {
  addPinCrew,
  askForCallBack,
  hireSupport,
  openKitchen,
  registerDevice,
  signInWithPin,
  signUp,
  writeToSupport,
} from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { updateUser } from "#features/accounts/queries.ts";
import { alertsOf, at, listen } from "#features/alerts/test/helpers.ts";

const server = await startTestServer();
const stranger = { api: createClient(server.url) };
let staff, customer;

beforeEach(async () => {
  await server.db.run(
    "truncate support_threads, call_backs, support_presence, rate_limits cascade",
  );
  staff = await hireSupport(server);
  customer = await signUp(server);
});

const threadOf = ({ id }, reader, before?) =>
  reader.api.getSupportThread({ params: { id }, query: { before } });
const threads = () => staff.api.listSupportThreads({ query: {} });
const callBacks = (page?) => staff.api.listCallBacks({ query: { page } });
const forgetRates = () => server.db.run("delete from rate_limits");

describe("the chat", () => {
  test("each end hears of the other's message, though they are on different servers", async () => {
    const { databaseUrl, clock } = server;
    const second = await startDevServer({ databaseUrl, clock, ticking: false });
    onTestFinished(second.stop);
    const staffStream = await listen(second, await registerDevice(staff));
    const customerStream = await listen(server, await registerDevice(customer));
    const staffThere = { ...staff, api: createClient(second.url, staff.token) };

    await staffThere.api.setSupportPresence({ body: { present: true } });
    await writeToSupport(customer, "It won't pair");
    await writeToSupport(staffThere, "Is it on?", customer);

    await expect
      .poll(staffStream.alerts)
      .toMatchObject([{ toStaff: true, senderName: customer.name, excerpt: "It won't pair" }]);
    await expect
      .poll(customerStream.alerts)
      .toMatchObject([{ toStaff: false, senderName: staff.name, excerpt: "Is it on?" }]);
    expect(await threadOf(customer, customer)).toMatchObject({
      live: true,
      items: [
        { text: "Is it on?", fromStaff: true },
        { text: "It won't pair", fromStaff: false, byPin: false },
      ],
    });
  });

  test("crew with only a PIN can write, and staff learn where they work but can't read its log", async () => {
    const kitchen = await openKitchen(server, { name: "Downtown" });
    const crew = await signInWithPin(kitchen.device, (await addPinCrew(kitchen)).pin);
    await writeToSupport(crew);

    expect(await threadOf(crew, staff)).toMatchObject({
      customer: { email: null, restaurants: [{ name: "Downtown", role: "crew" }] },
      items: [{ byPin: true }],
    });
    await expect(
      staff.api.listReadings({ params: { id: kitchen.id }, query: {} }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test("staff can't look up or write to someone who never wrote", async () => {
    await expect(threadOf(customer, staff)).rejects.toMatchObject({ status: 404 });
    await expect(writeToSupport(staff, "Hello", customer)).rejects.toMatchObject({ status: 404 });
  });

  test("a message sent again is stored and announced once, and reopens nothing", async () => {
    const body = { id: randomUUID(), text: "Hello" };
    const send = (person, text = body.text) =>
      person.api.sendSupportMessage({ params: { id: person.id }, body: { ...body, text } });

    const [first, ...others] = await Promise.all([1, 2, 3].map(() => send(customer)));
    await writeToSupport(staff, "Hi", customer);

    expect([...others, await send(customer)]).toEqual([first, first, first]);
    await expect(send(customer, "Other")).rejects.toMatchObject({ reason: "id_taken" });
    await expect(send(await signUp(server))).rejects.toMatchObject({ reason: "id_taken" });
    expect(await alertsOf(staff, "support")).toHaveLength(1);
    expect(await threads()).toMatchObject({ waiting: 0, items: [{ lastText: "Hi" }] });
  });

  test("blank, overlong and too frequent messages are refused", async () => {
    for (const text of [" \n", "a".repeat(SUPPORT_MESSAGE_LENGTH + 1)])
      await expect(writeToSupport(customer, text)).rejects.toMatchObject({ status: 422 });
    for (let count = 0; count < 20; count++)
      await writeToSupport(customer, "é".repeat(SUPPORT_MESSAGE_LENGTH));

    await expect(writeToSupport(customer)).rejects.toMatchObject({ reason: "rate_limited" });
    expect(await writeToSupport(staff, "Hi", customer)).toMatchObject({ fromStaff: true });
  });

  test("a long thread comes in pages that a new message doesn't shift", async () => {
    const texts = Array.from({ length: SUPPORT_PAGE_SIZE + 2 }, (_, index) => `Message ${index}`);
    for (const text of texts) await writeToSupport(customer, text).then(forgetRates);

    const newest = await threadOf(customer, customer);
    await writeToSupport(customer);
    const oldest = await threadOf(customer, customer, newest.items.at(-1).id);

    expect([newest.more, oldest.more]).toEqual([true, false]);
    expect([...newest.items, ...oldest.items].map(({ text }) => text)).toEqual(texts.reverse());
  });
});

describe("the inbox", () => {
  test("the longest wait comes first, and writing again doesn't lose one's place", async () => {
    const [later, answered] = [await signUp(server), await signUp(server)];
    await writeToSupport(customer);
    server.clock.set(at("11:00"));
    for (const person of [later, answered, customer]) await writeToSupport(person);
    await writeToSupport(staff, "Hi", answered);

    expect(await threads()).toMatchObject({
      waiting: 2,
      items: [{ id: customer.id }, { id: later.id }, { id: answered.id, waitingSince: null }],
    });
  });

  test("closing a thread can't bury a message that staff haven't seen", async () => {
    const close = ({ id }) =>
      staff.api.closeSupportThread({ params: { id: customer.id }, body: { lastMessageId: id } });
    const thanks = await writeToSupport(customer, "Thanks");
    const question = await writeToSupport(customer, "One more thing");

    await close(thanks);
    expect((await threads()).waiting).toBe(1);
    await close(question);
    expect((await threads()).waiting).toBe(0);
  });

  test.each([
    ["leave the app", () => staff.api.setSupportPresence({ body: { present: false } })],
    ["fall silent", () => server.clock.set(at("10:46"))],
    ["sign out", () => staff.api.signOut()],
    ["stop being staff", () => updateUser(server.db, staff.id, { supportStaff: false })],
  ])("support is live from when staff arrive until they %s", async (_, leave) => {
    const live = async () => (await threadOf(customer, customer)).live;
    expect(await live()).toBe(false);
    await staff.api.setSupportPresence({ body: { present: true } });
    expect(await live()).toBe(true);
    await leave();
    expect(await live()).toBe(false);
  });
});

describe("call-backs", () => {
  test("staff see which request came from an account, and a retry adds nothing", async () => {
    await askForCallBack(stranger, { phone: " 06.39.98.12.34", locale: "fr", note: "Bloquée" });
    server.clock.set(at("11:00"));
    await Promise.all([askForCallBack(customer), askForCallBack(customer)]);

    expect(await callBacks()).toMatchObject({
      waiting: 2,
      items: [
        { phone: "06.39.98.12.34", locale: "fr", note: "Bloquée", customer: null },
        { customer: { email: customer.email } },
      ],
    });
    expect(await alertsOf(staff, "support")).toHaveLength(2);
  });

  test("a closed request keeps who closed it, and the person can ask again", async () => {
    await askForCallBack(stranger);
    const [{ id }] = (await callBacks()).items;
    for (const { api } of [staff, await hireSupport(server, { name: "Second" })])
      await api.closeCallBack({ params: { id } });
    await askForCallBack(stranger);

    expect(await callBacks()).toMatchObject({
      waiting: 1,
      items: [{ closedAt: null }, { id, closedBy: staff.name }],
    });
  });

  test("a number that can't be dialled is refused, and so is an eleventh request in an hour", async () => {
    await expect(askForCallBack(stranger, { phone: "555" })).rejects.toThrow("7 to 15 digits");
    for (let count = 0; count < 10; count++) await askForCallBack(stranger);

    await expect(askForCallBack(stranger)).rejects.toMatchObject({ reason: "rate_limited" });
    expect(await askForCallBack(customer)).toEqual({ live: false });
  });

  test("a long list comes in pages", async () => {
    const names = Array.from({ length: SUPPORT_PAGE_SIZE + 1 }, (_, index) => `Caller ${index}`);
    for (const name of names) await askForCallBack(stranger, { name }).then(forgetRates);

    const pages = [await callBacks(0), await callBacks(1)];
    expect(pages).toMatchObject([{ more: true, waiting: names.length }, { more: false }]);
    expect(pages.flatMap(({ items }) => items.map(({ name }) => name))).toEqual(names);
  });
});
