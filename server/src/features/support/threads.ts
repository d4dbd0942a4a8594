import type { ChatMessage, SupportPage, ThreadSummary } from "@holdline/core";
import type { Sql, Transaction } from "#db/database.ts";
import { ApiError } from "#http/ApiError.ts";
import { CUSTOMER } from "./customers.ts";
import { NUMBERED_PAGE, ONE_PAGE, toPage } from "./paging.ts";

const MESSAGES = `
  select message.id, text, sent_at, name as author_name, author_id <> thread_id as from_staff, by_pin
  from support_messages message join users on users.id = author_id`;

type NewMessage = Pick<ChatMessage, "id" | "text" | "sentAt" | "byPin"> & {
  threadId: string;
  authorId: string;
};

export function findThread(sql: Sql, id: string): Promise<{ waiting: boolean } | undefined> {
  return sql.first(
    "select waiting_since is not null as waiting from support_threads where id = $1",
    [id],
  );
}

export async function messagePage(
  sql: Sql,
  threadId: string,
  beforeId: string | undefined,
): Promise<{ items: ChatMessage[]; more: boolean }> {
  const rows = await sql.rows<ChatMessage>(
    `${MESSAGES}
     where thread_id = $1 and position < all (select position from support_messages where id = $2)
     order by position desc ${ONE_PAGE}`,
    [threadId, beforeId],
  );
  return toPage(rows);
}

/** Given the same message again, it changes nothing and gives the stored one. */
export async function addMessage(
  tx: Transaction,
  { id, threadId, authorId, text, byPin, sentAt }: NewMessage,
): Promise<{ message: ChatMessage; isNew: boolean }> {
  await tx.run("insert into support_threads values ($1, $2, $3) on conflict do nothing", [
    threadId,
    id,
    sentAt,
  ]);
  await tx.run("select from support_threads where id = $1 for update", [threadId]);
  const added = await tx.run(
    `insert into support_messages (id, thread_id, author_id, text, by_pin, sent_at)
     values ($1, $2, $3, $4, $5, $6) on conflict do nothing`,
    [id, threadId, authorId, text, byPin, sentAt],
  );
  const message = await tx.first<ChatMessage>(
    `${MESSAGES} where message.id = $1 and thread_id = $2 and author_id = $3 and text = $4`,
    [id, threadId, authorId, text],
  );
  if (!message) throw new ApiError("id_taken");
  if (added === 0) return { message, isNew: false };

  await tx.run(
    `update support_threads set last_message_id = $2, last_sent_at = $3,
       waiting_since = case when not $4 then coalesce(waiting_since, $3) end
     where id = $1`,
    [threadId, id, sentAt, message.fromStaff],
  );
  return { message, isNew: true };
}

export async function closeThread(sql: Sql, id: string, lastMessageId: string): Promise<void> {
  await sql.run(
    "update support_threads set waiting_since = null where id = $1 and last_message_id = $2",
    [id, lastMessageId],
  );
}

export async function threadPage(sql: Sql, page: number): Promise<SupportPage<ThreadSummary>> {
  const rows = await sql.rows<ThreadSummary>(
    `select id, last_sent_at, waiting_since,
       (select text from support_messages where id = last_message_id) as last_text,
       (select ${CUSTOMER} from users where users.id = thread.id) as customer
     from support_threads thread order by waiting_since, last_sent_at desc, id ${NUMBERED_PAGE}`,
    [page],
  );
  const { waiting } = await sql.one<{ waiting: number }>(
    "select count(*) as waiting from support_threads where waiting_since is not null",
  );
  return { ...toPage(rows), waiting };
}
