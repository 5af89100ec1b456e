import { randomUUID } from 'node:crypto';
import { Books, cash, charge } from '../../../test/support/books';
import { addCustomer } from '../customers';
import { editJob } from '../jobs';
import { coverNote } from '../sending';
import { editShop, shopOf } from '../shop';
import {
  amountAskedFor,
  Document,
  documentMatcher,
  documentToCarryOn,
  invoiceIdFor,
  isOverdue,
  startDocument,
} from '.';

test('a draft owes nothing until it is sent or paid, and then falls due by the shop’s terms', () => {
  const books = new Books();
  books.add(editShop.with({ id: shopOf(books.rows).id, termsDays: 30 }));
  const { id } = books.invoice(undefined, { status: 'Draft' });
  expect(books.owedCents).toBe(0);
  books.edit(id, { status: 'Sent' });
  expect(books.document(id)).toMatchObject({
    status: 'Open',
    issuedOn: '2027-01-11',
    dueOn: '2027-02-10',
  });
  expect(books.owedCents).toBe(15_400);
});

test('an accepted repair is not overdue while it waits for parts, and falls due once it is done', () => {
  const books = new Books();
  const estimate = books.invoice(undefined, { kind: 'estimate' });
  const id = invoiceIdFor(estimate.id);
  const mark = status =>
    books.add(editJob.with({ id: books.job.id, status }), books.tech);
  books.edit(estimate.id, { status: 'Accepted' });
  books.add(cash(id, 5000));
  mark('NeedsParts');
  expect(books.owedCents).toBe(10_400);
  expect(isOverdue(books.document(id), '2027-01-25')).toBe(false);

  books.now = '2027-01-25T18:00:00.000Z';
  mark('Completed');
  expect(books.document(id).dueOn).toBe('2027-01-25');
  expect(isOverdue(books.document(id), '2027-01-26')).toBe(true);
});

test('a landlord’s message says which home the bill is for', () => {
  const books = new Books();
  const customerId = books.add(
    addCustomer.with({ id: randomUUID(), name: 'Oakline Rentals', phones: [] }),
  );
  const lead = ({ id }) =>
    coverNote(books.rows, books.document(id), { url: null }).lead;
  expect(lead(books.invoice(undefined, { customerId }))).toContain(
    '418 Alder St',
  );
  expect(lead(books.invoice())).not.toContain('Alder');
});

test('$154 with $50 paid stays partly paid when sent again, and asks for $104', () => {
  const books = new Books();
  const { id } = books.invoice();
  books.add(cash(id, 5000));
  books.edit(id, { status: 'Sent' });
  expect(books.document(id).status).toBe('PartiallyPaid');
  expect(amountAskedFor(books.document(id))).toBe(10_400);
});

test('a raised total moves Paid back to partly paid', () => {
  const books = new Books();
  const { id } = books.invoice();
  books.add(cash(id, 15_400));
  books.add(charge(id, { category: 'trip', unitCents: 2500 }));
  expect(books.document(id)).toMatchObject({
    status: 'PartiallyPaid',
    balanceCents: 2500,
  });
});

test('an estimate is never owed, and makes one invoice however many accept it', () => {
  const books = new Books();
  const { id } = books.invoice([{ category: 'labor', unitCents: 40_000 }], {
    kind: 'estimate',
  });
  books.edit(id, { discount: { pct: 25 } });
  expect([books.owedCents, amountAskedFor(books.document(id))]).toEqual([0, 0]);

  books.edit(
    id,
    { status: 'Accepted', acceptedBy: 'Marisol Peña' },
    books.tech,
  );
  books.edit(id, { status: 'Accepted' });
  expect(books.rows.all(Document)).toHaveLength(2);
  expect(books.document(id).acceptedBy).toBe('Marisol Peña');
  expect(books.lines(invoiceIdFor(id)).map(line => line.unitCents)).toEqual([
    40_000, -10_000,
  ]);
  expect(books.owedCents).toBe(30_000);
  expect(() => books.edit(id, { status: 'Declined' })).toThrow(
    /already accepted/,
  );
  expect(() =>
    books.add(charge(id, { category: 'trip', unitCents: 1 })),
  ).toThrow(/Change its invoice/);
});

test('voiding needs the permission, a reason and net payments of zero', () => {
  const books = new Books();
  const [unpaid, paid] = [books.invoice().id, books.invoice().id];
  const voiding = { status: 'Void', voidReason: 'Written twice' };
  books.add(cash(paid, 100));
  expect(() => books.edit(unpaid, voiding, books.tech)).toThrow(
    /Void invoices/,
  );
  expect(() => books.edit(unpaid, { status: 'Void' })).toThrow(/reason/);
  expect(() => books.edit(paid, voiding)).toThrow(/Refund them/);
  books.edit(unpaid, voiding);
  expect(books.owedCents).toBe(15_300);
  expect(() =>
    books.add(charge(unpaid, { category: 'trip', unitCents: 1 })),
  ).toThrow(/void invoice cannot/);
});

test('another payer brings their tax exemption, and only the office may choose a stranger', () => {
  const books = new Books();
  const church = books.add(
    addCustomer.with({
      id: randomUUID(),
      name: 'St. Brendan’s',
      taxExempt: true,
    }),
  );
  const { id } = books.invoice();
  expect(() => books.edit(id, { customerId: church }, books.tech)).toThrow(
    /all invoices/,
  );
  books.edit(id, { customerId: church });
  expect(books.document(id).totalCents).toBe(15_000);
  books.edit(id, { customerId: books.job.ids.customerId }, books.tech);
  expect(books.document(id).totalCents).toBe(15_400);
});

test('numbers run on without a gap past a refused document, and a copy gets its own', () => {
  const books = new Books();
  const first = books.invoice().id;
  const copying = startDocument.with({ id: randomUUID(), copyOfId: first });
  expect(() => books.add(copying, books.tech)).toThrow(/all invoices/);
  expect(() =>
    books.add(startDocument.with({ id: randomUUID() }), books.tech),
  ).toThrow(/your own jobs/);
  expect(books.document(books.add(copying))).toMatchObject({
    number: 2,
    status: 'Draft',
    totalCents: 15_400,
  });
});

test('billing a job carries on from its estimate or repair invoice, but not from a paid service call', () => {
  const books = new Books();
  const carriesOnAt = () => documentToCarryOn(books.rows, books.job.id)?.id;
  books.add(
    cash(
      books.invoice([{ category: 'serviceCall', unitCents: 9500 }]).id,
      9500,
    ),
  );
  expect(carriesOnAt()).toBeUndefined();
  const { id } = books.invoice(undefined, { kind: 'estimate' });
  expect(carriesOnAt()).toBe(id);
  books.edit(id, { status: 'Accepted' });
  expect(carriesOnAt()).toBe(invoiceIdFor(id));
  books.add(cash(invoiceIdFor(id), 15_400));
  expect(carriesOnAt()).toBe(invoiceIdFor(id));
});

test.each([
  ['pena mari', true],
  ['#0001', true],
  ['$154', true],
  ['', true],
  ['2', false],
  ['marisol smith', false],
])('searching for “%s” finds the invoice: %s', (typed, isFound) => {
  const books = new Books();
  expect(
    documentMatcher(typed)(books.document(books.invoice().id), 'Marisol Peña'),
  ).toBe(isFound);
});
