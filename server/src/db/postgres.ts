import type pg from 'pg';
import type { Logger } from 'pino';
import { messageOf, OperatorError } from '../operatorError';
import { createListener } from './listener';
import { createPool, drain, withSession, type Database } from './pool';

const oldestVersion = 15;
const serverName = 'pilotlight server';

// The time-out frees a shop's lock when the machine that held it vanishes.
const sessionSettings = `
  SET timezone = 'UTC';
  SET datestyle = 'ISO';
  SET search_path = public;
  SET jit = off;
  SET idle_in_transaction_session_timeout = '2min'`;

export async function openPostgres(
  url: string,
  log: Logger,
): Promise<Database> {
  const connection = {
    connectionString: url,
    application_name: 'pilotlight',
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
  const pool = createPool(
    {
      ...connection,
      max: 10,
      idleTimeoutMillis: 300_000,
      onConnect: client => client.query(sessionSettings),
    },
    log,
  );
  try {
    await checkServer(pool);
  } catch (error) {
    await pool.end();
    throw new OperatorError(
      `Cannot use the database in DATABASE_URL: ${messageOf(error)}.`,
    );
  }
  const listener = createListener(
    { ...connection, application_name: serverName },
    log,
  );

  return {
    kind: 'postgres',
    pool,
    listen: listener.listen,
    exclusively: work =>
      withSession(pool, async client => {
        await client.query(
          `SELECT pg_advisory_lock(hashtext('pilotlight schema'))`,
        );
        return work();
      }),
    snapshot: read =>
      withSession(pool, async client => {
        await client.query(`
          BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY;
          SET LOCAL idle_in_transaction_session_timeout = 0`);
        return read(client);
      }),
    async close() {
      await Promise.all([listener.close(), drain(pool)]);
    },
  };
}

async function checkServer(pool: pg.Pool) {
  const { rowCount } = await pool.query(
    `SELECT WHERE current_setting('server_version_num')::int >= $1
              AND current_setting('server_encoding') = 'UTF8'`,
    [oldestVersion * 10_000],
  );
  if (!rowCount) {
    throw new Error(
      `it must be PostgreSQL ${oldestVersion} or later, with UTF8 encoding`,
    );
  }
}

/** Every running server holds one connection for LISTEN, under a name of its own. */
export async function isBeingServed(pool: pg.Pool) {
  const { rowCount } = await pool.query(
    'SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [serverName],
  );
  return !!rowCount;
}
