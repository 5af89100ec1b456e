import { readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import type { Logger } from 'pino';
import { messageOf, OperatorError } from '../operatorError';
import { packagePath } from '../paths';
import { withSession, type Database } from './pool';

export const migrationsFolder = packagePath('server/migrations');

export async function releaseMigrations() {
  const files = await readdir(migrationsFolder);
  return files
    .filter(file => file.endsWith('.sql'))
    .map(file => basename(file, '.sql'))
    .sort();
}

/** The migrations that a database has had, in the order it had them. Changes nothing. */
export async function appliedMigrations(sql: pg.Pool | pg.ClientBase) {
  const table = await sql.query(
    `SELECT WHERE to_regclass('migrations.applied') IS NOT NULL`,
  );
  if (!table.rowCount) return [];
  const { rows } = await sql.query<{ name: string }>(
    'SELECT name FROM migrations.applied ORDER BY id',
  );
  return rows.map(row => row.name);
}

/** What is left to run after `applied`. Refuses a `source` that a later release has written. */
export async function pendingAfter(
  applied: string[],
  source: 'database' | 'backup',
) {
  const known = await releaseMigrations();
  const unknown = applied.find(name => !known.includes(name));
  if (unknown) {
    throw new OperatorError(
      `This ${source} is from a newer release of Pilotlight (it has migration ${unknown}). Nothing was changed. Install that release or a later one.`,
    );
  }
  return known.filter(name => !applied.includes(name));
}

/** Brings the schema up to this release. If existing data will change, `backUp` runs first and gives its file. */
export function migrate(
  database: Database,
  log: Logger,
  backUp?: () => Promise<string>,
) {
  return database.exclusively(async () => {
    const applied = await appliedMigrations(database.pool);
    const pending = await pendingAfter(applied, 'database');
    if (!pending.length) return;
    let backup: string | undefined;
    if (applied.length) {
      log.info({ migrations: pending }, 'Upgrading the database');
      backup = await backUp?.();
    }
    await runPending(database, log, pending.length).catch(async error => {
      // A service that is restarted after each failure would fill the disk with copies.
      const isUnchanged =
        (await appliedMigrations(database.pool).catch(() => [])).length ===
        applied.length;
      if (backup && isUnchanged) await rm(backup);
      throw error;
    });
  });
}

/** Creates the list of applied migrations, and runs none. */
export const prepareMigrations = (database: Database, log: Logger) =>
  runPending(database, log, 0);

/** Runs migrations inside the caller's transaction, which node-pg-migrate would commit. */
export async function applyWithin(client: pg.ClientBase, names: string[]) {
  for (const name of names) {
    await client.query(
      await readFile(join(migrationsFolder, `${name}.sql`), 'utf8'),
    );
    await client.query(
      'INSERT INTO migrations.applied (name, run_on) VALUES ($1, now())',
      [name],
    );
  }
}

async function runPending(database: Database, log: Logger, count: number) {
  await withSession(database.pool, dbClient =>
    runner({
      dbClient,
      count,
      dir: migrationsFolder,
      direction: 'up',
      migrationsSchema: 'migrations',
      createMigrationsSchema: true,
      migrationsTable: 'applied',
      singleTransaction: true,
      checkOrder: false,
      noLock: true,
      log: message => log.debug(message),
    }),
  ).catch(cause => {
    throw new OperatorError(
      `Cannot set up the database, and its data is as it was: ${messageOf(cause)}.`,
      { cause },
    );
  });
}
