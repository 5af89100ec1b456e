import { randomUUID } from 'node:crypto';
import {
  addDays,
  addJobNote,
  bookJob,
  Customer,
  Document,
  editJob,
  Job,
  JobNote,
} from '@pilotlight/domain';
import { queued } from '../../../test/support/account';
import { cash, charge } from '../../../test/support/books';
import { serverForThisFile } from '../../../test/support/server';
import {
  newDocument,
  newHousehold,
  repairLines,
  signUpShop,
} from '../../../test/support/shop';
import { onBehalfOf, shelveSettled } from '../store';
import { tidyShop } from './tasks';

const server = serverForThisFile();

const idsIn = (rows = []) => rows.map(row => row.id).sort();

/** A job that was done, noted and paid a year ago. */
async function oldJob(shop, { paid = true, techId = null } = {}) {
  const date = addDays(shop.today, -365);
  const { ids, intents } = newHousehold();
  const [id, noteId] = [randomUUID(), randomUUID()];
  const invoice = newDocument({ jobId: id, status: 'Open' });
  const history = [
    ...intents,
    bookJob.with({
      id,
      ...ids,
      techId,
      date,
      window: 'AM',
      status: 'Completed',
    }),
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

  it('keeps a technician’s old job off their device while only a colleague is back on its appliance', async () => {
    const shop = await signUpShop(server);
    const [tech, colleague] = [
      await shop.hire('tech'),
      await shop.hire('tech'),
    ];
    const old = await oldJob(shop, { techId: tech.id });
    const start = await tech.pull();
    const job = await shop.book({ ...old.ids, techId: colleague.id });
    const untouched = await tech.pull(start.cursor);
    expect(untouched.changes).toEqual({});

    await shop.owner.save(editJob.with({ id: job.id, techId: tech.id }));
    const given = await tech.pull(untouched.cursor);
    expect(idsIn(given.changes.job)).toEqual([job.id, old.id].sort());
    expect(given.changes.document).toBeUndefined();
    const { records } = (await tech.get(`/records/job?value=${old.id}`)).body;
    expect(idsIn(records.document)).toEqual([old.invoice.id]);

    await shop.owner.save(editJob.with({ id: job.id, techId: colleague.id }));
    const taken = await tech.pull(given.cursor);
    for (const [entity, rows] of Object.entries(given.changes))
      expect(taken.removed[entity].sort()).toEqual(idsIn(rows));
  });

  it.each([
    [
      'it is reopened',
      old => editJob.with({ id: old.id, status: 'Scheduled' }),
    ],
    ['its bill goes up', old => charge(old.invoice.id, repairLines[0])],
    [
      'it gets a note',
      old =>
        addJobNote.with({
          id: randomUUID(),
          jobId: old.id,
          text: 'Called back',
        }),
    ],
  ])('gives that old job back whole when %s', async (_, deed) => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const old = await oldJob(shop, { techId: tech.id });
    await shop.book(old.ids);
    const { cursor } = await tech.pull();
    await shop.owner.save(deed(old));
    await tidyShop.run({ shopId: shop.id }, server.services);
    const { changes } = await tech.pull(cursor);
    expect(
      [changes.customer, changes.document].map(rows => idsIn(rows)),
    ).toEqual([[old.ids.customerId], [old.invoice.id]]);
    expect(idsIn(changes.job)).toContain(old.id);
  });

  it('takes a job off its technician as it ages, though a later job keeps it on the owner’s device', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const done = await shop.book({
      techId: tech.id,
      status: 'Completed',
    });
    const invoice = await shop.bill({ jobId: done.id });
    await shop.owner.save(cash(invoice.id, 15_400));
    await shop.book(done.ids);
    const { cursor } = await tech.pull();

    await server.services.writer.locked(onBehalfOf(shop.id), ({ commit }) =>
      shelveSettled(commit, new Date(addDays(shop.today, 9))),
    );
    expect((await tech.pull(cursor)).removed.job).toContain(done.id);
    expect((await tech.rows()).all(Customer)).toEqual([]);
    expect(idsIn((await shop.owner.rows()).all(Document))).toEqual([
      invoice.id,
    ]);
  });

  it('keeps a customer whom another of the technician’s jobs still names', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const own = await shop.book({ techId: tech.id });
    await shop.book({ techId: tech.id, billToId: own.ids.customerId });
    const { cursor } = await tech.pull();
    await shop.owner.save(editJob.with({ id: own.id, techId: null }));
    expect((await tech.pull(cursor)).removed).toEqual({
      job: [own.id],
      address: [own.ids.addressId],
      appliance: [own.ids.applianceId],
    });
  });
});
