import pg from 'pg';
import type { Database } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { messageOf, OperatorError } from '../operatorError';
import { isBinary, readTables, toText, type Column } from './catalog';
import {
  formatName,
  formatVersion,
  writeBackupFile,
  type Entry,
  type Header,
} from './format';

const rowsAtOnce = 1000;
const filesAtOnce = 4;

/** Writes everything that a restore needs, as of one moment, to `file`. */
export async function backUp(
  database: Database,
  file: string,
  signal?: AbortSignal,
) {
  try {
    await database.snapshot(client =>
      writeBackupFile(file, contents(client), signal),
    );
  } catch (cause) {
    throw new OperatorError(
      `Cannot write the backup ${file} (${messageOf(cause)}).`,
      { cause },
    );
  }
}

async function* contents(
  client: pg.ClientBase,
): AsyncGenerator<Header | Entry> {
  // With row security off, a policy that would hide rows raises an error instead.
  await client.query(
    `SET row_security = off; SET extra_float_digits = 3; SET intervalstyle = 'postgres'`,
  );
  yield {
    format: formatName,
    version: formatVersion,
    createdAt: new Date().toISOString(),
    migrations: await appliedMigrations(client),
  };
  for (const [table, columns] of await readTables(client))
    yield* rowsOf(client, table, columns);
  yield* await sequences(client);
  yield* await unfinishedTasks(client);
  yield { kind: 'end' };
}

async function* rowsOf(
  client: pg.ClientBase,
  table: string,
  columns: Column[],
): AsyncGenerator<Entry> {
  const values = columns.map(column =>
    toText(column, pg.escapeIdentifier(column.name)),
  );
  await client.query(
    `DECLARE backup NO SCROLL CURSOR FOR SELECT ${values.join()} FROM ${pg.escapeIdentifier(table)}`,
  );
  const text = `FETCH ${columns.some(isBinary) ? filesAtOnce : rowsAtOnce} FROM backup`;
  for (;;) {
    const { rows } = await client.query<(string | null)[]>({
      text,
      rowMode: 'array',
    });
    if (!rows.length) break;
    yield {
      kind: 'rows',
      table,
      columns: columns.map(column => column.name),
      rows,
    };
  }
  await client.query('CLOSE backup');
}

async function sequences(client: pg.ClientBase) {
  const { rows } = await client.query<Entry<'sequence'>>(`
    SELECT 'sequence' AS kind, sequencename AS name, last_value::text AS value
    FROM pg_sequences WHERE schemaname = 'public' AND last_value IS NOT NULL`);
  return rows;
}

/** In pg-boss's public terms rather than as its rows, whose layout changes with its version. */
async function unfinishedTasks(client: pg.ClientBase) {
  const installed = await client.query(
    `SELECT WHERE to_regclass('pgboss.job') IS NOT NULL`,
  );
  if (!installed.rowCount) return [];
  const { rows } = await client.query<Entry<'task'>>(`
    SELECT 'task' AS kind, name, coalesce(data, '{}') AS data, json_build_object(
      'startAfter', to_char(start_after, 'YYYY-MM-DD"T"HH24:MI:SS"Z"'),
      'singletonKey', coalesce(singleton_key, ''),
      'retryLimit', retry_limit,
      'retryDelay', retry_delay,
      'retryBackoff', retry_backoff,
      'expireInSeconds', extract(epoch FROM expire_in)::int
    ) AS options
    FROM pgboss.job
    WHERE state <= 'active' AND NOT starts_with(name, '__pgboss')
    ORDER BY created_on`);
  return rows;
}
