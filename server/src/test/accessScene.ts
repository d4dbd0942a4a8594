import {
  addMember,
  givePin,
  linkDevice,
  openKitchen,
  openRestaurant,
  signInWithPin,
  signUp,
} from "@holdline/dev/server/fixtures.ts";
import { updateUser } from "#features/accounts/queries.ts";

/** A kitchen with one reading, and one caller of each kind. Its own manager is none of them. */
export async function setScene(server) {
  const kitchen = await openKitchen(server);
  const { id, manager: founder, device } = kitchen;
  const [crew, manager, franchisee, pinManager, removed, elsewhere, support, unlinked] =
    await Promise.all([
      ...["crew", "manager", "franchisee", "manager", "manager"].map((role) =>
        addMember(kitchen, role),
      ),
      openRestaurant(server, { areas: [] }),
      signUp(server),
      linkDevice(kitchen),
    ]);
  const pin = await signInWithPin(device, await givePin(kitchen, pinManager, "1234"));
  await founder.api.removeMember({ params: { id, userId: removed.id } });
  await founder.api.unlinkDevice({ params: { id, deviceId: unlinked.id } });
  await updateUser(server.db, support.id, { supportStaff: true });

  const reading = await kitchen.log();
  const outsider = elsewhere.manager;
  return {
    ...kitchen,
    server,
    reading,
    callers: {
      crew,
      manager,
      franchisee,
      pin,
      outsider,
      removed,
      support,
      device,
      unlinked,
      nobody: {},
    },
    /** What `{id}` stands for, by the first part of the path. */
    ids: {
      restaurants: id,
      areas: kitchen.area().id,
      products: kitchen.product().id,
      rules: kitchen.product().correctiveRuleId,
      devices: device.id,
      sessions: kitchen.session.id,
      readings: reading.id,
    },
  };
}
