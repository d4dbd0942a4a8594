import { z } from "zod";
import { pinSchema } from "../pin.ts";
import { idSchema, localeSchema, nameSchema } from "../primitives.ts";
import { roleSchema } from "../roles.ts";
import { instantSchema } from "../time.ts";
import { membershipSchema, typedCodeSchema } from "./accounts.ts";
import { emptySchema, idParamsSchema } from "./common.ts";
import type { Endpoint, Problems } from "./endpoint.ts";

const memberSchema = z.object({
  userId: idSchema,
  name: z.string(),
  /** Null for someone who has only a PIN. */
  email: z.string().nullable(),
  role: roleSchema,
  hasPin: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

const inviteSchema = z.object({ id: idSchema, role: roleSchema, expiresAt: instantSchema });
export type Invite = z.infer<typeof inviteSchema>;

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });
/** Left out, the server picks a free PIN at random. */
const chosenPin = { pin: pinSchema.optional() };

export const teamEndpoints = {
  getTeam: {
    method: "get",
    path: "/restaurants/{id}/team",
    summary: "The members, the open invites, and the roles that the caller may invite",
    params: idParamsSchema,
    response: z.object({
      members: z.array(memberSchema),
      invites: z.array(inviteSchema),
      invitableRoles: z.array(roleSchema),
    }),
  },
  createInvite: {
    method: "post",
    path: "/restaurants/{id}/invites",
    summary: "Make a one-time code to join with, which is shown only now",
    params: idParamsSchema,
    body: z.object({ role: roleSchema }),
    response: inviteSchema.extend({ code: z.string() }),
  },
  revokeInvite: {
    method: "delete",
    path: "/restaurants/{id}/invites/{inviteId}",
    summary: "Withdraw an invite",
    params: idParamsSchema.extend({ inviteId: idSchema }),
    response: emptySchema,
  },
  acceptInvite: {
    method: "post",
    path: "/invites/accept",
    summary: "Join a restaurant",
    body: z.object({ code: typedCodeSchema }),
    response: membershipSchema,
  },
  addCrew: {
    method: "post",
    path: "/restaurants/{id}/crew",
    summary: "Add a crew member who has only a name and a PIN",
    params: idParamsSchema,
    body: z.object({ name: nameSchema, locale: localeSchema.optional(), ...chosenPin }),
    response: z.object({ userId: idSchema, pin: pinSchema }),
  },
  setPin: {
    method: "put",
    path: "/restaurants/{id}/members/{userId}/pin",
    summary: "Give a crew member or a manager a new PIN, which is shown only now",
    params: memberParamsSchema,
    body: z.object(chosenPin),
    response: z.object({ pin: pinSchema }),
  },
  changeRole: {
    method: "put",
    path: "/restaurants/{id}/members/{userId}/role",
    summary: "Change someone else's role",
    params: memberParamsSchema,
    body: z.object({ role: roleSchema }),
    response: emptySchema,
  },
  removeMember: {
    method: "delete",
    path: "/restaurants/{id}/members/{userId}",
    summary: "Remove a member or, with one's own id, leave",
    params: memberParamsSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;

export const teamProblems = {
  unknown_invite: { status: 404, message: "The code is wrong, used or expired." },
  already_member: { status: 409, message: "You are already on this restaurant's team." },
  pin_taken: { status: 409, message: "Someone in this restaurant has that PIN." },
  own_role: { status: 403, message: "Nobody changes their own role." },
  last_in_charge: { status: 409, message: "Nobody would be left to run the restaurant." },
  needs_account: { status: 409, message: "A franchisee needs an email and a password." },
  team_full: { status: 409, message: "The restaurant has as many members as it can have." },
} as const satisfies Problems;
