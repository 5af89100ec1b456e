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
  const backUp = async () =>
    backedUp.push(await appliedMigrations(database.pool));
  await migrate(database, silentLog, backUp);
  await migrate(database, silentLog, backUp);
  expect(backedUp).toEqual([older]);
  expect(await appliedMigrations(database.pool)).toEqual(all);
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
