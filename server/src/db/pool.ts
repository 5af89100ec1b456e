import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

export interface Database {
  kind: 'embedded' | 'postgres';
  /** The embedded pool has one connection: never ask for another while holding it. */
  pool: pg.Pool;
  /**
   * Hears NOTIFY from every server process. `onResume` follows a gap in which messages may have
   * been missed. The embedded database has one process, so there it hears nothing.
   */
  listen(
    channel: string,
    onMessage: (payload: string) => void,
    onResume: () => void,
  ): Promise<void>;
  /** Runs a change to the schema while other processes that want to make one wait. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  /** Reads the whole database as of one moment, for as long as it takes, while writes go on. */
  snapshot<T>(read: (client: pg.ClientBase) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

const { INT8, NUMERIC, DATE } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
// pg would make a day into midnight in the machine's time zone.
types.setTypeParser(DATE, String);

export function createPool(options: pg.PoolConfig, log: Logger) {
  const pool = new pg.Pool({ types, pipeline: true, ...options });
  // Unheard, either event ends the process. A borrower learns of the loss from its next query.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', error =>
      log.warn(`Lost a database connection: ${error.message}`),
    ),
  );
  return pool;
}

/** Lends a connection and then closes it, so no lock, setting or open transaction outlives `work`. */
export async function withSession<T>(
  pool: pg.Pool,
  work: (client: pg.ClientBase) => Promise<T>,
) {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release(true);
  }
}

/** Serves the callers still in line, whom `pool.end` would leave waiting, and then closes. */
export async function drain(pool: pg.Pool) {
  while (pool.waitingCount) await delay(10);
  await pool.end();
}
