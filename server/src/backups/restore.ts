import pg from 'pg';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import {
  appliedMigrations,
  applyWithin,
  pendingAfter,
  prepareMigrations,
} from '../db/migrate';
import { withSession } from '../db/pool';
import { isBeingServed } from '../db/postgres';
import { ensureQueues, startBoss } from '../db/taskStore';
import { messageOf, OperatorError } from '../operatorError';
import { fromText, readTables, type Column } from './catalog';
import { readBackupFile, type Entry } from './format';

export interface RestoreOptions {
  /** Runs before existing data is overwritten. Without it, such a restore is refused. */
  beforeReplacing?: () => Promise<unknown>;
}

const withoutTimers = { supervise: false, schedule: false };

/**
 * Rebuilds the schema that the backup had, loads it, and upgrades it to this release. All of that
 * is one transaction, so a damaged file or a crash leaves the database as it was.
 */
export function restore(
  database: Database,
  file: string,
  log: Logger,
  options: RestoreOptions = {},
) {
  return database.exclusively(() =>
    readBackupFile(file, async ({ migrations, createdAt }, entries) => {
      const upgrades = await pendingAfter(migrations, 'backup');
      const occupied = (await withSession(database.pool, readTables)).size > 0;
      if (occupied) await makeWay(database, options);
      await prepareMigrations(database, log);
      await startBoss(database.pool, log, withoutTimers);

      return withSession(database.pool, async client => {
        await client.query('BEGIN');
        if (occupied) await erase(client);
        await applyWithin(client, migrations);
        const boss = await startBoss(client, log, withoutTimers);
        const skippedTables = await withoutForeignKeys(client, () =>
          load(client, boss, entries),
        );
        await applyWithin(client, upgrades);
        await client.query('ANALYZE; COMMIT');
        return { createdAt, skippedTables };
      }).catch(cause => {
        if (!(cause instanceof pg.DatabaseError)) throw cause;
        throw new OperatorError(
          `Cannot restore ${file} (${messageOf(cause)}). Nothing was changed.`,
          { cause },
        );
      });
    }),
  );
}

async function makeWay(
  database: Database,
  { beforeReplacing }: RestoreOptions,
) {
  if (!(await appliedMigrations(database.pool)).length) {
    throw new OperatorError(
      "This database holds another program's tables. Restore into an empty one.",
    );
  }
  if (!beforeReplacing) {
    throw new OperatorError(
      'This database already holds data, so nothing was changed. Add --replace to back it up and then overwrite it.',
    );
  }
  if (await isBeingServed(database.pool)) {
    throw new OperatorError(
      'A Pilotlight server is using this database. Stop every server, then restore.',
    );
  }
  await beforeReplacing();
}

const erase = (client: pg.ClientBase) =>
  client.query(`
    DROP SCHEMA public CASCADE;
    CREATE SCHEMA public;
    GRANT USAGE ON SCHEMA public TO PUBLIC;
    TRUNCATE migrations.applied, pgboss.job, pgboss.archive`);

/** Lets tables load in any order. Adding the keys back checks every reference, in bulk. */
async function withoutForeignKeys<T>(
  client: pg.ClientBase,
  work: () => Promise<T>,
) {
  const { rows: keys } = await client.query<{ drop: string; add: string }>(`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
           format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname,
                  pg_get_constraintdef(oid)) AS add
    FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace
    ORDER BY oid`);
  for (const key of keys) await client.query(key.drop);
  const result = await work();
  for (const key of keys) await client.query(key.add);
  return result;
}

/** Gives the names of tables left out because no migration makes them, such as an operator's own. */
async function load(
  client: pg.ClientBase,
  boss: PgBoss,
  entries: AsyncIterable<Entry>,
) {
  const tables = await readTables(client);
  const quoted = [...tables.keys()].map(pg.escapeIdentifier);
  const skipped = new Set<string>();
  // The backup already holds whatever migrations and triggers would add.
  for (const table of quoted)
    await client.query(
      `ALTER TABLE ${table} DISABLE TRIGGER USER; TRUNCATE ${table}`,
    );

  for await (const entry of entries) {
    if (entry.kind === 'rows') {
      const columns = tables.get(entry.table);
      if (columns) await insertRows(client, entry, columns);
      else skipped.add(entry.table);
    } else if (entry.kind === 'sequence') {
      await client.query('SELECT setval(to_regclass(quote_ident($1)), $2)', [
        entry.name,
        entry.value,
      ]);
    } else if (entry.kind === 'task') {
      await ensureQueues(boss, [entry.name]);
      await boss.send(entry.name, entry.data, entry.options);
    }
  }

  // A table cannot be altered while a deferred check on it is outstanding.
  await client.query('SET CONSTRAINTS ALL IMMEDIATE');
  for (const table of quoted)
    await client.query(`ALTER TABLE ${table} ENABLE TRIGGER USER`);
  return [...skipped];
}

async function insertRows(
  client: pg.ClientBase,
  entry: Entry<'rows'>,
  columns: Column[],
) {
  const values = entry.columns.map((name, index) =>
    // PostgreSQL itself refuses, and names, a column that the table lacks.
    fromText(
      columns.find(column => column.name === name) ?? { name, type: 'text' },
      `value ->> ${index}`,
    ),
  );
  await client.query(
    `INSERT INTO ${pg.escapeIdentifier(entry.table)} (${entry.columns.map(pg.escapeIdentifier).join()})
     OVERRIDING SYSTEM VALUE
     SELECT ${values.join()} FROM jsonb_array_elements($1)`,
    [JSON.stringify(entry.rows)],
  );
}
