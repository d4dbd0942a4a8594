import type { SignInMethod } from "@holdline/core";

export type UserCaller = {
  kind: "user";
  userId: string;
  signInId: string;
  method: SignInMethod;
  /** The device that they signed in on, if they named one. */
  deviceId: string | null;
  /** A PIN opens only the restaurant that its device is linked to. Null after a password. */
  onlyRestaurantId: string | null;
};
export type DeviceCaller = { kind: "device"; deviceId: string };
export type Caller = UserCaller | DeviceCaller;

export type HttpEnv = {
  Variables: {
    /** Checks the bearer token. Rejects with `unauthenticated`. */
    identify(): Promise<Caller>;
    /** Where the request came from, past any trusted proxy. For rate limits. */
    clientAddress(): string;
  };
};

export function idOf(caller: Caller): string {
  return caller.kind === "user" ? caller.userId : caller.deviceId;
}
