import { randomUUID } from "node:crypto";
import { ANYONE, SIGNED_IN, WITH_PASSWORD } from "#test/accessRules.ts";
import { issueResetCode } from "../resets.ts";

export const access = {
  "POST /auth/signup": {
    gets: ANYONE,
    request: ({ manager: { name, password } }) => ({
      body: { name, email: `${randomUUID()}@holdline.test`, password },
    }),
  },
  "POST /auth/login": {
    gets: ANYONE,
    request: ({ manager: { email, password } }) => ({ body: { email, password } }),
  },
  "POST /auth/refresh": {
    gets: ANYONE,
    request: ({ manager: { refreshToken } }) => ({ body: { refreshToken } }),
  },
  "POST /auth/reset": {
    gets: ANYONE,
    alone: true,
    request: async ({ server, manager: { id, email, password } }) => ({
      body: { email, password, code: await issueResetCode(server.db, id, server.clock.now()) },
    }),
  },
  "POST /auth/logout": { gets: SIGNED_IN, alone: true },
  "GET /me": { gets: SIGNED_IN },
  "PATCH /me": { gets: SIGNED_IN, request: () => ({ body: { locale: "fr" } }) },
  "POST /me/password": {
    gets: WITH_PASSWORD,
    request: ({ manager: { password } }) => ({
      body: { currentPassword: password, newPassword: password },
    }),
  },
};
