import type { CallBack, CallBackRequest, Instant, SupportPage } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { found } from "#http/ApiError.ts";
import { CUSTOMER } from "./customers.ts";
import { NUMBERED_PAGE, toPage } from "./paging.ts";

/** False if the same request is already waiting. */
export async function addCallBack(
  sql: Sql,
  { name, phone, note, locale }: CallBackRequest,
  userId: string | null,
  now: Instant,
): Promise<boolean> {
  const added = await sql.run(
    `insert into call_backs (name, phone, note, locale, user_id, requested_at)
     values ($1, $2, $3, $4, $5, $6) on conflict do nothing`,
    [name, phone, note, locale, userId, now],
  );
  return added > 0;
}

/** Whoever closed it first keeps the credit. */
export async function closeCallBack(
  sql: Sql,
  id: string,
  staffId: string,
  now: Instant,
): Promise<void> {
  found(
    await sql.first(
      `update call_backs set closed_by = coalesce(closed_by, $2), closed_at = coalesce(closed_at, $3)
       where id = $1 returning id`,
      [id, staffId, now],
    ),
  );
}

export async function callBackPage(sql: Sql, page: number): Promise<SupportPage<CallBack>> {
  const rows = await sql.rows<CallBack>(
    `select id, name, phone, note, locale, requested_at, closed_at,
       (select name from users where id = request.closed_by) as closed_by,
       (select ${CUSTOMER} from users where users.id = request.user_id) as customer
     from call_backs request order by closed_at desc, requested_at, id ${NUMBERED_PAGE}`,
    [page],
  );
  const { waiting } = await sql.one<{ waiting: number }>(
    "select count(*) as waiting from call_backs where closed_at is null",
  );
  return { ...toPage(rows), waiting };
}
