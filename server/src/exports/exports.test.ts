import { randomBytes, randomUUID } from 'node:crypto';
import { Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { jest } from '@jest/globals';
import {
  addAddress,
  addCustomer,
  defaultPermissions,
  deleteCustomer,
  editCustomer,
  editJob,
  rulebook,
  shopOf,
} from '@pilotlight/domain';
import Papa from 'papaparse';
import yauzl from 'yauzl';

import { queued, type Account } from '../../../test/support/account';
import { cash } from '../../../test/support/books';
import { download } from '../../../test/support/busyShop';
import { fullShopForThisFile } from '../../../test/support/fullShop';
import { signUpShop, type TestShop } from '../../../test/support/shop';
import { tableOf } from '../db/tables';
import { asPerson } from '../db/transaction';
import { filesOf } from './files';
import { pageRows } from './records';
import { writeZip } from './zip';

const full = fullShopForThisFile();

const rowsIn = (file: Buffer) =>
  Papa.parse<any>(String(file), {
    header: true,
    skipEmptyLines: true,
    delimiter: ',',
  }).data;

async function exportedBy(person: Account) {
  const zip: any = await promisify(yauzl.fromBuffer)(
    await download(person, '/export'),
  );
  const entries: any[] = [];
  await new Promise(resolve =>
    zip.on('entry', entry => entries.push(entry)).on('end', resolve),
  );
  const files: Record<string, Buffer> = {};
  for (const entry of entries)
    files[entry.fileName] = await buffer(
      await promisify(zip.openReadStream).call(zip, entry),
    );
  return {
    files,
    text: Object.values(files).join(),
    table: (path: string) => rowsIn(files[path]),
  };
}

test('an owner gets every record of any age, and every photo', async () => {
  const { files, table, text } = await exportedBy(full.owner);
  const stored = await full.stored();
  const leftOut = ['alert', 'connection', 'failure'];
  for (const entity of rulebook.entities) {
    if (
      leftOut.includes(entity.name) ||
      entity.reach(full.owner.user) === 'none'
    )
      continue;
    const path = `records/${tableOf(entity)}.csv`;
    expect([path, table(path).map(row => row.ID)]).toEqual([
      path,
      stored[entity.name].map(({ id }) => id),
    ]);
    const headings = String(files[path]).split('\r\n')[0].split(',');
    expect(headings).toEqual([...new Set(headings)]);
  }
  for (const { id, jobId } of stored.photo)
    expect(files[`photos/${jobId}/${id}.png`]).toEqual(
      await download(full.owner, `/photos/${id}`),
    );
  expect(String(files['README.txt'])).toContain('America/Chicago');
  expect(full.plants.foundIn(text)).toContain('an hourly rate');
  expect(full.plants.foundIn(text, full.owner.user)).toEqual([]);
  expect(text).not.toMatch(/\/pay\/\w|argon2/);
});

test('others get only what they may see', async () => {
  expect((await full.tech.get('/export')).status).toBe(403);
  expect((await (await full.shop.hire('office')).get('/export')).status).toBe(
    403,
  );

  const bookkeeper = await full.shop.hire('office', {
    permissions: [...defaultPermissions('office'), 'seeMoney'],
  });
  const { files, text } = await exportedBy(bookkeeper);
  expect(files).toHaveProperty(['records/payments.csv']);
  expect(files).not.toHaveProperty(['records/wages.csv']);
  expect(full.plants.foundIn(text, bookkeeper.user)).toEqual([]);
});

test('a spreadsheet shows dollars, local times and names, and runs nothing', async () => {
  const shop = await signUpShop(full.server);
  const job = await shop.book({}, { name: '=1+1', lat: 39.9, lng: -83.1 });
  const invoice = await shop.bill({ jobId: job.id });
  await shop.owner.save(
    addAddress.with({
      id: randomUUID(),
      customerId: job.ids.customerId,
      line: '7 Peña Ct, Boston, MA 02108',
    }),
    editJob.with({
      id: job.id,
      notes: 'Sent https://example.com/pay/0123abcd, "twice"\nfor $154',
    }),
    queued(cash(invoice.id, 15_400), '2026-07-02T01:30:00.000Z'),
  );
  const { table } = await exportedBy(shop.owner);

  const customer = {
    Name: "'=1+1",
    Phones: '(614) 555-0142',
    Email: '',
    Notes: '',
    'Tax exempt': 'No',
    Archived: 'No',
  };
  expect(
    table('customers.csv').sort((a, b) => a.Address.localeCompare(b.Address)),
  ).toEqual([
    {
      ...customer,
      Address: '418 Alder St, Columbus, OH 43215',
      Latitude: '39.9',
      Longitude: '-83.1',
    },
    {
      ...customer,
      Address: '7 Peña Ct, Boston, MA 02108',
      Latitude: '',
      Longitude: '',
    },
  ]);
  expect(table('records/payments.csv')).toMatchObject([
    {
      Document: '1',
      'Amount ($)': '154.00',
      At: '2026-07-01 20:30:00',
      Day: '2026-07-01',
    },
  ]);
  expect(table('records/jobs.csv')).toMatchObject([
    {
      Customer: "'=1+1",
      Notes: 'Sent https://example.com/pay/…, "twice"\nfor $154',
    },
  ]);
});

test('a table longer than a page comes whole, with no row twice', async () => {
  const { owner } = await signUpShop(full.server);
  const names = Array.from(
    { length: pageRows + 1 },
    (_, index) => `Customer ${index}`,
  );
  const intents = names.map(name =>
    addCustomer.with({ id: randomUUID(), name }),
  );
  await owner.save(...intents.slice(0, 600));
  await owner.save(...intents.slice(600));
  const { table } = await exportedBy(owner);
  for (const path of ['customers.csv', 'records/customers.csv'])
    expect(
      table(path)
        .map(row => row.Name)
        .sort(),
    ).toEqual(names.sort());
});

test('another shop can import the customer list', async () => {
  const [from, to] = [
    await signUpShop(full.server),
    await signUpShop(full.server),
  ];
  const { customerId } = (await from.book({}, { lat: 39.9, lng: -83.1 })).ids;
  await from.owner.save(
    editCustomer.with({
      id: customerId,
      phones: ['+16145550142', '+16145550143'],
      email: 'm@example.com',
      notes: 'Dog; gate "4"',
      taxExempt: true,
    }),
    addAddress.with({
      id: randomUUID(),
      customerId,
      line: '7 Beacon St, Boston, MA 02108',
    }),
    addCustomer.with({
      id: randomUUID(),
      name: 'Nguyễn Văn An',
      archived: true,
    }),
  );
  const listOf = async ({ owner }: TestShop) =>
    (await exportedBy(owner)).files['customers.csv'];
  const list = await listOf(from);

  expect((await to.owner.post('/imports/customers', list)).body).toMatchObject({
    created: 2,
    problems: [],
  });
  expect(
    String(await listOf(to))
      .split('\n')
      .sort(),
  ).toEqual(String(list).split('\n').sort());
});

test('every file shows the same moment, though the shop works on between the reads', async () => {
  const shop = await signUpShop(full.server);
  const { owner } = shop;
  const invoice = await shop.bill({ jobId: (await shop.book()).id });
  let passerBy = await shop.book();
  let paid = 0;
  const read = async work => {
    await owner.save(
      cash(invoice.id, 100),
      deleteCustomer.with({ id: passerBy.ids.customerId }),
    );
    paid += 1;
    passerBy = await shop.book();
    return asPerson(full.server.services.database, owner.user, work);
  };

  const tables: Record<string, any[]> = {};
  const files = filesOf(read, shopOf(await owner.rows()), owner.user);
  let paidByThen = 0;
  for await (const { path, content } of files) {
    tables[path] = rowsIn(await buffer(Readable.from(content)));
    paidByThen = paid;
  }

  const column = (table: string, heading: string) =>
    tables[`records/${table}.csv`].map(row => row[heading]).sort();
  expect(column('payments', 'ID')).toHaveLength(paidByThen);
  expect(column('documents', 'Paid ($)')).toEqual([`${paidByThen}.00`]);
  expect(tables['customers.csv']).toHaveLength(2);
  for (const table of ['jobs', 'addresses'])
    expect(column(table, 'Customer ID')).toEqual(column('customers', 'ID'));
  expect(column('customers', 'ID')).toHaveLength(2);
});

test('a slow export is never silent for long', async () => {
  const { owner } = await signUpShop(full.server);
  const shop = shopOf(await owner.rows());
  let now = Date.now();
  let [heardAt, longestSilenceMs] = [now, 0];
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
  const slowRead = work => {
    now += 1000;
    return asPerson<any>(full.server.services.database, owner.user, work);
  };
  const phone = new Writable({
    write(_chunk, _encoding, done) {
      longestSilenceMs = Math.max(longestSilenceMs, now - heardAt);
      heardAt = now;
      done();
    },
  });
  const start = now;
  await writeZip(filesOf(slowRead, shop, owner.user), phone).finally(() =>
    clock.mockRestore(),
  );
  expect(now - start).toBeGreaterThan(20_000);
  expect(longestSilenceMs).toBeLessThan(5000);
});

test('nothing is read ahead of a stalled client, and reading stops when it leaves', async () => {
  let [taken, isClosed] = [0, false];
  async function* photos() {
    try {
      for (;;)
        yield {
          path: `${++taken}.jpg`,
          content: [randomBytes(200_000)],
          isCompressed: true,
        };
    } finally {
      isClosed = true;
    }
  }
  const stalled = new Writable({ write() {} });
  const writing = writeZip(photos(), stalled);
  await exportedBy((await signUpShop(full.server)).owner);
  expect(taken).toBeLessThan(5);

  stalled.destroy();
  await writing;
  expect(isClosed).toBe(true);
});
