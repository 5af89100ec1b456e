import { randomUUID } from 'node:crypto';
import {
  bookJob,
  deleteCustomer,
  Document,
  editJob,
  Job,
} from '@pilotlight/domain';
import { queued } from '../../../test/support/account';
import { cash } from '../../../test/support/books';
import { serverForThisFile } from '../../../test/support/server';
import { newHousehold, signUpShop } from '../../../test/support/shop';

const server = serverForThisFile();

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

  it('judges a long batch as if its items had come one by one', async () => {
    const shop = await signUpShop(server);
    const invoice = await shop.bill();
    const { ids, intents } = newHousehold();
    const payments = Array.from({ length: 400 }, () =>
      queued(cash(invoice.id, 10)),
    );
    const { cursor } = await shop.owner.pull();
    await shop.owner.save(
      ...intents,
      ...payments,
      payments[0],
      deleteCustomer.with({ id: ids.customerId }),
    );

    const { changes, receipts } = await shop.owner.pull(cursor);
    expect(changes.document).toMatchObject([{ paidCents: 4000 }]);
    expect(changes.payment).toHaveLength(400);
    expect([changes.customer, changes.address]).toEqual([undefined, undefined]);
    expect(receipts).toHaveLength(intents.length + 401);
  });
});
