import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { msPerDay } from '@pilotlight/domain';
import type { Database } from '../db/database';
import { backUp } from './backUp';
import { partialSuffix } from './format';

export type Reason = 'daily' | 'manual' | 'before-upgrade' | 'before-restore';

const namePattern =
  /^pilotlight-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-[a-z-]+\.jsonl\.gz$/;

export const backupName = (at: Date, reason: Reason) =>
  `pilotlight-${at.toISOString().replaceAll(':', '')}-${reason}.jsonl.gz`;

/** The backups kept in the data folder. Their names carry their age, which copying cannot change. */
export function backupShelf(dataDir: string) {
  const folder = join(dataDir, 'backups');
  const ensureFolder = () => mkdir(folder, { recursive: true, mode: 0o700 });
  const names = () => ensureFolder().then(() => readdir(folder));

  /** Newest first. */
  const list = async () =>
    (await names())
      .filter(name => namePattern.test(name))
      .map(name => ({
        file: join(folder, name),
        madeAt: Date.parse(name.replace(namePattern, '$1:$2:$3')),
      }))
      .sort((a, b) => b.madeAt - a.madeAt);

  return {
    list,

    async add(database: Database, reason: Reason, signal?: AbortSignal) {
      await ensureFolder();
      const file = join(folder, backupName(new Date(), reason));
      await backUp(database, file, signal);
      return file;
    },

    /** The newest always stays, however old it is. */
    async prune(days: number) {
      for (const { file, madeAt } of (await list()).slice(1)) {
        if (madeAt < Date.now() - days * msPerDay) await rm(file);
      }
      for (const name of await names()) {
        if (name.endsWith(partialSuffix)) await rm(join(folder, name));
      }
    },
  };
}
