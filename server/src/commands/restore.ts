import { resolve } from 'node:path';
import { backupShelf, restore } from '../backups';
import type { Config } from '../config';
import { quietLog, withDatabase } from './withDatabase';

export function restoreCommand(
  config: Config,
  file: string,
  { replace = false },
) {
  return withDatabase(config, async database => {
    async function keepPresentData() {
      const kept = await backupShelf(config.dataDir).add(
        database,
        'before-restore',
      );
      console.log(`The data being replaced is kept in ${kept}`);
    }
    const { createdAt, skippedTables } = await restore(
      database,
      resolve(file),
      quietLog,
      {
        beforeReplacing: replace ? keepPresentData : undefined,
      },
    );
    if (skippedTables.length) {
      console.log(
        `Left out, because they are not Pilotlight's tables: ${skippedTables.join(', ')}`,
      );
    }
    const made = new Date(createdAt).toLocaleString('en-US', {
      dateStyle: 'long',
      timeStyle: 'long',
    });
    console.log(`Restored the backup of ${made}.`);
  });
}
