import pg from 'pg';
import type { Logger } from 'pino';
import { BatchingSocket } from './batchingSocket';

/** Each distinct text is prepared once per connection, so values always go in as parameters. */
export interface Queries {
  rows<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  maybeOne<Row>(text: string, values?: unknown[]): Promise<Row | undefined>;
  one<Row>(text: string, values?: unknown[]): Promise<Row>;
  /** Resolves to the number of rows changed. */
  run(text: string, values?: unknown[]): Promise<number>;
}

export interface Transaction extends Queries {
  /** Doesn't wait, so a last statement shares its round trip with the commit. If it fails, so does the transaction. */
  send(text: string, values: unknown[]): void;
  /** Effects run in order, and the transaction's caller waits for them. */
  afterCommit(effect: () => unknown): void;
}

export interface Database extends Queries {
  pool: pg.Pool;
  /** Plans each statement afresh, for one whose best plan depends on its values. */
  unprepared: Queries;
  /** Queries started together (Promise.all) share one round trip and still run in order. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
}

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
const types = new pg.TypeOverrides();
// pg's own parser makes a date a local Date, which is a day off in some zones.
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

const statementNames = new Map<string, string>();

function statementName(text: string): string {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text)!;
}

function queriesOn(connection: () => pg.Pool | pg.PoolClient, prepare = true): Queries {
  const query = (text: string, values?: unknown[]): Promise<pg.QueryResult> =>
    values
      ? connection().query({ name: prepare ? statementName(text) : undefined, text, values })
      : connection().query(text);
  return {
    rows: async (text, values) => (await query(text, values)).rows,
    maybeOne: async (text, values) => (await query(text, values)).rows[0],
    run: async (text, values) => (await query(text, values)).rowCount ?? 0,
    async one(text, values) {
      const [row] = (await query(text, values)).rows;
      if (!row) throw new Error(`Expected a row from: ${text}`);
      return row;
    },
  };
}

/** Connections use the business's time zone, so SQL casts between wall-clock time and instants in it. */
export function openDatabase(options: {
  url: string;
  timeZone: string;
  /** SQL reads it as `current_setting('dancecard.public_url')`. */
  publicUrl?: string;
  log: Pick<Logger, 'warn'>;
}): Database {
  const pool = new pg.Pool({
    connectionString: options.url,
    onConnect: (client) =>
      client.query(
        `set time zone ${pg.escapeLiteral(options.timeZone)}; set jit = off; set idle_in_transaction_session_timeout = '120s';
         set dancecard.public_url = ${pg.escapeLiteral(options.publicUrl ?? '')}`,
      ),
    stream: () => new BatchingSocket(),
    types,
    max: 12,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    // Drops a connection that has frozen. The longest honest wait is one library import behind another.
    query_timeout: 90_000,
  } as pg.PoolConfig);
  pool.on('error', (error) => options.log.warn({ err: error }, 'idle database connection lost'));
  // A connection lost while checked out fails its queries; without a listener it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  async function transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const effects: (() => unknown)[] = [];
    let isOver = false;
    // After one branch of a Promise.all has failed, the others must not reach a connection that is someone else's by then.
    const whileOpen = (): pg.PoolClient => {
      if (isOver) throw new Error('The transaction is over');
      return client;
    };
    const queries = queriesOn(whileOpen);
    let sendFailure: unknown;
    const tx: Transaction = {
      ...queries,
      send: (text, values) => void queries.run(text, values).catch((error) => (sendFailure ??= error)),
      afterCommit: (effect) => void effects.push(effect),
    };
    let result: Result;
    try {
      [, result] = await Promise.all([client.query('begin'), work(tx)]).finally(() => (isOver = true));
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('The transaction had failed before its commit');
      client.release();
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      throw sendFailure ?? error;
    }
    for (const effect of effects) await effect();
    return result;
  }

  return { ...queriesOn(() => pool), unprepared: queriesOn(() => pool, false), pool, transaction };
}
