import { endpoints, toInstant } from "@holdline/core";
import {
  endMembersSignInsOnDevice,
  notePasswordOnDevice,
  placeSignIn,
} from "#features/accounts/signIns.ts";
import { hashToken, randomToken, type Tokens } from "#features/accounts/tokens.ts";
import { authorize, requirePassword } from "#http/access.ts";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { changeRestaurant } from "#http/changeRestaurant.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { signInWithPin } from "./pinSignIn.ts";
import {
  devicesOf,
  endLink,
  insertDevice,
  insertLink,
  linkOf,
  noteSynced,
  prepareForLink,
} from "./queries.ts";

export function deviceRoutes(parts: Base & { tokens: Tokens }): Routes {
  const { db, clock } = parts;
  const routes = createRoutes();

  serve(routes, endpoints.registerDevice, async ({ caller, body }) => {
    requirePassword(caller);
    const deviceToken = randomToken();
    const id = await db.transaction(async (tx) => {
      const now = clock.now();
      const deviceId = await insertDevice(tx, { ...body, tokenHash: hashToken(deviceToken) }, now);
      await notePasswordOnDevice(tx, { userId: caller.userId, deviceId }, now);
      await placeSignIn(tx, caller.signInId, deviceId);
      return deviceId;
    });
    return { id, deviceToken };
  });

  serve(routes, endpoints.checkInDevice, async ({ caller: { deviceId } }) => {
    await noteSynced(db, deviceId, clock.now());
    return { link: await linkOf(db, deviceId) };
  });

  serve(routes, endpoints.signInWithPin, async ({ caller, body }) => {
    if (body.deviceId !== caller.deviceId) throw new ApiError("forbidden");
    return signInWithPin(parts, body);
  });

  serve(routes, endpoints.listDevices, async ({ caller, params }) => {
    await authorize(db, caller, "manage", "restaurant", params.id);
    return { devices: await devicesOf(db, params.id, clock.now()) };
  });

  serve(routes, endpoints.linkDevice, (call) =>
    changeRestaurant(parts, call, { ability: "manage" }, async ({ tx, restaurantId, now }) => {
      const { deviceId } = call.params;
      const theirs = await prepareForLink(tx, {
        ...call.body,
        deviceId,
        userId: call.caller.userId,
      });
      if (!theirs) throw new ApiError("not_found");

      const link = await linkOf(tx, deviceId);
      if (!link) await insertLink(tx, { restaurantId, deviceId }, now);
      else if (link.restaurantId !== restaurantId) throw new ApiError("device_linked_elsewhere");
      return {};
    }),
  );

  serve(routes, endpoints.unlinkDevice, (call) =>
    changeRestaurant(parts, call, { ability: "manage" }, async ({ tx, restaurantId, now }) => {
      const { caller } = call;
      const { deviceId } = call.params;
      if (!(await endLink(tx, { restaurantId, deviceId }, now))) throw new ApiError("not_found");
      await endMembersSignInsOnDevice(tx, { restaurantId, deviceId }, caller);

      // Unlinked in their own hand, it goes on as their phone: as if they had signed in just after.
      if (caller.deviceId === deviceId) {
        const justAfter = toInstant(Date.parse(now) + 1);
        await notePasswordOnDevice(tx, { userId: caller.userId, deviceId }, justAfter);
      }
      return {};
    }),
  );

  return routes;
}
