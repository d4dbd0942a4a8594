import type { MiddlewareHandler } from "hono";
import type { Sql } from "#db/database.ts";
import { ApiError } from "#http/ApiError.ts";
import type { Caller, HttpEnv, UserCaller } from "#http/caller.ts";
import type { Tokens } from "./tokens.ts";

export function identifyCallers({
  db,
  tokens,
}: {
  db: Sql;
  tokens: Tokens;
}): MiddlewareHandler<HttpEnv> {
  async function identify(authorization: string = ""): Promise<Caller> {
    const claims = await tokens.read(authorization.replace(/^bearer +/i, ""));
    if (claims.kind === "device") return { kind: "device", deviceId: claims.sub };

    const signIn = await db.first<Omit<UserCaller, "kind">>(
      "select user_id, method, device_id, only_restaurant_id from sign_ins where id = $1",
      [claims.sid],
    );
    if (!signIn) throw new ApiError("unauthenticated");
    return { kind: "user", ...signIn };
  }

  return (context, next) => {
    context.set("identify", () => identify(context.req.header("authorization")));
    return next();
  };
}
