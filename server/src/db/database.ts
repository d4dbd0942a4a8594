import assert from "node:assert";
import { Socket } from "node:net";
import pg from "pg";
import type { Logger } from "pino";

/** Rows come back with camelCase keys, timestamps as `Instant`s and dates as `LocalDate`s. */
export type Sql = {
  rows<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  first<Row>(text: string, values?: unknown[]): Promise<Row | undefined>;
  /** For a statement that always gives a row. */
  one<Row>(text: string, values?: unknown[]): Promise<Row>;
  /** Gives the number of rows affected. */
  run(text: string, values?: unknown[]): Promise<number>;
  /** For a write whose result nobody needs. A transaction waits for it only at its commit. */
  send(text: string, values?: unknown[]): Promise<void>;
};

/** Statements that aren't awaited one by one share a round trip, and still run in the order given. */
export type Transaction = Sql & { afterCommit(effect: () => void): void };

export type Database = Sql & {
  pool: pg.Pool;
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

type Statement = { name: string; keys?: string[] };
const statements = new Map<string, Statement>();

/** Named statements are planned once per connection. So a text must never have a value in it. */
function statementOf(text: string): Statement {
  const statement = statements.get(text) ?? { name: `statement_${statements.size}` };
  statements.set(text, statement);
  return statement;
}

function camelCase(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

type Query = (text: string, values?: unknown[]) => Promise<pg.QueryArrayResult>;

function queryOn(client: pg.Pool | pg.PoolClient): Query {
  return (text, values) =>
    client.query({ name: statementOf(text).name, text, rowMode: "array" }, values);
}

function sqlOver(query: Query): Sql {
  async function rows<Row>(text: string, values?: unknown[]): Promise<Row[]> {
    const result = await query(text, values);
    const keys = (statementOf(text).keys ??= result.fields.map(({ name }) => camelCase(name)));
    return result.rows.map((cells) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, column) => (row[key] = cells[column]));
      return row as Row;
    });
  }

  return {
    rows,
    first: async <Row>(text: string, values?: unknown[]) => (await rows<Row>(text, values))[0],
    async one<Row>(text: string, values?: unknown[]) {
      const [row] = await rows<Row>(text, values);
      if (row === undefined) throw new Error(`Expected a row from: ${text}`);
      return row;
    },
    run: async (text, values) => (await query(text, values)).rowCount ?? 0,
    send: async (text, values) => void (await query(text, values)),
  };
}

/** pg corks its socket around each statement. Uncorking a tick later sends a burst as one packet. */
class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    pipeline: true,
    stream: () => new GatheringSocket(),
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    async onConnect(client) {
      client.on("error", noteLoss);
      // Or a server that hangs or loses power would keep its restaurants locked for hours.
      await client.query("set idle_in_transaction_session_timeout = '30s'");
    },
  });
  // Unheard, a dropped connection would end the process. The pool opens another when it needs one.
  function noteLoss({ message }: Error): void {
    if (!pool.ending) log.warn({ cause: message }, "Lost a database connection");
  }
  pool.on("error", () => {});

  async function transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const query = queryOn(client);
    const effects: (() => void)[] = [];
    const sent: Promise<unknown>[] = [];
    let ended = false;
    // When one of several branches fails, the others mustn't go on outside the transaction.
    const queryWithin: Query = (text, values) =>
      ended ? assert.fail("The transaction has ended") : query(text, values);
    const tx: Transaction = {
      ...sqlOver(queryWithin),
      async send(text, values) {
        const answer = queryWithin(text, values);
        sent.push(answer);
        answer.catch(() => {});
      },
      afterCommit: (effect) => effects.push(effect),
    };

    let result: Result;
    try {
      await tx.send("begin");
      result = await work(tx).finally(() => (ended = true));
      await Promise.all([...sent, query("commit")]);
    } catch (error) {
      await query("rollback").then(() => client.release(), client.release);
      // If a write failed, that is why all that followed it did.
      await Promise.all(sent);
      throw error;
    }
    client.release();
    for (const effect of effects) effect();
    return result;
  }

  return { ...sqlOver(queryOn(pool)), pool, transaction, close: () => pool.end() };
}

export function violatesUnique(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === "23505";
}
