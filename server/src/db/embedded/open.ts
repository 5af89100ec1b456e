import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { messageOf, OperatorError } from '../../operatorError';
import { withSession, type Database } from '../pool';
import { connect } from './connect';
import { copyFolder, databaseFolder, ensureFolder, lockFolder } from './folder';
import { startUpkeep } from './upkeep';

export async function openEmbedded(
  dataDir: string,
  log: Logger,
): Promise<Database> {
  const folder = databaseFolder(dataDir);
  const copy = join(dataDir, 'snapshot');
  const removeCopy = () => rm(copy, { recursive: true, force: true });

  const unlock = await lockFolder(dataDir);
  const { pool, close } = await ensureFolder(folder, async draft =>
    (await connect(draft, log)).close(),
  )
    .then(() => connect(folder, log))
    .catch(async error => {
      await unlock();
      throw new OperatorError(
        `Cannot open the database in ${folder} (${messageOf(error)}). Check that the disk has room. If the folder is damaged, move it away and restore a backup.`,
      );
    });
  const upkeep = startUpkeep(pool, log);

  return {
    kind: 'embedded',
    pool,
    listen: async () => {},
    exclusively: work => work(),

    // A long read would hold the only connection. Shops wait just while the files are copied.
    async snapshot(read) {
      await removeCopy();
      try {
        await withSession(pool, async client => {
          await client.query('CHECKPOINT');
          await copyFolder(folder, copy);
        });
        const frozen = await connect(copy, log);
        return await withSession(frozen.pool, async client => {
          await client.query('BEGIN READ ONLY');
          return read(client);
        }).finally(frozen.close);
      } finally {
        await removeCopy();
      }
    },

    async close() {
      await upkeep.stop();
      await close().finally(unlock);
    },
  };
}
