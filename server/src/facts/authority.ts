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

/** Turns away a caller who can't speak for this author in this restaurant. Nothing is recorded. */
export function checkSender(
  fact: SessionFact,
  caller: Caller,
  restaurantId: string,
  background: Background,
): void {
  const { roleThen, signedInOnDeviceAt, everLinked } = background;
  if (roleThen === null || !reaches(caller, restaurantId)) throw new ApiError("not_found");

  const usesDevice =
    signedInOnDeviceAt !== null || (everLinked && caller.deviceId === fact.deviceId);
  if (fact.deviceId === null || usesDevice) return;
  if (caller.kind === "device") throw new ApiError("not_found");
  throw new ApiError(wasPermitted(fact, background) ? "unknown_device" : "not_permitted");
}

/** A fact is authorised by its author's membership at its own time. */
export function wasPermitted(fact: SessionFact, { roleThen }: Background): boolean {
  return roleThen !== null && roleMay(roleThen, FACT_ABILITY[fact.kind]);
}

/** Whoever has lost their access could backdate a fact, so a manager has to vouch for it. */
export function reasonToHold(background: Background): HoldReason | null {
  const { isMember, everLinked, unlinkedAt, signedInOnDeviceAt, passwordCurrent } = background;
  if (!isMember) return "author_removed";
  if (everLinked && unlinkedAt === null) return null;
  if (unlinkedAt && (signedInOnDeviceAt ?? unlinkedAt) <= unlinkedAt) return "device_unlinked";
  return passwordCurrent === false ? "password_changed" : null;
}
