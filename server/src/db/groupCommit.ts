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
  /** Its group failed, and any one of them may have been the cause. */
  alone: boolean;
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
      if (busyKeys.has(piece.key) || (piece.alone && group.length > 0)) continue;
      busyKeys.add(piece.key);
      waiting.delete(piece);
      if (group.push(piece) === LARGEST_GROUP || piece.alone) break;
    }
    // Servers that lock in one order can't deadlock.
    return group.sort((one, other) => (one.key < other.key ? -1 : 1));
  }

  async function commit(group: Piece[]): Promise<void> {
    const shared = group.length > 1;
    try {
      await db.transaction(async (tx) => {
        // One row that is locked for long mustn't hold up the rest.
        if (shared) await tx.send("set local lock_timeout = '500ms'");
        await Promise.all(group.map(({ work }) => work(tx)));
      });
    } catch (error) {
      for (const piece of group) {
        if (shared) enqueue({ ...piece, alone: true });
        else piece.reject(error);
      }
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

  function enqueue(piece: Piece): void {
    waiting.add(piece);
    // Requests that arrived together are read in one turn of the event loop.
    setImmediate(drain);
  }

  return (key, work) =>
    new Promise((resolve, reject) =>
      enqueue({
        key,
        alone: false,
        work: (tx) => work(tx).then((result) => tx.afterCommit(() => resolve(result))),
        reject,
      }),
    );
}
