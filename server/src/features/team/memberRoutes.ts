import { endpoints, roleMay } from "@holdline/core";
import { getUser, insertUser } from "#features/accounts/queries.ts";
import { endPinSignIns, endSignInsOnSharedDevices } from "#features/accounts/signIns.ts";
import { authorize, requirePassword } from "#http/access.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { changeRestaurant } from "#http/changeRestaurant.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { openInvites } from "./invites.ts";
import { beginMembership, endMembership, membersOf, switchRole } from "./memberships.ts";
import { assignPin } from "./pins.ts";
import {
  invitableRoles,
  memberAmong,
  requireManages,
  requireRoom,
  requireSuccessor,
} from "./rules.ts";

export function memberRoutes(parts: Base): Routes {
  const { db, clock } = parts;
  const routes = createRoutes();

  serve(routes, endpoints.getTeam, async ({ caller, params }) => {
    const { role } = await authorize(db, caller, "manageTeam", "restaurant", params.id);
    const members = await membersOf(db, params.id);
    const allowed = invitableRoles(role, members);
    const invites = await openInvites(db, params.id, clock.now());
    return {
      members,
      invites: invites.filter((invite) => allowed.includes(invite.role)),
      invitableRoles: allowed,
    };
  });

  // PINs are the managers' to give: a franchisee who knew one could log readings with it.
  serve(routes, endpoints.addCrew, (call) =>
    changeRestaurant(parts, call, { ability: "manage" }, async ({ tx, restaurantId, now }) => {
      const { caller, body } = call;
      requireRoom(await membersOf(tx, restaurantId));
      const locale = body.locale ?? (await getUser(tx, caller.userId)).locale;
      const userId = found(await insertUser(tx, { name: body.name, locale }));
      await beginMembership(tx, { restaurantId, userId, role: "crew" }, now);
      return { userId, pin: await assignPin(tx, { restaurantId, userId }, body.pin) };
    }),
  );

  serve(routes, endpoints.setPin, (call) =>
    changeRestaurant(parts, call, { ability: "manage" }, async ({ tx, restaurantId, role }) => {
      const { userId } = call.params;
      requireManages(role, memberAmong(await membersOf(tx, restaurantId), userId).role);
      await endPinSignIns(tx, { restaurantId, userId });
      return { pin: await assignPin(tx, { restaurantId, userId }, call.body.pin) };
    }),
  );

  serve(routes, endpoints.changeRole, (call) =>
    changeRestaurant(parts, call, { ability: "manageTeam" }, async (change) => {
      const { tx, restaurantId, now } = change;
      const { userId } = call.params;
      const { role } = call.body;
      if (userId === call.caller.userId) throw new ApiError("own_role");
      const member = memberAmong(await membersOf(tx, restaurantId), userId);
      requireManages(change.role, member.role, role);

      if (!roleMay(role, "capture")) {
        if (member.email === null) throw new ApiError("needs_account");
        await endPinSignIns(tx, { restaurantId, userId });
      }
      if (role !== member.role) await switchRole(tx, { restaurantId, userId }, role, now);
      return {};
    }),
  );

  serve(routes, endpoints.removeMember, (call) =>
    changeRestaurant(parts, call, { ability: "readLogs" }, async (change) => {
      const { tx, restaurantId, now } = change;
      const { userId } = call.params;
      requirePassword(call.caller);
      const members = await membersOf(tx, restaurantId);
      if (userId === call.caller.userId) requireSuccessor(members, userId);
      else requireManages(change.role, memberAmong(members, userId).role);

      await endMembership(tx, { restaurantId, userId }, now);
      await endSignInsOnSharedDevices(tx, { restaurantId, userId });
      return {};
    }),
  );

  return routes;
}
