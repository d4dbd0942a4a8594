import { MANAGED_ROLES, roleMay, type Member, type Role } from "@holdline/core";
import { ApiError, found } from "#http/ApiError.ts";

/** With more, a PIN typed at random would too often be somebody's. */
export const MAX_MEMBERS = 500;

export function invitableRoles(inviter: Role, members: Member[]): Role[] {
  const lacksFranchisee = members.every(({ role }) => role !== "franchisee");
  return inviter === "manager" && lacksFranchisee
    ? [...MANAGED_ROLES[inviter], "franchisee"]
    : MANAGED_ROLES[inviter];
}

export function memberAmong(members: Member[], userId: string): Member {
  return found(members.find((member) => member.userId === userId));
}

export function requireManages(manager: Role, ...managed: Role[]): void {
  if (!managed.every((role) => MANAGED_ROLES[manager].includes(role))) {
    throw new ApiError("forbidden");
  }
}

export function requireRoom(members: Member[]): void {
  if (members.length >= MAX_MEMBERS) {
    throw new ApiError("team_full", { details: { max: MAX_MEMBERS } });
  }
}

/** A manager who has only a PIN can't invite anyone, so doesn't count. */
export function requireSuccessor(members: Member[], leaverId: string): void {
  const succeeded = members.some(
    ({ userId, role, email }) => userId !== leaverId && email && roleMay(role, "manageTeam"),
  );
  if (!succeeded) throw new ApiError("last_in_charge");
}
