import { hash, randomBytes, webcrypto } from "node:crypto";
import { DAY_MS, idSchema, SECOND_MS, type Clock, type Role } from "@holdline/core";
import { errors, jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import { z } from "zod";

/** Each request checks the sign-in behind its token, so revoking one doesn't wait for this. */
export const TOKEN_LIFE_MS = 30 * DAY_MS;

const claimsSchema = z.object({ sid: idSchema, exp: z.number() });
type Claims = z.infer<typeof claimsSchema>;

/** The signed tokens of people's sign-ins. */
export type Tokens = {
  /** The roles, by restaurant, are for the app to read. The server asks the database. */
  sign(userId: string, signInId: string, roles: Record<string, Role>): Promise<string>;
  /** Gives nothing for a token that is malformed, forged or expired. */
  signInIdOf(token: string): Promise<string | undefined>;
};

export async function createTokens(secret: string, clock: Clock): Promise<Tokens> {
  const key = await webcrypto.subtle.importKey(
    "raw",
    Buffer.from(secret),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );
  // A signature is checked on the thread pool, where it can wait behind photos and passwords.
  const verified = new LRUCache<string, Claims>({ max: 10_000 });

  async function verify(token: string): Promise<Claims | undefined> {
    try {
      const options = { algorithms: ["HS256"], currentDate: new Date(clock.now()) };
      const claims = claimsSchema.parse((await jwtVerify(token, key, options)).payload);
      verified.set(token, claims);
      return claims;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    sign: (sub, sid, roles) =>
      new SignJWT({ sub, sid, roles })
        .setProtectedHeader({ alg: "HS256" })
        .setExpirationTime(new Date(Date.parse(clock.now()) + TOKEN_LIFE_MS))
        .sign(key),
    async signInIdOf(token) {
      const claims = verified.get(token) ?? (await verify(token));
      return claims && claims.exp * SECOND_MS > Date.parse(clock.now()) ? claims.sid : undefined;
    },
  };
}

/**
 * For refreshing and for devices. It owes nothing to the secret and never expires, since a queue
 * must drain however long it has waited. Only its hash is stored.
 */
export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
  return hash("sha256", token);
}

export function isSigned(token: string): boolean {
  return token.includes(".");
}
