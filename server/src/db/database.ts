import type { Logger } from 'pino';
import type { Config } from '../config';
import { openEmbedded } from './embedded/open';
import type { Database } from './pool';
import { openPostgres } from './postgres';

export type { Database };

export function openDatabase(
  { databaseUrl, dataDir }: Pick<Config, 'databaseUrl' | 'dataDir'>,
  log: Logger,
): Promise<Database> {
  return databaseUrl
    ? openPostgres(databaseUrl, log)
    : openEmbedded(dataDir, log);
}
