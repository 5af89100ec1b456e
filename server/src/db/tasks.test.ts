import {
  connectTo,
  freshDatabase,
  silentLog,
  type TestDatabase,
} from '../../../test/support/database';
import { eventually } from '../../../test/support/eventually';
import type { Database } from './database';
import { withSession } from './pool';
import { startBoss } from './taskStore';
import { defineTask, startTasks, type Tasks } from './tasks';

const note = defineTask<{ text: string }, string[]>({
  name: 'note',
  run: async ({ text }, notes) => notes.push(text),
});
const doomed = defineTask<object, string[]>({
  name: 'doomed',
  retryLimit: 1,
  retryDelaySeconds: 1,
  async run(_, notes) {
    notes.push('tried');
    throw new Error('no answer');
  },
  onGiveUp: async (_, notes, error) =>
    notes.push(`gave up: ${(error as Error).message}`),
});
let nightlyRuns = 0;
const nightly = defineTask({
  name: 'nightly',
  cron: '0 3 * * *',
  run: async () => nightlyRuns++,
});

const heard: string[] = [];
let place: TestDatabase;
let database: Database;
let tasks: Tasks;

const drained = () =>
  eventually(async () => {
    const { rows } = await database.pool.query(
      `SELECT name FROM pgboss.job WHERE name IN ('note', 'doomed')`,
    );
    expect(rows).toEqual([]);
  });

const inTransaction = (ending: string, work: (sql) => Promise<unknown>) =>
  withSession(database.pool, async sql => {
    await sql.query('BEGIN');
    await work(sql);
    await sql.query(ending);
  });

beforeAll(async () => {
  place = await freshDatabase();
  database = await connectTo(place.env);
  tasks = await startTasks(database, silentLog);
  await tasks.work([note, doomed, nightly], heard);
});
beforeEach(() => {
  heard.length = 0;
});
afterAll(async () => {
  await tasks.stop();
  await database.close();
  await place.dispose();
});

test('a task runs only if its transaction commits, and is then deleted', async () => {
  await inTransaction('ROLLBACK', sql =>
    tasks.queue(sql, note, { text: 'undone' }),
  );
  await inTransaction('COMMIT', sql =>
    tasks.queue(sql, note, { text: 'done' }),
  );
  await drained();
  expect(heard).toEqual(['done']);
});

test('only one task with a key waits, and tasks without one all run', async () => {
  await inTransaction('COMMIT', async sql => {
    for (let n = 0; n < 6; n++) {
      await tasks.queue(sql, note, { text: 'keyed' }, { singletonKey: 'key' });
      await tasks.queue(sql, note, { text: 'plain' });
    }
  });
  await drained();
  expect(heard.sort()).toEqual(['keyed', ...Array(6).fill('plain')]);
});

test('a delayed task waits', async () => {
  await tasks.queue(
    database.pool,
    note,
    { text: 'later' },
    { startAfterSeconds: 3600 },
  );
  await tasks.queue(
    database.pool,
    note,
    { text: 'soon' },
    { startAfterSeconds: 1 },
  );
  await eventually(() => expect(heard).toEqual(['soon']));
  const { rowCount } = await database.pool.query(
    `DELETE FROM pgboss.job WHERE data->>'text' = 'later'`,
  );
  expect(rowCount).toBe(1);
});

test('a task that has waited a year is not swept away', async () => {
  await inTransaction('COMMIT', async sql => {
    await tasks.queue(sql, note, { text: 'overdue' });
    await sql.query(
      `UPDATE pgboss.job SET start_after = start_after - interval '1 year', keep_until = keep_until - interval '1 year'
       WHERE name = 'note'`,
    );
    const sweeper = await startBoss(sql, silentLog, {
      supervise: false,
      schedule: false,
    });
    await sweeper.archive();
  });
  await drained();
  expect(heard).toEqual(['overdue']);
});

test('a failing task is tried again, then given up once', async () => {
  await tasks.queue(database.pool, doomed, {});
  await drained();
  expect(heard).toEqual(['tried', 'tried', 'gave up: no answer']);
});

test('a task whose last try died with its process is given up too', async () => {
  await inTransaction('COMMIT', async sql => {
    await tasks.queue(sql, doomed, {});
    await sql.query(
      `UPDATE pgboss.job SET state = 'retry', retry_count = 1, started_on = now() WHERE name = 'doomed'`,
    );
  });
  await drained();
  expect(heard).toEqual(['gave up: The last try was interrupted']);
});

test('a task with a schedule is put on it, and runs at the start too', async () => {
  await eventually(() => expect(nightlyRuns).toBeGreaterThan(0));
  const { rows } = await database.pool.query(
    'SELECT name, cron FROM pgboss.schedule',
  );
  expect(rows).toEqual([{ name: 'nightly', cron: '0 3 * * *' }]);
});

test('a task that nothing would run is refused', async () => {
  await expect(
    tasks.queue(database.pool, { ...note, name: 'stray' }, { text: '' }),
  ).rejects.toThrow('not registered');
});
