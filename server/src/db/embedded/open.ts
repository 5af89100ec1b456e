import { constants, cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { messageOf, OperatorError } from '../../operatorError';
import { withSession, type Database } from '../pool';
import { connect } from './connect';
import { lockFolder, startOrCreate } from './folder';
import { startUpkeep } from './upkeep';

export async function openEmbedded(
  dataDir: string,
  log: Logger,
): Promise<Database> {
  const folder = join(dataDir, 'database');
  const copy = join(dataDir, 'snapshot');
  const removeCopy = () => rm(copy, { recursive: true, force: true });

  const unlock = await lockFolder(dataDir);
  const { pool, close } = await startOrCreate(folder, () =>
    connect(folder, log),
  ).catch(async error => {
    await unlock();
    throw new OperatorError(
      `Cannot open the database in ${folder}: ${messageOf(error)}`,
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
          await cp(folder, copy, {
            recursive: true,
            mode: constants.COPYFILE_FICLONE,
          });
        });
        const frozen = await connect(copy, log);
        return await withSession(frozen.pool, read).finally(frozen.close);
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
