import { DAY_MS, toInstant } from "@holdline/core";
import { createClient } from "@holdline/dev/server/client.ts";
import {
  openRestaurant,
  registerDevice,
  signInAgain,
  signUp,
} from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { decodeJwt } from "jose";
import { describe, expect, test } from "vitest";
import { issueResetCode } from "./resets.ts";

const server = await startTestServer();
const stranger = createClient(server.url);

const signedOut = { status: 401, reason: "unauthenticated" };
const passDays = (days) =>
  server.setClock(toInstant(Date.parse(server.clock.now()) + days * DAY_MS));
const from = (address) => ({ "x-forwarded-for": address });

describe("signing up and in", () => {
  test("an email is the same in any letter case, and a password however é is encoded", async () => {
    const { id } = await signUp(server, { email: " Renee@Holdline.TEST ", password: "café crème" });

    const body = { email: "renee@holdline.test", password: "café crème".normalize("NFD") };
    expect(await stranger.signIn({ body })).toMatchObject({ user: { id }, memberships: [] });
    await expect(signUp(server, { email: "RENEE@holdline.test" })).rejects.toMatchObject({
      status: 409,
      reason: "email_taken",
    });
  });

  test("a wrong password and an unknown email get the same 401", async () => {
    const { email, password } = await signUp(server);
    for (const body of [
      { email, password: "not the password" },
      { email: "nobody@holdline.test", password },
    ]) {
      await expect(stranger.signIn({ body })).rejects.toMatchObject({
        status: 401,
        reason: "wrong_credentials",
      });
    }
  });

  test("the token tells the app the role in each restaurant", async () => {
    const { id, manager } = await openRestaurant(server, { areas: [] });
    expect(decodeJwt((await signInAgain(manager)).token).roles).toEqual({ [id]: "manager" });
  });

  test("a token with another's claims under its signature is refused", async () => {
    const [one, other] = [await signUp(server), await signUp(server)];
    const forged = one.token.split(".").with(1, other.token.split(".")[1]).join(".");
    await expect(createClient(server.url, forged).getAccount()).rejects.toMatchObject(signedOut);
  });

  test("a device that the server doesn't know can sign in, and is told to register", async () => {
    const { email, password, ...person } = await signUp(server);
    const device = await registerDevice({ email, password, ...person });
    const signIn = (deviceToken) => stranger.signIn({ body: { email, password, deviceToken } });

    expect((await signIn(device.token)).deviceId).toBe(device.id);
    expect((await signIn("from-another-server")).deviceId).toBeNull();
  });

  test("a profile keeps what an edit leaves out", async () => {
    const { api } = await signUp(server, { name: "Test Cook" });
    const { user } = await api.updateProfile({ body: { locale: "es" } });
    expect(user).toMatchObject({ name: "Test Cook", locale: "es" });
  });
});

describe("staying signed in", () => {
  test("an expired token is renewed, also when the first answer was lost", async () => {
    const { api, id, refreshToken } = await signUp(server);
    await passDays(31);
    await expect(api.getAccount()).rejects.toMatchObject(signedOut);

    await stranger.refreshSignIn({ body: { refreshToken } });
    const { token } = await stranger.refreshSignIn({ body: { refreshToken } });
    expect((await createClient(server.url, token).getAccount()).user.id).toBe(id);
  });

  test("half a year without use ends a sign-in", async () => {
    const { refreshToken } = await signUp(server);
    await passDays(181);
    await expect(stranger.refreshSignIn({ body: { refreshToken } })).rejects.toMatchObject(
      signedOut,
    );
  });

  test("signing out ends that sign-in, but neither the others nor the device's token", async () => {
    const elsewhere = await signUp(server);
    const { owner, api: deviceApi } = await registerDevice(elsewhere);
    await owner.api.signOut();

    await expect(owner.api.getAccount()).rejects.toMatchObject(signedOut);
    await expect(
      stranger.refreshSignIn({ body: { refreshToken: owner.refreshToken } }),
    ).rejects.toMatchObject(signedOut);
    expect((await elsewhere.api.getAccount()).user.id).toBe(owner.id);
    expect(await deviceApi.checkInDevice()).toEqual({ link: null });
  });
});

describe("a new password", () => {
  const newPassword = "a better password";

  test("takes the current one, and ends the other sign-ins", async () => {
    const here = await signUp(server);
    const elsewhere = await signInAgain(here);
    const change = (currentPassword) =>
      here.api.changePassword({ body: { currentPassword, newPassword } });

    await expect(change("a guess")).rejects.toMatchObject({ reason: "wrong_password" });
    await change(here.password);

    expect((await here.api.getAccount()).user.id).toBe(here.id);
    await expect(elsewhere.api.getAccount()).rejects.toMatchObject(signedOut);
    await expect(signInAgain(here)).rejects.toMatchObject({ reason: "wrong_credentials" });
    expect((await signInAgain({ ...here, password: newPassword })).id).toBe(here.id);
  });

  test("also ends the sign-ins that race it", async () => {
    const owner = await signUp(server);
    const stolen = [];
    const keepSigningIn = async () => {
      for (;;) stolen.push(await signInAgain(owner));
    };

    await Promise.allSettled([
      ...Array.from({ length: 4 }, keepSigningIn),
      owner.api.changePassword({ body: { currentPassword: owner.password, newPassword } }),
    ]);

    expect(stolen).not.toEqual([]);
    for (const { api } of stolen) await expect(api.getAccount()).rejects.toMatchObject(signedOut);
  });

  async function withResetCode() {
    const person = await signUp(server);
    const code = await issueResetCode(server.db, person.id, server.clock.now());
    const reset = (typed = {}) =>
      stranger.resetPassword({
        body: { email: person.email, code, password: newPassword, ...typed },
      });
    return { person, code, reset };
  }
  const refused = { status: 401, reason: "wrong_reset_code" };

  test("the operator's code works once, as people type it, and ends every sign-in", async () => {
    const { person, code, reset } = await withResetCode();

    const signIn = await reset({ code: `${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase() });

    expect(signIn.user.id).toBe(person.id);
    await expect(person.api.getAccount()).rejects.toMatchObject(signedOut);
    await expect(reset()).rejects.toMatchObject(refused);
    expect((await signInAgain({ ...person, password: newPassword })).id).toBe(person.id);
  });

  test("the code opens no other account, and lasts a day", async () => {
    const { reset } = await withResetCode();
    await expect(reset({ email: (await signUp(server)).email })).rejects.toMatchObject(refused);
    await passDays(1);
    await expect(reset()).rejects.toMatchObject(refused);
  });
});

describe("guessing passwords", () => {
  test("a burst gets ten tries, and doesn't lock out the owner at another address", async () => {
    const { id, email, password } = await signUp(server);
    const signIn = (typed, address) =>
      stranger.signIn({ body: { email, password: typed }, headers: from(address) });

    const guesses = await Promise.allSettled(
      Array.from({ length: 14 }, (_, index) => signIn(`guess ${index}`, "192.0.2.1")),
    );

    expect(guesses.filter(({ reason }) => reason.status === 401)).toHaveLength(10);
    await expect(signIn(password, "192.0.2.1")).rejects.toMatchObject({
      status: 429,
      details: { retryAfterSeconds: expect.any(Number) },
    });
    expect((await signIn(password, "192.0.2.2")).user.id).toBe(id);
  });

  test("right passwords are never counted", async () => {
    const person = await signUp(server);
    const signIns = await Promise.all(Array.from({ length: 14 }, () => signInAgain(person)));
    expect(new Set(signIns.map(({ refreshToken }) => refreshToken)).size).toBe(14);
  });
});
