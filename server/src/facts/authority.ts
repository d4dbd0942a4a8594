import { FACT_ABILITY, roleMay, type HoldReason, type SessionFact } from "@holdline/core";
import { reaches } from "#http/access.ts";
import { ApiError } from "#http/ApiError.ts";
import type { Caller } from "#http/caller.ts";
import type { Background } from "./background.ts";

type Claim = { authorId?: string; deviceId: string | null };

/** A user's token speaks for that user alone, and a device's for that device alone. */
export function attribute(
  caller: Caller,
  claim: Claim,
): { authorId: string; deviceId: string | null } {
  const deviceId = claim.deviceId ?? caller.deviceId;
  const authorId = claim.authorId ?? (caller.kind === "user" ? caller.userId : undefined);
  if (authorId === undefined) {
    throw new ApiError("invalid_request", { message: "authorId: required with a device's token" });
  }
  const ownWord =
    caller.kind === "user" ? authorId === caller.userId : deviceId === caller.deviceId;
  if (!ownWord) throw new ApiError("forbidden");
  return { authorId, deviceId };
}

/** A fact is authorised by its author's membership at its own time. */
export function checkAuthority(
  fact: SessionFact,
  caller: Caller,
  restaurantId: string,
  background: Background,
): void {
  const { roleThen, signedInOnDeviceAt, everLinked } = background;
  const usesDevice =
    signedInOnDeviceAt !== null || (everLinked && caller.deviceId === fact.deviceId);

  if (roleThen === null || !reaches(caller, restaurantId)) throw new ApiError("not_found");
  if (caller.kind === "device" && !usesDevice) throw new ApiError("not_found");
  if (!roleMay(roleThen, FACT_ABILITY[fact.kind])) throw new ApiError("forbidden");
  if (fact.deviceId !== null && !usesDevice) throw new ApiError("unknown_device");
}

/** Whoever has lost their access could backdate a fact, so a manager has to vouch for it. */
export function reasonToHold({
  isMember,
  unlinkedAt,
  signedInOnDeviceAt,
}: Background): HoldReason | null {
  if (!isMember) return "author_removed";
  return unlinkedAt !== null && (signedInOnDeviceAt ?? unlinkedAt) <= unlinkedAt
    ? "device_unlinked"
    : null;
}
