import { endpoints } from "@holdline/core";
import type { Alerter } from "#features/alerts/index.ts";
import { found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import type { UserCaller } from "#http/caller.ts";
import { createRateLimit } from "#http/rateLimit.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { addCallBack, callBackPage, closeCallBack } from "./callBacks.ts";
import { getCustomer } from "./customers.ts";
import { endPresence, isLive, notePresence, requireStaff, staffIds } from "./staff.ts";
import { addMessage, closeThread, findThread, messagePage, threadPage } from "./threads.ts";

export function supportRoutes({ db, clock, alerts }: Base & { alerts: Alerter }): Routes {
  const routes = createRoutes();
  const messages = createRateLimit(db, { name: "support messages", tries: 20, perSeconds: 60 });
  const callBacks = createRateLimit(db, { name: "call-backs", tries: 10, perSeconds: 3600 });

  /** Staff reach only the people who have written to them. */
  async function admitToThread(caller: UserCaller, threadId: string): Promise<void> {
    if (threadId === caller.userId) return;
    await requireStaff(db, caller);
    found(await findThread(db, threadId));
  }

  serve(routes, endpoints.getSupportThread, async ({ caller, params: { id }, query }) => {
    await admitToThread(caller, id);
    const [customer, live, thread, page] = await Promise.all([
      getCustomer(db, id),
      isLive(db, clock.now()),
      findThread(db, id),
      messagePage(db, id, query.before),
    ]);
    return { customer, live, waiting: thread?.waiting ?? false, ...page };
  });

  serve(routes, endpoints.sendSupportMessage, async ({ caller, params, body }) => {
    await admitToThread(caller, params.id);
    await messages.spend(`${caller.userId} ${params.id}`);
    return db.transaction(async (tx) => {
      const { message, isNew } = await addMessage(tx, {
        ...body,
        threadId: params.id,
        authorId: caller.userId,
        byPin: caller.method === "pin",
        sentAt: clock.now(),
      });
      if (isNew) {
        await alerts.announceSupportMessage(tx, {
          toUserIds: message.fromStaff ? [params.id] : await staffIds(tx),
          toStaff: !message.fromStaff,
          senderName: message.authorName,
          text: message.text,
        });
      }
      return message;
    });
  });

  serve(routes, endpoints.closeSupportThread, async ({ caller, params, body }) => {
    await requireStaff(db, caller);
    await closeThread(db, params.id, body.lastMessageId);
    return {};
  });

  serve(routes, endpoints.listSupportThreads, async ({ caller, query }) => {
    await requireStaff(db, caller);
    return threadPage(db, query.page);
  });

  serve(routes, endpoints.requestCallBack, async ({ body, context }) => {
    const caller = context.req.header("authorization") ? await context.var.identify() : null;
    const userId = caller?.kind === "user" ? caller.userId : null;
    await callBacks.spend(userId ?? context.var.clientAddress());
    await db.transaction(async (tx) => {
      if (!(await addCallBack(tx, body, userId, clock.now()))) return;
      await alerts.announceSupportMessage(tx, {
        toUserIds: await staffIds(tx),
        toStaff: true,
        senderName: body.name,
        text: `☎ ${body.phone}`,
      });
    });
    return { live: await isLive(db, clock.now()) };
  });

  serve(routes, endpoints.listCallBacks, async ({ caller, query }) => {
    await requireStaff(db, caller);
    return callBackPage(db, query.page);
  });

  serve(routes, endpoints.closeCallBack, async ({ caller, params }) => {
    await requireStaff(db, caller);
    await closeCallBack(db, params.id, caller.userId, clock.now());
    return {};
  });

  serve(routes, endpoints.setSupportPresence, async ({ caller, body }) => {
    await requireStaff(db, caller);
    if (body.present) await notePresence(db, caller.signInId, clock.now());
    else await endPresence(db, caller.signInId);
    return {};
  });

  return routes;
}
