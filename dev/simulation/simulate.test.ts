import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { openSqlite } from "../node/storage.ts";
import { startHost } from "./host.ts";
import { simulate } from "./simulate.ts";

const host = await startHost();
afterAll(() => host.stop());

test.each([1, 2, 3])("seed %i loses, repeats and reorders nothing", async (seed) => {
  const { deeds, faults, findings } = await simulate(host, seed);
  expect(findings).toEqual([]);
  expect(deeds.length).toBeGreaterThan(10);
  expect(faults.length).toBeGreaterThan(10);
});

test("a seed replays its run", async () => {
  expect(await simulate(host, 4)).toEqual(await simulate(host, 4));
});

const onFailure = (statement) => `after update of strikes on queue begin ${statement}; end`;
const NEW_ID = "substr(old.id, 1, 28) || '00000000'";

test.each([
  ["lost", "drops a fact that fails", onFailure("delete from queue where id = new.id")],
  [
    "duplicated",
    "sends a fact again under a new id",
    `after delete on queue when old.id != ${NEW_ID} begin
      insert into queue (id, kind, fact, label)
      values (${NEW_ID}, old.kind, json_set(old.fact, '$.id', ${NEW_ID}), old.label);
    end`,
  ],
  [
    "reordered",
    "lets a new fact jump the queue",
    "after insert on queue begin update or ignore queue set sequence = 1 where id = new.id; end",
  ],
  ["stuck", "never lets a fact go", "before delete on queue begin select raise(ignore); end"],
  [
    "wronglySetAside",
    "takes a failure for a refusal",
    onFailure("update queue set state = 'refused' where id = new.id"),
  ],
  [
    "statusMismatch",
    "skips a fact in the feed",
    "after update of cursor on restaurants begin update restaurants set cursor = cursor + 1; end",
  ],
])("the audit reports %s when a phone %s", async (flaw, _, trigger) => {
  const { findings } = await simulate(host, 4, async ({ phone }) => {
    const sqlite = openSqlite(join(phone.container, "holdline.db"));
    await sqlite.exec(`create trigger sabotage ${trigger}`);
    sqlite.close();
  });
  expect(findings.map((finding) => finding.flaw)).toContain(flaw);
});
