import { randomUUID } from "node:crypto";
import { askForCallBack, callBackRequest, writeToSupport } from "@holdline/dev/server/fixtures.ts";
import { ANYONE, NO_ONE } from "#test/accessRules.ts";

const STAFF = { ...NO_ONE, support: 200 };

/** The thread of the scene's own manager, who is none of the callers. */
function inAnothersThread(body?) {
  return async ({ manager }) => {
    await writeToSupport(manager);
    return { params: { id: manager.id }, body };
  };
}

export const access = {
  "GET /support/threads": { gets: STAFF },
  "GET /support/threads/{id}": { gets: STAFF, alone: true, request: inAnothersThread() },
  "POST /support/threads/{id}/messages": {
    gets: STAFF,
    request: inAnothersThread({ id: randomUUID(), text: "Hello" }),
  },
  "POST /support/threads/{id}/close": {
    gets: STAFF,
    request: ({ manager }) => ({
      params: { id: manager.id },
      body: { lastMessageId: randomUUID() },
    }),
  },
  "POST /support/call-backs": { gets: ANYONE, request: () => ({ body: callBackRequest() }) },
  "GET /support/call-backs": { gets: STAFF },
  "POST /support/call-backs/{id}/close": {
    gets: STAFF,
    async request({ manager, callers }) {
      await askForCallBack(manager);
      const { items } = await callers.support.api.listCallBacks({ query: {} });
      return { params: { id: items[0].id } };
    },
  },
  "PUT /support/presence": { gets: STAFF, request: () => ({ body: { present: true } }) },
};
