import { z } from "zod";
import { idSchema, localeSchema, nameSchema } from "../primitives.ts";
import { roleSchema, signInMethodSchema } from "../roles.ts";
import { emptySchema } from "./common.ts";
import type { Endpoint, Problems } from "./endpoint.ts";

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(8).max(200);
export const pinSchema = z.string().regex(/^\d{4}$/);

export const userSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Null for crew who have only a PIN. */
  email: z.string().nullable(),
  locale: localeSchema,
  supportStaff: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const membershipSchema = z.object({
  restaurantId: idSchema,
  restaurantName: z.string(),
  role: roleSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const accountSchema = z.object({ user: userSchema, memberships: z.array(membershipSchema) });
export type Account = z.infer<typeof accountSchema>;

export const signInSchema = accountSchema.extend({
  token: z.string(),
  refreshToken: z.string(),
  method: signInMethodSchema,
});
export type SignIn = z.infer<typeof signInSchema>;

/** Names the device that the person signs in on, which may then upload their facts. */
const onDevice = { deviceToken: z.string().max(2000).optional() };

export const accountEndpoints = {
  signUp: {
    method: "post",
    path: "/auth/signup",
    summary: "Create an account",
    callers: "anyone",
    body: z.object({
      name: nameSchema,
      email: emailSchema,
      password: passwordSchema,
      locale: localeSchema.default("en"),
      ...onDevice,
    }),
    response: signInSchema,
  },
  signIn: {
    method: "post",
    path: "/auth/login",
    summary: "Sign in with a password",
    callers: "anyone",
    body: z.object({ email: emailSchema, password: z.string().min(1).max(200), ...onDevice }),
    response: signInSchema,
  },
  signInWithPin: {
    method: "post",
    path: "/auth/pin",
    summary: "Sign in with a PIN on a linked device",
    callers: "device",
    body: z.object({ deviceId: idSchema, pin: pinSchema }),
    response: signInSchema,
  },
  refreshSignIn: {
    method: "post",
    path: "/auth/refresh",
    summary: "Get a new token; the refresh token stays the same, so a lost answer costs nothing",
    callers: "anyone",
    body: z.object({ refreshToken: z.string().max(200) }),
    response: signInSchema,
  },
  signOut: {
    method: "post",
    path: "/auth/logout",
    summary: "End this sign-in",
    response: emptySchema,
  },
  getAccount: {
    method: "get",
    path: "/me",
    summary: "The user and their memberships",
    response: accountSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const accountProblems = {
  wrong_credentials: { status: 401, message: "Wrong email or password." },
  wrong_pin: { status: 401, message: "Wrong PIN." },
  email_taken: { status: 409, message: "This email already has an account." },
} as const satisfies Problems;
