import { existsSync } from 'node:fs';
import { constants, copyFile, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { backUp, backupShelf, requestFile } from '../backups';
import type { Config } from '../config';
import { flush, FolderInUseError } from '../db/embedded/folder';
import { OperatorError } from '../operatorError';
import { withExistingDatabase } from './withDatabase';

export async function backupCommand(config: Config, file?: string) {
  const target = file && resolve(file);
  if (target && existsSync(target))
    throw new OperatorError(`${target} already exists. Choose another name.`);
  if (target && !existsSync(dirname(target)))
    throw new OperatorError(`There is no folder ${dirname(target)}.`);
  const written =
    (await backUpDirectly(config, target)) ?? (await askServer(config, target));
  console.log(`Backed up to ${written}`);
}

/** Gives null while a server holds the embedded database. */
async function backUpDirectly(config: Config, target?: string) {
  try {
    return await withExistingDatabase(config, async database => {
      if (!target) return backupShelf(config.dataDir).add(database, 'manual');
      await backUp(database, target);
      return target;
    });
  } catch (error) {
    if (error instanceof FolderInUseError) return null;
    throw error;
  }
}

async function askServer(config: Config, target?: string) {
  const request = requestFile(config.dataDir);
  const shelf = backupShelf(config.dataDir);
  const askedAt = Date.now();
  await writeFile(request, '');
  while (existsSync(request)) {
    await delay(250);
    const afterServerStopped = await backUpDirectly(config, target);
    if (afterServerStopped) {
      await rm(request, { force: true });
      return afterServerStopped;
    }
  }

  const made = (await shelf.list()).find(
    ({ madeAt }) => madeAt >= askedAt && madeAt <= Date.now(),
  );
  if (!made)
    throw new OperatorError(
      'The running server could not make the backup. Its log says why.',
    );
  if (!target) return made.file;
  await copyFile(made.file, target, constants.COPYFILE_EXCL);
  await flush(target);
  await rm(made.file);
  return target;
}
