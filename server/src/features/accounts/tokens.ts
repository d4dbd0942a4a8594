import { webcrypto } from "node:crypto";
import { DAY_MS, idSchema, type Clock, type Role } from "@holdline/core";
import { errors, jwtVerify, SignJWT } from "jose";
import { z } from "zod";

/** Each request checks the sign-in behind its token, so revoking one doesn't wait for this. */
export const TOKEN_LIFE_MS = 30 * DAY_MS;

const claimsSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("user"), sub: idSchema, sid: idSchema }),
  z.object({ kind: z.literal("device"), sub: idSchema }),
]);
export type Claims = z.infer<typeof claimsSchema>;

export type Tokens = {
  /** The roles, by restaurant, are for the app to read. The server asks the database. */
  forUser(userId: string, signInId: string, roles: Record<string, Role>): Promise<string>;
  /** Never expires: a queue must drain however long it has waited. */
  forDevice(deviceId: string): Promise<string>;
  /** Gives nothing for a token that is malformed, forged or expired. */
  read(token: string): Promise<Claims | undefined>;
};

export async function createTokens(secret: string, clock: Clock): Promise<Tokens> {
  const key = await webcrypto.subtle.importKey(
    "raw",
    Buffer.from(secret),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );
  const token = (claims: Claims & { roles?: object }) =>
    new SignJWT(claims).setProtectedHeader({ alg: "HS256" });

  return {
    forUser: (sub, sid, roles) =>
      token({ kind: "user", sub, sid, roles })
        .setExpirationTime(new Date(Date.parse(clock.now()) + TOKEN_LIFE_MS))
        .sign(key),
    forDevice: (sub) => token({ kind: "device", sub }).sign(key),
    async read(text) {
      try {
        const { payload } = await jwtVerify(text, key, {
          algorithms: ["HS256"],
          currentDate: new Date(clock.now()),
        });
        return claimsSchema.parse(payload);
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
