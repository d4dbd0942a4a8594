import { endpoints, HEARTBEAT_MS } from "@holdline/core";
import { streamSSE } from "hono/streaming";
import { authorize, reaches } from "#http/access.ts";
import { found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { createRateLimit } from "#http/rateLimit.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { acknowledge, waitingFor } from "./deliveries.ts";
import { inboxPage, markRead } from "./inbox.ts";
import { raise, type Draft } from "./raise.ts";
import type { PushSender } from "./sender.ts";
import { changeShift, shiftsOf } from "./shifts.ts";

export function alertRoutes({ db, clock }: Base, sender: PushSender): Routes {
  const routes = createRoutes();
  const tests = createRateLimit(db, { name: "test alerts", tries: 10, perSeconds: 60 });

  serve(routes, endpoints.listAlerts, ({ caller, query }) => inboxPage(db, caller, query.before));

  serve(routes, endpoints.markAlertsRead, async ({ caller, body }) => {
    await markRead(db, caller, body.ids);
    return {};
  });

  serve(routes, endpoints.streamAlerts, async ({ caller, context }) => {
    // Tells nginx to pass each event on at once.
    context.header("X-Accel-Buffering", "no");
    return streamSSE(context, async (stream) => {
      const heartbeat = setInterval(() => stream.write(":\n\n"), HEARTBEAT_MS);
      let unregister = () => {};
      await new Promise<void>((end) => {
        stream.onAbort(end);
        unregister = sender.register(caller.deviceId, {
          write: (message) => stream.writeSSE({ data: JSON.stringify(message) }),
          end,
        });
      });
      unregister();
      clearInterval(heartbeat);
    });
  });

  serve(routes, endpoints.collectAlerts, async ({ caller: { deviceId } }) => {
    const waiting = await waitingFor(db, [deviceId], clock.now());
    return { alerts: found(waiting.get(deviceId)) };
  });

  serve(routes, endpoints.acknowledgeAlerts, async ({ caller, body }) => {
    await acknowledge(db, caller.deviceId, body.alerts);
    return {};
  });

  serve(routes, endpoints.sendTestAlert, async ({ caller }) => {
    await tests.spend(caller.deviceId);
    const test: Draft = { content: { kind: "test" }, recipientIds: [caller.deviceId] };
    const [push] = await db.transaction((tx) => raise(tx, sender, [test], clock.now()));
    return { id: found(push).alertId };
  });

  serve(routes, endpoints.listShifts, async ({ caller }) => {
    const shifts = await shiftsOf(db, caller.userId);
    return { shifts: shifts.filter(({ restaurantId }) => reaches(caller, restaurantId)) };
  });

  serve(routes, endpoints.setShift, async ({ caller, params, body }) => {
    await authorize(db, caller, "capture", "restaurant", params.id);
    // A sign-in begins a shift at each of a person's restaurants, so going home ends them all.
    const restaurantId = body.onShift ? params.id : caller.onlyRestaurantId;
    await changeShift(db, { ...body, userId: caller.userId, restaurantId }, clock.now());
    return {};
  });

  return routes;
}
