import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";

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
