import { z } from "zod";
import { pinSchema } from "../pin.ts";
import { idSchema, localeSchema, nameSchema } from "../primitives.ts";
import { roleSchema, signInMethodSchema } from "../roles.ts";
import { emptySchema } from "./common.ts";
import type { Endpoint, Problems } from "./endpoint.ts";

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(8).max(200);
/** A one-time code as typed. The server forgives letter case, spaces and dashes. */
export const typedCodeSchema = z.string().trim().min(1).max(40);
const typedPasswordSchema = z.string().min(1).max(200);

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
  /** Null if no device was named or its token is no longer known, so that it has to register. */
  deviceId: idSchema.nullable(),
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
    body: z.object({ email: emailSchema, password: typedPasswordSchema, ...onDevice }),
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
  updateProfile: {
    method: "patch",
    path: "/me",
    summary: "Change one's language or, after a password sign-in, one's name",
    body: z.object({ name: nameSchema, locale: localeSchema }).partial(),
    response: accountSchema,
  },
  changePassword: {
    method: "post",
    path: "/me/password",
    summary: "Change one's password, which ends one's other sign-ins",
    body: z.object({ currentPassword: typedPasswordSchema, newPassword: passwordSchema }),
    response: emptySchema,
  },
  resetPassword: {
    method: "post",
    path: "/auth/reset",
    summary: "Set a new password with the operator's one-time code, and sign in",
    callers: "anyone",
    body: z.object({
      email: emailSchema,
      code: typedCodeSchema,
      password: passwordSchema,
      ...onDevice,
    }),
    response: signInSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const accountProblems = {
  wrong_credentials: { status: 401, message: "Wrong email or password." },
  wrong_pin: { status: 401, message: "Wrong PIN." },
  pin_locked: { status: 429, message: "Too many wrong PINs. Wait, or have a manager sign in." },
  wrong_password: { status: 422, message: "That is not your current password." },
  wrong_reset_code: { status: 401, message: "Wrong email or code, or the code has expired." },
  email_taken: { status: 409, message: "This email already has an account." },
} as const satisfies Problems;
