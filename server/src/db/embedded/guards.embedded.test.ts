import { mkdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  connectTo,
  freshDatabase,
  type TestDatabase,
} from '../../../../test/support/database';
import { eventually } from '../../../../test/support/eventually';
import type { Database } from '../database';

let place: TestDatabase;
let database: Database;
const first = async (text: string) => (await database.pool.query(text)).rows[0];

// Every test here runs on a folder whose first creation was cut short.
beforeAll(async () => {
  place = await freshDatabase({ migrated: false });
  const draft = join(place.env.DATA_DIR, 'database.unfinished');
  await mkdir(draft);
  await writeFile(join(draft, 'PG_VERSION'), '');
  database = await connectTo(place.env);
});
afterAll(async () => {
  await database.close();
  await place.dispose();
});

test('a folder in use is refused, and free again once closed', async () => {
  await expect(connectTo(place.env)).rejects.toThrow(
    'in use by another Pilotlight',
  );
  await database.pool.query('CREATE TABLE kept AS SELECT 1 AS n');
  await database.close();
  database = await connectTo(place.env);
  expect(await first('TABLE kept')).toEqual({ n: 1 });
});

test('a link to a disk that is away is not replaced by an empty database', async () => {
  const { env, dispose } = await freshDatabase({ migrated: false });
  await symlink(
    join(env.DATA_DIR, 'unmounted'),
    join(env.DATA_DIR, 'database'),
  );
  await expect(connectTo(env).finally(dispose)).rejects.toThrow(
    'a link to a folder that is not there',
  );
});

test('timers fire while a query runs', async () => {
  let ticks = 0;
  const timer = setInterval(() => ticks++, 1);
  await eventually(async () => {
    ticks = 0;
    await first('SELECT count(*) FROM generate_series(1, 500000)');
    expect(ticks).toBeGreaterThan(5);
  }).finally(() => clearInterval(timer));
});

test('after bulk changes a table is analyzed and vacuumed, and the log is cut back', async () => {
  await database.pool.query(
    `CREATE TABLE bulk AS SELECT n, repeat('x', 1500) FROM generate_series(1, 30000) n`,
  );
  await database.pool.query('DELETE FROM bulk WHERE n > 100');
  await eventually(async () =>
    expect(
      await first(`SELECT reltuples, relpages < 100 AS shrunk,
          EXISTS (SELECT FROM pg_stats WHERE tablename = 'bulk') AS analyzed,
          pg_current_wal_insert_lsn() - redo_lsn < 32e6 AS checkpointed
        FROM pg_class, pg_control_checkpoint() WHERE relname = 'bulk'`),
    ).toEqual({
      reltuples: 100,
      shrunk: true,
      analyzed: true,
      checkpointed: true,
    }),
  );
});

test('thousands of failed statements wear nothing out', async () => {
  const client = await database.pool.connect();
  for (let n = 0; n < 3000; n++)
    await client.query('SELECT 1 / $1::int', [0]).catch(() => {});
  client.release();
  expect(await first('SELECT 1 AS n')).toEqual({ n: 1 });
});
