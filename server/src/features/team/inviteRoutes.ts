import { endpoints, type Role } from "@holdline/core";
import { changeShift } from "#features/alerts/shifts.ts";
import { requirePassword } from "#http/access.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { changeRestaurant, lockForChange, type Change } from "#http/changeRestaurant.ts";
import { createRateLimit } from "#http/rateLimit.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import {
  deleteInvite,
  findInvite,
  insertInvite,
  withdrawManagersFranchiseeInvites,
} from "./invites.ts";
import { beginMembership, membersOf } from "./memberships.ts";
import { invitableRoles, requireRoom } from "./rules.ts";

async function requireMayInvite({ tx, restaurantId, role }: Change, invited: Role): Promise<void> {
  const allowed = invitableRoles(role, await membersOf(tx, restaurantId));
  if (!allowed.includes(invited)) throw new ApiError("forbidden");
}

export function inviteRoutes(parts: Base): Routes {
  const { db, clock } = parts;
  const routes = createRoutes();
  const codes = createRateLimit(db, { name: "invite codes", tries: 30, perSeconds: 15 * 60 });

  serve(routes, endpoints.createInvite, (call) =>
    changeRestaurant(parts, call, { ability: "manageTeam" }, async (change) => {
      const { tx, restaurantId, now } = change;
      const { role } = call.body;
      await requireMayInvite(change, role);
      return insertInvite(tx, { restaurantId, role, invitedBy: call.caller.userId }, now);
    }),
  );

  serve(routes, endpoints.revokeInvite, (call) =>
    changeRestaurant(parts, call, { ability: "manageTeam" }, async (change) => {
      const revoked = await deleteInvite(change.tx, change.restaurantId, call.params.inviteId);
      await requireMayInvite(change, found(revoked).role);
      return {};
    }),
  );

  serve(routes, endpoints.acceptInvite, async ({ caller, body, context }) => {
    requirePassword(caller);
    const invite = await codes.guess(context.var.clientAddress(), () =>
      findInvite(db, body.code, clock.now()),
    );
    if (!invite) throw new ApiError("unknown_invite");
    const { id, ...membership } = invite;
    const { restaurantId, role } = membership;
    const member = { restaurantId, userId: caller.userId };

    await db.transaction(async (tx) => {
      const now = await lockForChange(parts, tx, restaurantId);
      if (!(await deleteInvite(tx, restaurantId, id))) throw new ApiError("unknown_invite");
      const members = await membersOf(tx, restaurantId);
      if (members.some(({ userId }) => userId === caller.userId)) {
        throw new ApiError("already_member");
      }
      requireRoom(members);
      await beginMembership(tx, { ...member, role }, now);
      if (role === "crew") await changeShift(tx, { ...member, onShift: true }, now);
      if (role === "franchisee") await withdrawManagersFranchiseeInvites(tx, restaurantId);
    });
    return membership;
  });

  return routes;
}
