import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { beforeEach, expect, test } from "vitest";
import { createGroupCommit } from "./groupCommit.ts";

const { db } = await startTestServer();
const groupCommit = createGroupCommit(db);
const KEYS = [..."abcdefgh"];

await db.run("create table counters as select unnest($1::text[]) as key, 0 as count", [KEYS]);
beforeEach(() => db.run("update counters set count = 0"));

/** Loses a count unless it has its row to itself. */
async function countUp(tx, key) {
  const { count, transaction } = await tx.one(
    "select count, txid_current() as transaction from counters where key = $1 for update",
    [key],
  );
  await tx.send("update counters set count = $2 where key = $1", [key, count + 1]);
  return transaction;
}
const countAll = (keys, through = groupCommit) =>
  Promise.all(keys.map((key) => through(key, (tx) => countUp(tx, key))));
const counts = async () =>
  (await db.rows("select count from counters order by key")).map(({ count }) => count);

test("pieces that arrive together share a transaction", async () => {
  expect(new Set(await countAll(KEYS)).size).toBe(1);
  expect(await counts()).toEqual([1, 1, 1, 1, 1, 1, 1, 1]);
});

test("pieces with one key take turns", async () => {
  await countAll([..."aabaab"]);
  expect(await counts()).toEqual([4, 2, 0, 0, 0, 0, 0, 0]);
});

test("a piece that fails is undone alone, whether its code or its SQL failed", async () => {
  const outcomes = await Promise.allSettled([
    countAll(["a"]),
    groupCommit("b", (tx) => countUp(tx, "b").then(() => Promise.reject(new Error("refused")))),
    groupCommit("c", (tx) => countUp(tx, "c").then(() => tx.send("select 1 / 0"))),
    countAll(["d"]),
  ]);
  expect(outcomes.map(({ reason }) => reason?.message)).toEqual([
    undefined,
    "refused",
    "division by zero",
    undefined,
  ]);
  expect(await counts()).toEqual([1, 0, 0, 1, 0, 0, 0, 0]);
});

test("a row that is locked elsewhere holds up no other key, however many wait for it", async () => {
  let heldUp;
  await db.transaction(async (tx) => {
    await countUp(tx, "a");
    heldUp = countAll(Array(20).fill("a"));
    await countAll(["b"]);
  });
  await heldUp;
  expect(await counts()).toEqual([21, 1, 0, 0, 0, 0, 0, 0]);
});

test("two servers that are asked in opposite orders lose no count", async () => {
  await Promise.all([countAll(KEYS), countAll(KEYS.toReversed(), createGroupCommit(db))]);
  expect(await counts()).toEqual([2, 2, 2, 2, 2, 2, 2, 2]);
});
