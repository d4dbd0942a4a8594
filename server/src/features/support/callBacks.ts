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
    `select request.id, request.name, phone, note, request.locale, requested_at, closed_at,
       closer.name as closed_by, case when users.id is not null then ${CUSTOMER} end as customer
     from call_backs request
     left join users on users.id = request.user_id
     left join users closer on closer.id = request.closed_by
     order by closed_at desc, requested_at, request.id ${NUMBERED_PAGE}`,
    [page],
  );
  const { waiting } = await sql.one<{ waiting: number }>(
    "select count(*) as waiting from call_backs where closed_at is null",
  );
  return { ...toPage(rows), waiting };
}
