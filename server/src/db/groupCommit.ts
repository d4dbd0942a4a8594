import type { Database, Transaction } from "./database.ts";

/** Half the pool, so that other requests always find a connection. */
const TRANSACTIONS_AT_ONCE = 5;
const LARGEST_GROUP = 32;

/**
 * Runs work as `db.transaction` does, but in a rush several pieces share one transaction, and so its
 * round trips and its flush to disk. Each must begin by locking the row that its `key` names, and
 * keep its effects for `afterCommit`, since it may be rolled back and run again.
 */
export type GroupCommit = <Result>(
  key: string,
  work: (tx: Transaction) => Promise<Result>,
) => Promise<Result>;

type Piece = {
  key: string;
  work(tx: Transaction): Promise<void>;
  reject(error: unknown): void;
};

export function createGroupCommit(db: Database): GroupCommit {
  const waiting = new Set<Piece>();
  const busyKeys = new Set<string>();
  let running = 0;

  /** A lock doesn't keep apart the pieces of one transaction, so those with one key take turns here. */
  function takeGroup(): Piece[] {
    const group: Piece[] = [];
    for (const piece of waiting) {
      if (busyKeys.has(piece.key)) continue;
      busyKeys.add(piece.key);
      waiting.delete(piece);
      if (group.push(piece) === LARGEST_GROUP) break;
    }
    // Servers that lock in one order can't deadlock.
    return group.sort((one, other) => (one.key < other.key ? -1 : 1));
  }

  async function commit(group: Piece[]): Promise<void> {
    try {
      await db.transaction((tx) => Promise.all(group.map(({ work }) => work(tx))));
    } catch (error) {
      // One piece's failure mustn't be the others'.
      if (group.length > 1) await Promise.all(group.map((piece) => commit([piece])));
      else group[0]?.reject(error);
    }
  }

  async function drain(): Promise<void> {
    if (running === TRANSACTIONS_AT_ONCE) return;
    running++;
    for (let group = takeGroup(); group.length > 0; group = takeGroup()) {
      await commit(group);
      for (const { key } of group) busyKeys.delete(key);
    }
    running--;
  }

  return (key, work) =>
    new Promise((resolve, reject) => {
      waiting.add({
        key,
        work: (tx) => work(tx).then((result) => tx.afterCommit(() => resolve(result))),
        reject,
      });
      // Requests that arrived together are read in one turn of the event loop.
      setImmediate(drain);
    });
}
