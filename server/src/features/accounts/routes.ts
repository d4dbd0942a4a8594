import { endpoints, type SignIn } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { RESTAURANT_CHANGED } from "#db/signals.ts";
import { requirePassword } from "#http/access.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import type { UserCaller } from "#http/caller.ts";
import { createRateLimit } from "#http/rateLimit.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { guardGuesses } from "./guessing.ts";
import { hashPassword, passwordMatches } from "./passwords.ts";
import {
  accountOf,
  findCredentials,
  getUser,
  insertUser,
  lockCredentials,
  membershipsOf,
  updateUser,
  type Credentials,
} from "./queries.ts";
import { redeemResetCode } from "./resets.ts";
import {
  beginSignIn,
  endSignInsOfUser,
  findDeviceId,
  notePasswordOnDevice,
  refreshSignIn,
  signOut,
} from "./signIns.ts";
import type { Tokens } from "./tokens.ts";

export function accountRoutes(parts: Base & { tokens: Tokens }): Routes {
  const { db, clock, signals, tokens } = parts;
  const routes = createRoutes();
  const signUps = createRateLimit(db, { name: "sign-ups", tries: 2000, perSeconds: 3600 });
  const guess = guardGuesses(db, "passwords");
  // Apart, since whoever needs a reset has just used up their tries at the password.
  const guessCode = guardGuesses(db, "reset codes");

  function signIn(credentials: Credentials, deviceToken?: string): Promise<SignIn> {
    const { userId } = credentials;
    return db.transaction(async (tx) => {
      // Or a thief who signs in over and over would outlast a change of password.
      if (!(await lockCredentials(tx, credentials))) throw new ApiError("wrong_credentials");
      // A device that the server doesn't know can still sign in, and then register again.
      const deviceId = deviceToken ? await findDeviceId(tx, deviceToken) : null;
      const now = clock.now();
      if (deviceId) await notePasswordOnDevice(tx, { userId, deviceId }, now);
      const who = { userId, deviceId, method: "password" as const, onlyRestaurantId: null };
      return beginSignIn(tx, tokens, who, now);
    });
  }

  async function setPassword(
    userId: string,
    password: string,
    kept: UserCaller | null,
  ): Promise<Credentials> {
    const passwordHash = await hashPassword(password);
    await db.transaction(async (tx) => {
      await updateUser(tx, userId, { passwordHash });
      await endSignInsOfUser(tx, userId, kept);
    });
    await recheckStreams(userId);
    return { userId, passwordHash };
  }

  async function recheckStreams(userId: string): Promise<void> {
    for (const { restaurantId } of await membershipsOf(db, userId)) {
      signals.send(RESTAURANT_CHANGED, restaurantId);
    }
  }

  serve(routes, endpoints.signUp, async ({ body, context }) => {
    await signUps.spend(context.var.clientAddress());
    const passwordHash = await hashPassword(body.password);
    const userId = await insertUser(db, { ...body, passwordHash });
    if (!userId) throw new ApiError("email_taken");
    return signIn({ userId, passwordHash }, body.deviceToken);
  });

  serve(routes, endpoints.signIn, async ({ body: { email, password, deviceToken }, context }) => {
    const address = context.var.clientAddress();
    const credentials = await guess({ email, address }, () => checkPassword(db, email, password));
    if (!credentials) throw new ApiError("wrong_credentials");
    return signIn(credentials, deviceToken);
  });

  serve(routes, endpoints.resetPassword, async ({ body, context }) => {
    const who = { email: body.email, address: context.var.clientAddress() };
    const userId = await guessCode(who, () => redeemResetCode(db, body, clock.now()));
    if (!userId) throw new ApiError("wrong_reset_code");
    return signIn(await setPassword(userId, body.password, null), body.deviceToken);
  });

  serve(routes, endpoints.changePassword, async ({ caller, body, context }) => {
    requirePassword(caller);
    const email = found((await getUser(db, caller.userId)).email);
    const address = context.var.clientAddress();
    const current = await guess({ email, address }, () =>
      checkPassword(db, email, body.currentPassword),
    );
    if (!current) throw new ApiError("wrong_password");
    await setPassword(caller.userId, body.newPassword, caller);
    return {};
  });

  serve(routes, endpoints.refreshSignIn, ({ body }) =>
    refreshSignIn(db, tokens, body.refreshToken, clock.now()),
  );

  serve(routes, endpoints.signOut, async ({ caller }) => {
    await signOut(db, caller, clock.now());
    await recheckStreams(caller.userId);
    return {};
  });

  serve(routes, endpoints.getAccount, ({ caller }) => accountOf(db, caller));

  serve(routes, endpoints.updateProfile, async ({ caller, body }) => {
    if (body.name) requirePassword(caller);
    await updateUser(db, caller.userId, body);
    return accountOf(db, caller);
  });

  return routes;
}

async function checkPassword(
  sql: Sql,
  email: string,
  password: string,
): Promise<Credentials | undefined> {
  const stored = await findCredentials(sql, email);
  return stored && (await passwordMatches(stored.passwordHash, password)) ? stored : undefined;
}
