import { randomUUID } from 'node:crypto';
import {
  addAppliance,
  Address,
  Alert,
  Appliance,
  Customer,
  CustomerDirectory,
  Document,
  isSelfBooked,
  Job,
  requestVisit,
  settleDuplicate,
  suggestedMatches,
  survivingCustomerId,
  theShop,
  visitRequest,
} from '@pilotlight/domain';
import { ShopInMemory } from '../../../test/support/shopInMemory';

/** Marisol Peña, who has a Whirlpool washer at 418 Alder St, books online. */
function returningOnline(typed: object = {}) {
  const shop = new ShopInMemory();
  const known = shop.book({ status: 'Completed' }).ids;
  const request = visitRequest.parse({
    name: 'marisol pena',
    phone: '614-555-0142',
    email: 'm@example.com',
    address: '418 Alder Street',
    lat: 40,
    lng: -83,
    type: 'Washer',
    brand: '',
    problem: 'Leaks',
    when: '2027-01-12/AM',
    ...typed,
  });
  const job = shop.change(theShop, change =>
    requestVisit(change, randomUUID(), request),
  );
  return {
    shop,
    known,
    job,
    answer: (values: object = {}, actor = shop.owner) =>
      shop.save(
        actor,
        settleDuplicate.with({
          id: randomUUID(),
          duplicateId: job.customerId,
          existingId: known.customerId,
          same: true,
          ...values,
        }),
      ),
    suggestionsFor: (id: string) =>
      suggestedMatches(
        shop.rows,
        new CustomerDirectory().follow(shop.rows),
        shop.rows.find(Customer, id),
      ),
  };
}

test('the newcomer is suggested as a match until someone says no', () => {
  const { shop, known, job, answer, suggestionsFor } = returningOnline();
  expect([
    isSelfBooked(shop.rows, job.customerId),
    isSelfBooked(shop.rows, known.customerId),
  ]).toEqual([true, false]);
  expect(suggestionsFor(job.customerId)).toMatchObject([
    {
      customer: { id: known.customerId },
      shares: ['phone number', 'address', 'name'],
    },
  ]);
  expect(suggestionsFor(known.customerId)).toEqual([]);

  answer({ same: false });
  expect(suggestionsFor(job.customerId)).toEqual([]);
  expect(shop.rows.all(Customer)).toHaveLength(2);
});

test('a merge puts the job on the known address and appliance, and keeps what is new about them', () => {
  const { shop, known, job, answer } = returningOnline();
  answer();
  expect(shop.rows.find(Job, job.id)).toMatchObject({
    ...known,
    status: 'Requested',
    source: 'booking',
  });
  expect(shop.rows.all(Customer)).toMatchObject([
    {
      name: 'Marisol Peña',
      phones: ['+16145550142'],
      email: 'm@example.com',
      notes: '',
    },
  ]);
  expect(shop.rows.all(Address)).toMatchObject([
    { line: '418 Alder St, Columbus, OH 43215', lat: 40, lng: -83 },
  ]);
  expect(shop.rows.all(Appliance)).toMatchObject([
    { brand: 'Whirlpool', serial: 'C81234567' },
  ]);
  expect(shop.rows.where(Alert, 'recordId', job.id)).toMatchObject([
    { customerId: known.customerId },
  ]);
  expect(survivingCustomerId(shop.rows, job.customerId)).toBe(known.customerId);
});

test.each([
  [{ type: 'Dryer' }, 1],
  [{ brand: 'LG' }, 1],
  [{ address: '418 Alder St Apt 2' }, 2],
])('%j is copied over, under a new id', (typed, addresses) => {
  const { shop, known, job, answer } = returningOnline(typed);
  answer();
  const { applianceId, addressId } = shop.rows.find(Job, job.id);
  expect([job.applianceId, known.applianceId]).not.toContain(applianceId);
  expect(shop.rows.find(Appliance, applianceId)).toMatchObject({
    customerId: known.customerId,
    addressId,
  });
  expect(shop.rows.all(Appliance)).toHaveLength(2);
  expect(shop.rows.where(Address, 'customerId', known.customerId)).toHaveLength(
    addresses,
  );
  expect(shop.rows.find(Address, job.addressId)).toBeUndefined();
});

test('it does not guess between two washers', () => {
  const { shop, known, answer } = returningOnline();
  shop.save(
    shop.owner,
    addAppliance.with({
      ...known,
      id: randomUUID(),
      type: 'Washer',
      brand: 'GE',
    }),
  );
  answer();
  expect(shop.rows.all(Appliance)).toHaveLength(3);
});

test('another name and number are not lost', () => {
  const { shop, answer } = returningOnline({
    name: 'Luis Peña',
    phone: '614 555 0199',
  });
  answer();
  expect(shop.rows.all(Customer)).toMatchObject([
    {
      name: 'Marisol Peña',
      phones: ['+16145550142', '+16145550199'],
      notes: 'Also booked as Luis Peña',
    },
  ]);
});

test('invoices and jobs that they pay for follow, but only for someone who may see invoices', () => {
  const { shop, known, job, answer } = returningOnline();
  const invoice = shop.bill({ jobId: job.id });
  const tenant = shop.book(
    { billToId: job.customerId },
    { name: 'Tess Tenant' },
  );
  const own = shop.book({ ...known, billToId: job.customerId });

  expect(() =>
    answer({}, shop.hire('tech', { permissions: ['seeAllJobs', 'dispatch'] })),
  ).toThrow('all invoices');
  answer();
  expect(shop.rows.find(Document, invoice.id)).toMatchObject({
    customerId: known.customerId,
    totalCents: 15_400,
  });
  expect(
    [tenant, own].map(({ id }) => shop.rows.find(Job, id).billToId),
  ).toEqual([known.customerId, null]);
});

test('a merge made twice, either way round, is made once, and a contrary answer is refused', () => {
  const { shop, known, job, answer } = returningOnline();
  answer();
  answer();
  answer({ duplicateId: known.customerId, existingId: job.customerId });
  expect(shop.rows.all(Customer)).toMatchObject([{ id: known.customerId }]);
  expect(() => answer({ same: false })).toThrow('already merged');
  expect(() => answer({ duplicateId: known.customerId })).toThrow(
    'another customer',
  );
});
