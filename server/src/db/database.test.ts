import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test, vi } from "vitest";

const { db } = await startTestServer();

test("when one branch of a transaction fails, a slower one can write nothing more", async () => {
  await db.run("create table notes (text text)");
  let resume;
  let slower;

  const failing = db.transaction((tx) => {
    slower = new Promise((resolve) => (resume = resolve)).then(() =>
      tx.run("insert into notes values ('late')"),
    );
    return Promise.all([
      tx.run("insert into notes values ('early')"),
      tx.run("select 1 / 0"),
      slower,
    ]);
  });
  await expect(failing).rejects.toThrow("division by zero");
  resume();

  await expect(slower).rejects.toThrow("The transaction has ended");
  expect(await db.rows("select * from notes")).toEqual([]);
});

describe("a write that a transaction didn't wait for", async () => {
  await db.run("create table tickets (number integer primary key)");
  const issue = (sql, number) => sql.send("insert into tickets values ($1)", [number]);
  const find = (sql, number) => sql.first("select * from tickets where number = $1", [number]);

  test("is seen by what follows it, and committed", async () => {
    const seen = await db.transaction((tx) => issue(tx, 1).then(() => find(tx, 1)));
    expect([seen, await find(db, 1)]).toEqual([{ number: 1 }, { number: 1 }]);
  });

  test.each([
    ["comes last", async () => {}],
    ["is followed by a read", (tx) => find(tx, 2)],
  ])("undoes everything, with its own error, when it fails and %s", async (_, afterwards) => {
    const effect = vi.fn();
    const failing = db.transaction(async (tx) => {
      tx.afterCommit(effect);
      await issue(tx, 2);
      await issue(tx, 2);
      await afterwards(tx);
    });
    await expect(failing).rejects.toThrow("duplicate key");
    expect(await find(db, 2)).toBeUndefined();
    expect(effect).not.toHaveBeenCalled();
  });
});
