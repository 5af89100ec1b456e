import { readdirSync, rmSync, writeFileSync } from 'node:fs';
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

const aged = (days: number) =>
  backupName(new Date(Date.now() - days * 24 * hourMs), 'daily');

async function startAnHourAgo(files: string[], source = database) {
  rmSync(folder, { recursive: true, force: true });
  await backupShelf(dataDir).list();
  for (const name of files) writeFileSync(join(folder, name), '');
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() - hourMs);
  const backups = startBackups(source, { dataDir, backupDays: 14 }, silentLog);
  clock.mockRestore();
  return backups;
}

test("makes the night's backup, then prunes only its own expired and unfinished files", async () => {
  const recent = aged(13);
  const backups = await startAnHourAgo([
    aged(15),
    recent,
    `${aged(2)}.partial`,
    'mine.jsonl.gz',
  ]);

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

test('while backups fail, old ones still expire, but for the newest', async () => {
  const newest = aged(20);
  const backups = await startAnHourAgo([aged(21), newest], {
    ...database,
    snapshot: () => Promise.reject(new Error('disk full')),
  });
  await eventually(() => expect(readdirSync(folder)).toEqual([newest])).finally(
    backups.stop,
  );
});
