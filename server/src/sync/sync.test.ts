import { randomUUID } from 'node:crypto';
import {
  addCustomer,
  addDays,
  addJobNote,
  bookJob,
  Customer,
  deleteCustomer,
  Document,
  editJob,
  Job,
  JobNote,
} from '@pilotlight/domain';
import { queued } from '../../../test/support/account';
import { cash } from '../../../test/support/books';
import { serverForThisFile } from '../../../test/support/server';
import {
  newDocument,
  newHousehold,
  signUpShop,
} from '../../../test/support/shop';

const server = serverForThisFile();

const idsIn = (rows = []) => rows.map(row => row.id).sort();
const customerNamed = name => addCustomer.with({ id: randomUUID(), name });

/** A job that was done, noted and paid a year ago. */
async function oldJob(shop, { paid = true } = {}) {
  const date = addDays(shop.today, -365);
  const { ids, intents } = newHousehold();
  const [id, noteId] = [randomUUID(), randomUUID()];
  const invoice = newDocument({ jobId: id, status: 'Open' });
  const history = [
    ...intents,
    bookJob.with({ id, ...ids, date, window: 'AM', status: 'Completed' }),
    addJobNote.with({
      id: noteId,
      jobId: id,
      text: 'Cleared a sock from the pump',
    }),
    ...invoice.intents,
    ...(paid ? [cash(invoice.id, 15_400)] : []),
  ];
  await shop.owner.save(
    ...history.map(intent => queued(intent, `${date}T16:00:00Z`)),
  );
  return { id, ids, noteId, invoice };
}

describe('pulling', () => {
  it('starts with a reset, and then sends only what changed, with its receipt', async () => {
    const { owner } = await signUpShop(server);
    const first = await owner.pull();
    expect(first).toMatchObject({
      reset: true,
      more: false,
      changes: { shop: [{ name: 'Northside Appliance' }] },
    });

    const item = queued(customerNamed('Ada'));
    await owner.save(item);
    const next = await owner.pull(first.cursor);
    expect(next).toMatchObject({
      reset: false,
      receipts: [{ id: item.id, status: 200 }],
    });
    expect(Object.keys(next.changes)).toEqual(['customer']);
    expect((await owner.pull(next.cursor)).changes).toEqual({});
  });

  it('misses nothing that changes between pages', async () => {
    const { owner } = await signUpShop(server);
    const intents = Array.from({ length: 12 }, (_, index) =>
      customerNamed(`Before ${index}`),
    );
    await owner.save(...intents);
    const seen = new Set();
    for (let page = { cursor: '', more: true }; page.more;) {
      if (intents.length < 17) {
        intents.push(customerNamed('During'));
        await owner.save(intents.at(-1));
      }
      page = await owner.pull(page.cursor, '&limit=4');
      page.changes.customer?.forEach(row => seen.add(row.id));
    }
    expect([...seen].sort()).toEqual(
      idsIn(intents.map(intent => intent.payload)),
    );
  });

  it('misses nothing with many writers at once', async () => {
    const { owner } = await signUpShop(server);
    let page = await owner.pull();
    const writes = Promise.all(
      Array.from({ length: 40 }, () => owner.save(customerNamed('Racer'))),
    );
    const seen = new Set();
    while (seen.size < 40) {
      page = await owner.pull(page.cursor, '&wait=10');
      expect(page.changes.customer.length).toBeGreaterThan(0);
      page.changes.customer.forEach(row => seen.add(row.id));
    }
    await writes;
  });

  it.each(['nonsense', '999999.aaaaaaaa.bbbbbbbb'])(
    'answers the unknown cursor %s with a reset',
    async cursor => {
      const { owner } = await signUpShop(server);
      expect((await owner.pull(cursor)).reset).toBe(true);
    },
  );

  it('resets when permissions change, and fails a held pull at once', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const { cursor } = await tech.pull();
    const held = tech.get(`/sync?since=${cursor}&wait=10`);
    await shop.owner.patch(`/users/${tech.id}`, { permissions: [] });
    expect((await held).status).toBe(401);

    await tech.refresh();
    const page = await tech.pull(cursor);
    expect(page.reset).toBe(true);
    expect(page.changes.taxRate).toBeUndefined();
  });

  it('tells of a deleted customer and all that went with them', async () => {
    const shop = await signUpShop(server);
    const { id, ids } = await shop.book();
    const { cursor } = await shop.owner.pull();
    await shop.owner.save(deleteCustomer.with({ id: ids.customerId }));
    expect((await shop.owner.pull(cursor)).removed).toEqual({
      customer: [ids.customerId],
      address: [ids.addressId],
      appliance: [ids.applianceId],
      job: [id],
    });
  });
});

describe('the working set', () => {
  it('leaves out settled old work, keeps unpaid old work, and serves the rest on demand', async () => {
    const shop = await signUpShop(server);
    const [settled, unpaid] = [
      await oldJob(shop),
      await oldJob(shop, { paid: false }),
    ];
    const rows = await shop.owner.rows();
    expect(idsIn(rows.all(Job))).toEqual([unpaid.id]);
    expect(idsIn(rows.all(JobNote))).toEqual([unpaid.noteId]);
    expect(rows.all(Customer)).toHaveLength(2);

    const { records } = (
      await shop.owner.get(
        `/records/job?field=customerId&value=${settled.ids.customerId}`,
      )
    ).body;
    expect(idsIn(records.lineItem)).toEqual(
      [...settled.invoice.lineIds].sort(),
    );
    expect(records.payment).toHaveLength(1);
  });

  it('brings a whole group back when any of it changes', async () => {
    const shop = await signUpShop(server);
    const old = await oldJob(shop);
    const { cursor } = await shop.owner.pull();
    await shop.owner.save(cash(old.invoice.id, 100));
    const { changes } = await shop.owner.pull(cursor);
    expect(
      [changes.job, changes.jobNote, changes.lineItem, changes.payment].map(
        rows => rows.length,
      ),
    ).toEqual([1, 1, 2, 2]);
  });

  it('gives a technician the earlier visits with a job, without prices, and takes it all back', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const old = await oldJob(shop);
    const job = await shop.book(old.ids);
    const empty = await tech.pull();
    expect(empty.changes.customer).toBeUndefined();

    await shop.owner.save(editJob.with({ id: job.id, techId: tech.id }));
    const given = await tech.pull(empty.cursor);
    expect(Object.keys(given.changes).sort()).toEqual([
      'address',
      'appliance',
      'customer',
      'job',
      'jobNote',
      'visit',
    ]);
    expect(idsIn(given.changes.job)).toEqual([job.id, old.id].sort());

    await shop.owner.save(editJob.with({ id: job.id, techId: null }));
    const taken = await tech.pull(given.cursor);
    expect(taken.changes).toEqual({});
    for (const [entity, rows] of Object.entries(given.changes))
      expect(taken.removed[entity].sort()).toEqual(idsIn(rows));
  });
});

describe('the outbox', () => {
  it('goes on after a refused item, and judges that item afresh', async () => {
    const shop = await signUpShop(server);
    const { ids, intents } = newHousehold();
    const job = queued(
      bookJob.with({
        id: randomUUID(),
        ...ids,
        date: shop.today,
        window: 'AM',
      }),
    );
    const results = await shop.owner.send(job, ...intents);
    expect(results.map(result => result.status)).toEqual([404, 200, 200, 200]);
    expect(results[0].error.message).toBe('That customer was not found.');
    expect(await shop.owner.send(job)).toEqual([{ id: job.id, status: 200 }]);
  });

  it('counts a payment once however it is repeated, and acknowledges each repeat', async () => {
    const shop = await signUpShop(server);
    const invoice = await shop.bill();
    const item = queued(cash(invoice.id, 5000));
    await Promise.all([shop.owner.save(item, item), shop.owner.save(item)]);
    const { cursor } = await shop.owner.pull();
    await shop.owner.save(item);
    expect(await shop.owner.pull(cursor)).toMatchObject({
      receipts: [{ id: item.id }],
    });
    expect(
      (await shop.owner.send({ ...item, id: randomUUID() }))[0].status,
    ).toBe(409);
    expect((await shop.owner.rows()).find(Document, invoice.id)).toMatchObject({
      paidCents: 5000,
      status: 'PartiallyPaid',
    });
  });

  it('merges by field, moves an appointment as one, and keeps the loser in the history', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const minutesAgo = minutes =>
      new Date(Date.now() - minutes * 60_000).toISOString();
    const { ids, intents } = newHousehold();
    const id = randomUUID();
    const booking = bookJob.with({
      id,
      ...ids,
      techId: tech.id,
      date: shop.today,
      window: 'AM',
    });
    await shop.owner.save(
      ...[...intents, booking].map(intent => queued(intent, minutesAgo(30))),
    );

    await shop.owner.save(
      queued(
        editJob.with({ id, window: 'PM', problem: 'Newer' }),
        minutesAgo(10),
      ),
    );
    await tech.save(
      queued(
        editJob.with({ id, notes: 'Dog in yard', problem: 'Older' }),
        minutesAgo(20),
      ),
    );
    await shop.owner.save(
      queued(editJob.with({ id, date: '2030-01-01' }), minutesAgo(15)),
    );
    expect((await tech.rows()).find(Job, id)).toMatchObject({
      date: shop.today,
      window: 'PM',
      problem: 'Newer',
      notes: 'Dog in yard',
    });

    const { rows } = await server.services.database.pool.query(
      'select overruled from history where row_id = $1 and overruled is not null order by seq',
      [id],
    );
    expect(rows).toEqual([
      { overruled: { problem: 'Older' } },
      { overruled: { date: '2030-01-01' } },
    ]);
  });

  it('does not let a clock that runs ahead win for ever', async () => {
    const shop = await signUpShop(server);
    const { id } = await shop.book();
    await shop.owner.save(
      queued(
        editJob.with({ id, notes: 'From the future' }),
        '2099-01-01T00:00:00Z',
      ),
    );
    await shop.owner.save(editJob.with({ id, notes: 'Later, really' }));
    expect((await shop.owner.rows()).find(Job, id).notes).toBe('Later, really');
  });
});
