import { randomBytes } from 'node:crypto';
import {
  connectTo,
  freshDatabase,
  type TestDatabase,
} from '../../../test/support/database';
import type { Database } from './database';
import { asServer } from './transaction';

let place: TestDatabase;
let database: Database;
const first = async (text: string, values?: unknown[]) =>
  (await database.pool.query(text, values)).rows[0];

beforeAll(async () => {
  place = await freshDatabase();
  database = await connectTo(place.env);
  await database.pool.query(
    'CREATE TABLE samples (id int PRIMARY KEY, body bytea)',
  );
});
beforeEach(() => database.pool.query('DELETE FROM samples'));
afterAll(async () => {
  await database.close();
  await place.dispose();
});

test('gives numbers as numbers and days as text, in UTC', async () => {
  expect(
    await first(`SELECT 9007199254740991::int8 AS big, 8.25::numeric AS rate, '2027-03-14'::date AS day,
      current_setting('timezone') AS zone, current_setting('jit') AS jit`),
  ).toEqual({
    big: Number.MAX_SAFE_INTEGER,
    rate: 8.25,
    day: '2027-03-14',
    zone: 'UTC',
    jit: 'off',
  });
});

test('runs several statements in one query', async () => {
  const results: any = await database.pool.query(
    'SELECT 1 AS n; SELECT 2 AS n',
  );
  expect(results.map(result => result.rows[0].n)).toEqual([1, 2]);
});

test('a named statement still works after an error has replaced the connection', async () => {
  const divide = (by: number) =>
    database.pool.query({
      name: 'divide',
      text: 'SELECT 12 / $1::int AS n',
      values: [by],
    });
  expect((await divide(4)).rows).toEqual([{ n: 3 }]);
  await expect(divide(0)).rejects.toThrow('division by zero');
  expect((await divide(6)).rows).toEqual([{ n: 2 }]);
});

test('each of many callers gets its own answer, with errors among them', async () => {
  const numbers = Array.from({ length: 60 }, (_, n) => n);
  const answers = await Promise.all(
    numbers.map(n =>
      first('SELECT $1::int / sign($1::int % 5) AS n', [n]).catch(
        error => error.code,
      ),
    ),
  );
  expect(answers).toEqual(numbers.map(n => (n % 5 ? { n } : '22012')));
});

test.each([
  ['ends', async () => {}],
  ['reads on', sql => sql.prepared('SELECT id FROM samples')],
])(
  'a statement that nobody waits for fails a transaction that %s',
  async (_, goOn) => {
    const insert = (...ids: number[]) =>
      asServer(database, async sql => {
        for (const id of ids) sql.send('INSERT INTO samples VALUES ($1)', [id]);
        await goOn(sql);
      });
    await expect(insert(1, 1, 2)).rejects.toMatchObject({ code: '23505' });
    await insert(3);
    expect(await first('SELECT json_agg(id) AS ids FROM samples')).toEqual({
      ids: [3],
    });
  },
);

test('work that outlives a failed transaction writes nothing', async () => {
  let straggler;
  await expect(
    asServer(database, async sql => {
      straggler = sql
        .query('SELECT 1')
        .then(() => sql.query('INSERT INTO samples VALUES (1)'))
        .catch(error => error.message);
      throw new Error('Refused');
    }),
  ).rejects.toThrow('Refused');
  expect(await straggler).toBe('The transaction has ended.');
  expect(await first('SELECT count(*) FROM samples')).toEqual({ count: 0 });
});

test('stores and returns 10 MB', async () => {
  const body = randomBytes(10 * 1024 * 1024);
  await database.pool.query('INSERT INTO samples VALUES (1, $1)', [body]);
  expect(body.equals((await first('SELECT body FROM samples')).body)).toBe(
    true,
  );
});

test('a dropped connection leaves no transaction or setting behind', async () => {
  const client = await database.pool.connect();
  await client.query('SET row_security = off');
  await client.query('BEGIN; INSERT INTO samples VALUES (1)');
  client.release(true);
  expect(
    await first(
      `SELECT count(*), current_setting('row_security') AS security FROM samples`,
    ),
  ).toEqual({
    count: 0,
    security: 'on',
  });
});

test('a snapshot stands still while writes go on, and leaves row security on', async () => {
  await database.pool.query('INSERT INTO samples VALUES (1)');
  const seen = await database.snapshot(async client => {
    await client.query('SET row_security = off; SELECT FROM samples');
    await database.pool.query('INSERT INTO samples VALUES (2)');
    return (await client.query('SELECT id FROM samples')).rows;
  });
  expect(seen).toEqual([{ id: 1 }]);
  expect(
    await first(
      `INSERT INTO samples VALUES (3) RETURNING current_setting('row_security') AS security`,
    ),
  ).toEqual({
    security: 'on',
  });
});
