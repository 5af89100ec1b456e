import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { startLoop } from '../db/loop';
import { backupShelf, type Reason } from './shelf';

const quietHour = 3;
const lookEveryMs = 1000;
const afterStartMs = 10 * 60_000;
const betweenTriesMs = 30 * 60_000;

/** Only the server can open its embedded database, so `pilotlight backup` asks it with this file. */
export const requestFile = (dataDir: string) => join(dataDir, 'backup.request');

function lastQuietHour() {
  const at = new Date();
  if (at.getHours() < quietHour) at.setDate(at.getDate() - 1);
  return at.setHours(quietHour, 0, 0, 0);
}

/** Backs up the embedded database every night, or soon after starting if it was off that night. */
export function startBackups(
  database: Database,
  { dataDir, backupDays }: Pick<Config, 'dataDir' | 'backupDays'>,
  log: Logger,
) {
  if (database.kind !== 'embedded') return { stop: async () => {} };
  const shelf = backupShelf(dataDir);
  const request = requestFile(dataDir);
  const stopping = new AbortController();
  let nextTry = Date.now() + afterStartMs;

  async function add(reason: Reason) {
    const file = await shelf.add(database, reason, stopping.signal);
    log.info({ file }, 'Backed up');
  }

  const loop = startLoop('The backup', lookEveryMs, log, async () => {
    if (existsSync(request))
      await add('manual').finally(() => rm(request, { force: true }));
    if (Date.now() < nextTry) return;
    nextTry = Date.now() + betweenTriesMs;
    // A backup dated in the future, by a clock since corrected, does not count as tonight's.
    const done = (await shelf.list()).some(
      ({ madeAt }) => madeAt >= lastQuietHour() && madeAt <= Date.now(),
    );
    try {
      if (!done) await add('daily');
    } finally {
      // Also after a failure: erased data must still expire, and the disk may be full.
      await shelf.prune(backupDays);
    }
  });

  return {
    stop() {
      stopping.abort();
      return loop.stop();
    },
  };
}
