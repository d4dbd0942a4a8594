import { randomInt } from "node:crypto";
import { hashPin, PIN_LENGTH } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { ApiError } from "#http/ApiError.ts";
import type { MemberKey } from "./memberships.ts";

function randomPin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, "0");
}

/** Call it under the restaurant's lock. Without a chosen PIN, it draws one that nobody has. */
export async function assignPin(
  sql: Sql,
  { restaurantId, userId }: MemberKey,
  chosen: string | undefined,
): Promise<string> {
  const { pinSalt } = await sql.one<{ pinSalt: string }>(
    "select pin_salt from restaurants where id = $1",
    [restaurantId],
  );
  for (;;) {
    const pin = chosen ?? randomPin();
    const assigned = await sql.run(
      `update memberships set pin_hash = $3
       where restaurant_id = $1 and user_id = $2 and ended_at is null and not exists (
         select from memberships
         where restaurant_id = $1 and pin_hash = $3 and ended_at is null and user_id <> $2)`,
      [restaurantId, userId, hashPin(pin, pinSalt)],
    );
    if (assigned) return pin;
    if (chosen) throw new ApiError("pin_taken");
  }
}
