import threads from 'node:worker_threads';
import { jest } from '@jest/globals';
import { eventually } from '../../../../test/support/eventually';
import { packagePath } from '../../paths';

const shared = () => new Int32Array(new SharedArrayBuffer(4));
const disk = { fsyncs: shared(), isFull: shared(), failsToSync: shared() };
threads.setEnvironmentData('disk', disk);

jest.unstable_mockModule('node:worker_threads', () => ({
  Worker: class extends threads.Worker {
    constructor(file, options) {
      super(file, {
        ...options,
        execArgv: ['--require', packagePath('test/support/faultyDisk.cjs')],
      });
    }
  },
}));
const { connectTo, freshDatabase } =
  await import('../../../../test/support/database');

const place = await freshDatabase();
const { pool, close } = await connectTo(place.env);
const add = (n: number) => pool.query('INSERT INTO ledger VALUES ($1)', [n]);

beforeEach(() =>
  pool.query('DROP TABLE IF EXISTS ledger; CREATE TABLE ledger (n int)'),
);
afterAll(() => close().then(place.dispose));

test('every commit is on the disk before it is confirmed', async () => {
  for (let n = 0; n < 20; n++) {
    disk.fsyncs[0] = 0;
    await add(n);
    expect(disk.fsyncs[0]).toBeGreaterThan(0);
  }
});

test.each(['isFull', 'failsToSync'])(
  'a disk that %s confirms nothing, and work resumes once it is well',
  async fault => {
    await add(1);
    disk[fault][0] = 1;
    await expect(add(-1)).rejects.toBeDefined();
    await expect(add(-2)).rejects.toBeDefined();
    disk[fault][0] = 0;
    await eventually(() => add(2));
    const { rows } = await pool.query(
      'SELECT n FROM ledger WHERE n > 0 ORDER BY n',
    );
    expect(rows).toEqual([{ n: 1 }, { n: 2 }]);
  },
);
