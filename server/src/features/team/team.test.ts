import { minutesAfter } from "@holdline/core";
import {
  addMember,
  addPinCrew,
  givePin,
  linkDevice,
  openRestaurant,
  signInAgain,
  signInWithPin,
  signUp,
} from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { beforeEach, describe, expect, test } from "vitest";

const server = await startTestServer();

let restaurant, id, manager;
beforeEach(async () => {
  restaurant = await openRestaurant(server, { areas: [] });
  ({ id, manager } = restaurant);
});

const invite = (inviter, role) => inviter.api.createInvite({ params: { id }, body: { role } });
const accept = (person, { code }) => person.api.acceptInvite({ body: { code } });
const remove = (remover, member) => remover.api.removeMember({ params: { id, userId: member.id } });
const assign = (assigner, member, role) =>
  assigner.api.changeRole({ params: { id, userId: member.id }, body: { role } });
const team = () => manager.api.getTeam({ params: { id } });
const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map(({ status }) => status).sort();

const forbidden = { status: 403 };
const unknownInvite = { status: 404, reason: "unknown_invite" };

describe("an invite", () => {
  test("lets in one person, however many try it at once", async () => {
    const { code } = await invite(manager, "crew");
    const people = [await signUp(server), await signUp(server)];

    const typed = { code: ` ${code.toLowerCase()} ` };
    expect(await outcomes(people.map((person) => accept(person, typed)))).toEqual([
      "fulfilled",
      "rejected",
    ]);
    expect((await team()).members.map(({ role }) => role).sort()).toEqual(["crew", "manager"]);
  });

  test("is not used up by a member, whose role it can't change", async () => {
    const crew = await addMember(restaurant, "crew");
    const forManager = await invite(manager, "manager");

    await expect(accept(crew, forManager)).rejects.toMatchObject({ reason: "already_member" });
    expect(await accept(await signUp(server), forManager)).toMatchObject({
      restaurantId: id,
      role: "manager",
    });
  });

  test("ends when it is withdrawn, when its maker is removed, and after a week", async () => {
    const leaver = await addMember(restaurant, "manager");
    const [withdrawn, backDoor, old] = [
      await invite(manager, "crew"),
      await invite(leaver, "manager"),
      await invite(manager, "crew"),
    ];

    await manager.api.revokeInvite({ params: { id, inviteId: withdrawn.id } });
    await remove(manager, leaver);
    expect((await team()).invites).toMatchObject([{ id: old.id }]);
    await expect(accept(leaver, withdrawn)).rejects.toMatchObject(unknownInvite);
    await expect(accept(leaver, backDoor)).rejects.toMatchObject(unknownInvite);

    server.clock.set(minutesAfter(server.clock.now(), 7 * 24 * 60));
    await expect(accept(leaver, old)).rejects.toMatchObject(unknownInvite);
  });

  test("from a manager brings in the first franchisee only", async () => {
    const spare = await invite(manager, "franchisee");
    const franchisee = await addMember(restaurant, "franchisee");

    expect((await team()).invitableRoles).toEqual(["crew", "manager"]);
    await expect(invite(manager, "franchisee")).rejects.toMatchObject(forbidden);
    await expect(accept(await signUp(server), spare)).rejects.toMatchObject(unknownInvite);
    await expect(invite(franchisee, "crew")).rejects.toMatchObject(forbidden);
    expect((await invite(franchisee, "franchisee")).role).toBe("franchisee");
  });
});

describe("PINs", () => {
  test("are unique in a restaurant, and free again once their owner has gone", async () => {
    const first = await addPinCrew(restaurant, { pin: "0042" });

    await expect(addPinCrew(restaurant, { pin: "0042" })).rejects.toMatchObject({
      reason: "pin_taken",
    });
    await expect(givePin(restaurant, manager, "0042")).rejects.toMatchObject({
      reason: "pin_taken",
    });
    expect((await team()).members).toHaveLength(2);

    await remove(manager, first);
    expect(await givePin(restaurant, manager, "0042")).toBe("0042");
  });

  test("a new one ends the old one and its sign-ins", async () => {
    const device = await linkDevice(restaurant);
    const crew = await signInWithPin(device, (await addPinCrew(restaurant, { pin: "1111" })).pin);

    await givePin(restaurant, crew, "2222");

    await expect(crew.api.getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(signInWithPin(device, "1111")).rejects.toMatchObject({ reason: "wrong_pin" });
    expect((await signInWithPin(device, "2222")).id).toBe(crew.id);
  });

  test("last through a promotion to manager, but not to franchisee", async () => {
    const device = await linkDevice(restaurant);
    const franchisee = await addMember(restaurant, "franchisee");
    const climber = await addMember(restaurant, "crew");
    const pin = await givePin(restaurant, climber);

    await assign(manager, climber, "manager");
    const { api } = await signInWithPin(device, pin);
    expect((await api.getAccount()).memberships).toMatchObject([{ role: "manager" }]);

    await assign(franchisee, climber, "franchisee");
    await expect(api.getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(signInWithPin(device, pin)).rejects.toMatchObject({ reason: "wrong_pin" });
    await expect(givePin(restaurant, climber)).rejects.toMatchObject(forbidden);
  });
});

describe("roles and removal", () => {
  test("managers have a say over crew and managers, franchisees over managers and franchisees", async () => {
    const franchisee = await addMember(restaurant, "franchisee");
    const crew = await addPinCrew(restaurant);

    await expect(remove(manager, franchisee)).rejects.toMatchObject(forbidden);
    await expect(assign(manager, franchisee, "crew")).rejects.toMatchObject(forbidden);
    await expect(assign(manager, crew, "franchisee")).rejects.toMatchObject(forbidden);
    await expect(remove(franchisee, crew)).rejects.toMatchObject(forbidden);
    await expect(assign(franchisee, manager, "crew")).rejects.toMatchObject(forbidden);
    await expect(assign(franchisee, franchisee, "manager")).rejects.toMatchObject({
      reason: "own_role",
    });

    await assign(manager, crew, "manager");
    await expect(assign(franchisee, crew, "franchisee")).rejects.toMatchObject({
      reason: "needs_account",
    });
  });

  test("the last one in charge can't leave, and a manager with only a PIN is no successor", async () => {
    await assign(manager, await addPinCrew(restaurant), "manager");
    await expect(remove(manager, manager)).rejects.toMatchObject({ reason: "last_in_charge" });

    await addMember(restaurant, "manager");
    await remove(manager, manager);
    expect((await manager.api.getAccount()).memberships).toEqual([]);
  });

  test("of two managers who remove each other at once, one stays", async () => {
    const rival = await addMember(restaurant, "manager");
    expect(await outcomes([remove(manager, rival), remove(rival, manager)])).toEqual([
      "fulfilled",
      "rejected",
    ]);
  });

  test("a removed member is signed out of shared devices, and keeps their account", async () => {
    const device = await linkDevice(restaurant);
    const crew = await addMember(restaurant, "crew");
    const onTheDevice = [
      await signInAgain(crew, device),
      await signInWithPin(device, await givePin(restaurant, crew)),
    ];

    await remove(manager, crew);

    for (const { api } of onTheDevice)
      await expect(api.getAccount()).rejects.toMatchObject({ status: 401 });
    expect((await crew.api.getAccount()).memberships).toEqual([]);
    expect((await device.api.checkInDevice()).link.roster).toEqual([]);
  });
});
