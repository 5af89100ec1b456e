import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  connectTo,
  freshDatabase,
  silentLog,
  type TestDatabase,
} from '../../../test/support/database';
import type { Database } from './database';
import {
  appliedMigrations,
  applyWithin,
  migrate,
  prepareMigrations,
  releaseMigrations,
} from './migrate';
import { withSession } from './pool';

let place: TestDatabase;
let database: Database;

async function open(options?: { migrated: boolean }) {
  place = await freshDatabase(options);
  database = await connectTo(place.env);
}
afterEach(async () => {
  await database.close();
  await place.dispose();
});

const backupFile = () => join(place.env.DATA_DIR, 'backup');
async function emptyBackup() {
  writeFileSync(backupFile(), '');
  return backupFile();
}

test('an older database is upgraded only after its backup has succeeded', async () => {
  await open({ migrated: false });
  const all = await releaseMigrations();
  const older = all.slice(0, -1);
  await prepareMigrations(database, silentLog);
  await withSession(database.pool, client => applyWithin(client, older));

  await expect(
    migrate(database, silentLog, () => Promise.reject(new Error('disk full'))),
  ).rejects.toThrow('disk full');

  const backedUp: string[][] = [];
  const backUp = async () => {
    backedUp.push(await appliedMigrations(database.pool));
    return emptyBackup();
  };
  await migrate(database, silentLog, backUp);
  await migrate(database, silentLog, backUp);
  expect(backedUp).toEqual([older]);
  expect(existsSync(backupFile())).toBe(true);
  expect(await appliedMigrations(database.pool)).toEqual(all);
});

test('an upgrade that fails leaves no backup behind, to pile up at each restart', async () => {
  await open();
  await database.pool.query(
    `DELETE FROM migrations.applied WHERE name = '0030_days_off'`,
  );
  await expect(migrate(database, silentLog, emptyBackup)).rejects.toThrow(
    'its data is as it was',
  );
  expect(existsSync(backupFile())).toBe(false);
});

test('a database from a newer release is refused, untouched', async () => {
  await open();
  await database.pool.query(
    `UPDATE migrations.applied SET name = '9999_later' WHERE id = (SELECT max(id) FROM migrations.applied)`,
  );
  const before = await appliedMigrations(database.pool);
  await expect(migrate(database, silentLog)).rejects.toThrow('newer release');
  expect(await appliedMigrations(database.pool)).toEqual(before);
});
