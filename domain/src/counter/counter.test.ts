import { randomUUID } from 'node:crypto';
import {
  addDays,
  awaitsInvoice,
  editJob,
  Job,
  jobsReadyToBook,
  Part,
  saleOf,
} from '@pilotlight/domain';
import { Books, charge } from '../../../test/support/books';
import { moved, partLine, sold, stocked } from '../../../test/support/stock';

function counter(onHand: number) {
  const shop = new Books();
  const partId = shop.add(stocked(onHand));
  return {
    shop,
    partId,
    delivery: { customerId: shop.job.ids.customerId, fulfillment: 'delivery' },
    ringUp: () => shop.bill({}, [partLine(partId, 2)]).id,
    left: () => shop.rows.find(Part, partId).onHand,
    jobOf: (id: string) =>
      shop.rows.find(Job, saleOf(shop.rows, id).deliveryJobId),
  };
}

it('sells to a walk-in on an open invoice, once, and never as a technician', () => {
  const { shop, ringUp, left } = counter(3);
  const id = ringUp();
  expect(() => shop.add(sold(id), shop.tech)).toThrow('permission');
  expect(() => shop.add(sold(id, { fulfillment: 'delivery' }))).toThrow(
    'needs a customer',
  );
  shop.add(sold(id));
  expect([shop.owedCents, left()]).toEqual([10_800, 1]);
  expect(() => shop.add(sold(id))).toThrow('already recorded');
});

it('books a delivery that needs no invoice of its own', () => {
  const { shop, ringUp, delivery, jobOf } = counter(3);
  const id = ringUp();
  shop.add(sold(id, delivery));
  expect(jobOf(id)).toMatchObject({
    jobType: 'Delivery',
    status: 'Requested',
    date: addDays(shop.today, 1),
    addressId: shop.job.ids.addressId,
    problem: 'Deliver 2 × Drain pump',
  });
  shop.add(editJob.with({ id: jobOf(id).id, status: 'Completed' }));
  expect(awaitsInvoice(jobOf(id))).toBe(false);
});

it.each(['before', 'after'])(
  'holds a delivery for goods that ran out, billed %s the sale',
  order => {
    const { shop, partId, ringUp, delivery, jobOf } = counter(1);
    const id = order === 'before' ? ringUp() : randomUUID();
    shop.add(sold(id, delivery));
    if (order === 'after') shop.add(charge(id, partLine(partId, 2)));
    expect(jobOf(id).status).toBe('NeedsParts');
    shop.add(moved('receive', partId, 1));
    expect(jobsReadyToBook(shop.rows)).toEqual([jobOf(id)]);
  },
);

it('cancels the delivery and restocks when the sale is voided', () => {
  const { shop, ringUp, delivery, jobOf, left } = counter(3);
  const id = ringUp();
  shop.add(sold(id, delivery));
  shop.edit(id, { status: 'Void', voidReason: 'Changed their mind' });
  expect([jobOf(id).status, left()]).toEqual(['Canceled', 3]);
});
