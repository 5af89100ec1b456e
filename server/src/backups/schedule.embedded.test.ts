import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import {
  connectTo,
  freshDatabase,
  silentLog,
} from '../../../test/support/database';
import { eventually } from '../../../test/support/eventually';
import { startBackups } from './schedule';
import { backupName, backupShelf } from './shelf';

const hourMs = 3_600_000;
const place = await freshDatabase();
const database = await connectTo(place.env);
const dataDir = place.env.DATA_DIR;
const folder = join(dataDir, 'backups');
afterAll(() => database.close().then(place.dispose));

test("makes the night's backup, then prunes only its own expired and unfinished files", async () => {
  const aged = (days: number) =>
    backupName(new Date(Date.now() - days * 24 * hourMs), 'daily');
  const recent = aged(13);
  await backupShelf(dataDir).list();
  for (const name of [aged(15), recent, `${aged(2)}.partial`, 'mine.jsonl.gz'])
    writeFileSync(join(folder, name), '');

  const startedAnHourAgo = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() - hourMs);
  const backups = startBackups(
    database,
    { dataDir, backupDays: 14 },
    silentLog,
  );
  startedAnHourAgo.mockRestore();

  await eventually(() =>
    expect(readdirSync(folder).sort()).toEqual([
      'mine.jsonl.gz',
      recent,
      expect.stringMatching(/daily\.jsonl\.gz$/),
    ]),
  ).finally(backups.stop);

  await backupShelf(dataDir).prune(0);
  expect(await backupShelf(dataDir).list()).toHaveLength(1);
});
