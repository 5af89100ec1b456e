import { join } from 'node:path';
import {
  connectTo,
  freshDatabase,
  silentLog,
} from '../../../test/support/database';
import {
  appliedMigrations,
  applyWithin,
  releaseMigrations,
} from '../db/migrate';
import { withSession } from '../db/pool';
import { ensureQueues, startBoss } from '../db/taskStore';
import { backUp, restore } from '.';

const place = await freshDatabase();
const database = await connectTo(place.env);
const { pool } = database;
const file = join(place.env.DATA_DIR, 'backup');
const replace = () =>
  restore(database, file, silentLog, { beforeReplacing: async () => {} });
afterAll(() => database.close().then(place.dispose));

test("brings back waiting tasks, and leaves out an operator's own table", async () => {
  const boss = await startBoss(pool, silentLog, {
    supervise: false,
    schedule: false,
  });
  await ensureQueues(boss, ['remind']);
  const startAfter = '2099-01-01T09:00:00.000Z';
  await boss.send(
    'remind',
    { to: 'Zoë' },
    { startAfter, singletonKey: 'before', retryLimit: 7 },
  );
  await pool.query('CREATE TABLE scratch AS SELECT 1 AS n');
  await backUp(database, file);
  await boss.send('remind', {}, { singletonKey: 'after' });

  expect(await replace()).toMatchObject({ skippedTables: ['scratch'] });
  const { rows } = await pool.query(
    `SELECT data, start_after, singleton_key, retry_limit FROM pgboss.job`,
  );
  expect(rows).toEqual([
    {
      data: { to: 'Zoë' },
      start_after: new Date(startAfter),
      singleton_key: 'before',
      retry_limit: 7,
    },
  ]);
});

test('upgrades a backup from an earlier release', async () => {
  const all = await releaseMigrations();
  await pool.query(
    'DROP SCHEMA public CASCADE; CREATE SCHEMA public; TRUNCATE migrations.applied',
  );
  await withSession(pool, client =>
    applyWithin(client, all.slice(0, all.indexOf('0004_auth') + 1)),
  );
  await pool.query(`INSERT INTO secrets VALUES ('root', '\\x00ff')`);
  await backUp(database, file);

  await replace();
  expect(await appliedMigrations(pool)).toEqual(all);
  expect(
    (await pool.query(`SELECT encode(value, 'hex') FROM secrets`)).rows,
  ).toEqual([{ encode: '00ff' }]);
});

test('refuses a backup from a newer release', async () => {
  await pool.query(
    `INSERT INTO migrations.applied (name, run_on) VALUES ('9999_later', now())`,
  );
  await backUp(database, file);
  await expect(replace()).rejects.toThrow(
    'This backup is from a newer release',
  );
});
