import { existsSync } from 'node:fs';
import { pino } from 'pino';
import type { Config } from '../config';
import { openDatabase, type Database } from '../db/database';
import { databaseFolder } from '../db/embedded/folder';
import { appliedMigrations } from '../db/migrate';
import { OperatorError } from '../operatorError';

/** A command tells of its own failure, in words. */
export const quietLog = pino({ level: 'silent' });

export async function withDatabase<T>(
  config: Config,
  work: (database: Database) => Promise<T>,
) {
  const database = await openDatabase(config, quietLog);
  return work(database).finally(database.close);
}

/** A mistyped setting must not pass for an empty shop. */
export async function withExistingDatabase<T>(
  config: Config,
  work: (database: Database) => Promise<T>,
) {
  const nothingThere = new OperatorError(
    config.databaseUrl
      ? 'There is no Pilotlight data in this database. Check DATABASE_URL.'
      : `There is no Pilotlight data in ${config.dataDir}. Check DATA_DIR.`,
  );
  if (!config.databaseUrl && !existsSync(databaseFolder(config.dataDir)))
    throw nothingThere;
  return withDatabase(config, async database => {
    if (!(await appliedMigrations(database.pool)).length) throw nothingThere;
    return work(database);
  });
}
