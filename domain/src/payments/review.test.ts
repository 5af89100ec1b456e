import { randomUUID } from 'node:crypto';
import { Books, cash, charge, refund } from '../../../test/support/books';
import { newDocument } from '../../../test/support/shop';
import { defaultPermissions, theShop } from '../access';
import { deleteLine, editLine } from '../invoices';
import { editJob } from '../jobs';
import { editPerson, User } from '../people';
import { applyPayment, reissue } from '.';

const offline = { recordedOffline: true };
const trip = { category: 'trip', unitCents: 2500 };

test('$154 in cash offline, after the customer paid the link, is kept as a credit to review', () => {
  const books = new Books();
  const { id } = books.invoice();
  books.add(cash(id, 15_400, { method: 'card' }));
  const paymentId = books.add(cash(id, 15_400, offline), books.tech);
  expect(books.document(id)).toMatchObject({
    status: 'Paid',
    balanceCents: -15_400,
  });
  expect([books.toReview, books.owedCents, books.takings().net.cents]).toEqual([
    ['overpaid'],
    0,
    30_800,
  ]);
  books.add(refund(paymentId));
  expect(books.toReview).toEqual([]);
});

test('an invoice lowered below what was paid is under review for as long as the credit stands', () => {
  const books = new Books();
  const { id, lineIds } = books.invoice();
  books.add(cash(id, 15_400));
  books.add(deleteLine.with({ id: lineIds[1] }), books.tech);
  expect([books.toReview, books.document(id).balanceCents]).toEqual([
    ['lowered'],
    -5400,
  ]);
  books.add(charge(id, { category: 'part', unitCents: 5000 }), books.tech);
  expect(books.toReview).toEqual([]);
});

describe('a payment whose invoice never arrived', () => {
  test('counts in takings, and the office applies it once', () => {
    const books = new Books();
    const id = books.add(cash(randomUUID(), 15_400), books.tech);
    expect([books.toReview, books.takings().net.cents]).toEqual([
      ['noInvoice'],
      15_400,
    ]);

    const applyTo = (values: object = {}) =>
      applyPayment.with({
        id,
        documentId: books.invoice(undefined, values).id,
      });
    expect(() => books.add(applyTo({ kind: 'estimate' }))).toThrow(
      /Choose an invoice/,
    );
    const applying = applyTo();
    expect(() => books.add(applying, books.tech)).toThrow(/permission/);
    books.save(books.owner, applying, applying);
    expect([
      books.toReview,
      books.owedCents,
      books.takings().net.cents,
    ]).toEqual([[], 0, 15_400]);
    expect(() => books.add(applyTo())).toThrow(/already been applied/);
  });

  test('can be handed back instead', () => {
    const books = new Books();
    books.add(refund(books.add(cash(randomUUID(), 15_400), books.tech)));
    expect([books.toReview, books.takings().net.cents]).toEqual([[], 0]);
  });
});

describe('an invoice voided while its technician had no signal', () => {
  function voided() {
    const books = new Books();
    const invoice = books.invoice();
    books.now = '2027-01-11T18:00:00.000Z';
    books.edit(invoice.id, { status: 'Void', voidReason: 'Customer canceled' });
    return { books, ...invoice };
  }

  test('keeps their lines and their cash, and can be reissued with both', () => {
    const { books, id, lineIds } = voided();
    books.save(
      books.tech,
      charge(id, { ...trip, ...offline }),
      editLine.with({ id: lineIds[0], qty: 2, ...offline }),
      deleteLine.with({ id: lineIds[1], ...offline }),
      cash(id, 22_500, offline),
    );
    expect(books.document(id)).toMatchObject({
      status: 'Void',
      totalCents: 22_500,
      balanceCents: -22_500,
    });
    expect(books.toReview).toEqual(['changedWhileVoid', 'paidWhileVoid']);

    const newId = randomUUID();
    books.save(books.hire('office'), ...reissue(books.rows, id, newId));
    expect(books.document(newId)).toMatchObject({
      status: 'Paid',
      totalCents: 22_500,
      balanceCents: 0,
    });
    expect(books.document(id)).toMatchObject({ status: 'Void', paidCents: 0 });
    expect([books.toReview, books.takings().net.cents]).toEqual([[], 22_500]);
  });

  test('keeps a line that was written first and arrived second', () => {
    const { books, id } = voided();
    books.now = '2027-01-11T17:00:00.000Z';
    books.add(charge(id, trip), books.tech);
    expect([books.toReview, books.owedCents]).toEqual([
      ['changedWhileVoid'],
      0,
    ]);
  });
});

describe('a technician who has been taken off the job', () => {
  function reassigned() {
    const books = new Books();
    const former = books.hire('tech', {
      permissions: [
        ...defaultPermissions('tech'),
        'changePrices',
        'voidInvoices',
      ],
    });
    books.add(editJob.with({ id: books.job.id, techId: former.id }));
    const begun = books.invoice();
    books.add(editJob.with({ id: books.job.id, techId: books.tech.id }));
    return { books, former, begun };
  }

  test('still has their invoice and their $154 kept, under review', () => {
    const { books, former } = reassigned();
    const { id, intents } = newDocument({ jobId: books.job.id });
    books.save(former, ...intents, cash(id, 15_400, offline));
    expect(books.document(id).status).toBe('Paid');
    expect(books.toReview).toEqual(['reassigned', 'reassigned']);
  });

  test('can finish what they had before them, but not alter what the new technician wrote', () => {
    const { books, former, begun } = reassigned();
    const [labor, part] = begun.lineIds;
    const added = books.add(charge(begun.id, trip), books.tech);
    books.add(editLine.with({ id: part, qty: 2 }), books.tech);
    books.edit(begun.id, { note: 'Pump was seized' }, books.tech);
    const theirs = newDocument({ jobId: books.job.id });
    books.save(books.tech, ...theirs.intents);

    const takenOver = /someone else has worked on this/;
    expect(() => books.add(deleteLine.with({ id: added }), former)).toThrow(
      takenOver,
    );
    expect(() =>
      books.add(editLine.with({ id: part, unitCents: 1 }), former),
    ).toThrow(takenOver);
    expect(() => books.add(charge(theirs.id, trip), former)).toThrow(takenOver);
    for (const values of [
      { note: '' },
      { discount: { pct: 100 } },
      { status: 'Void', voidReason: 'Mine' },
    ])
      expect(() => books.edit(begun.id, values, former)).toThrow(takenOver);

    const own = books.add(charge(begun.id, trip), former);
    books.save(
      former,
      editLine.with({ id: own, qty: 2 }),
      editLine.with({ id: labor, qty: 1.5 }),
    );
    expect(books.document(begun.id).totalCents).toBe(
      15_000 + 10_800 + 2500 + 5000,
    );
  });

  test('cannot discount or void a bill to which the new technician has only added a line', () => {
    const { books, former, begun } = reassigned();
    books.add(charge(begun.id, trip), books.tech);
    expect(() =>
      books.edit(begun.id, { discount: { pct: 100 } }, former),
    ).toThrow(/someone else/);
    expect(() =>
      books.edit(begun.id, { status: 'Void', voidReason: 'Mine' }, former),
    ).toThrow(/someone else/);
  });

  test('can write nothing weeks later, and someone never on the job nothing at all', () => {
    const { books, former, begun } = reassigned();
    expect(() => books.add(cash(begun.id, 100), books.hire('tech'))).toThrow(
      /your own jobs/,
    );
    books.now = '2027-02-11T16:00:00.000Z';
    expect(() => books.add(charge(begun.id, trip), former)).toThrow(
      /your own jobs/,
    );
  });
});

test('cash taken offline by someone who had just lost the permission is kept, under review', () => {
  const books = new Books();
  const { id } = books.invoice();
  const tech = books.change(theShop, change =>
    change.patch(User, books.tech.id, {
      permissions: [],
      revokedAt: { takePayments: change.at },
    }),
  );
  expect(() => books.add(cash(id, 15_400), tech)).toThrow(/Take payments/);
  expect(() =>
    books.add(
      cash(id, 15_400, offline),
      books.hire('tech', { permissions: [] }),
    ),
  ).toThrow(/Take payments/);
  books.add(cash(id, 15_400, offline), tech);
  expect([books.document(id).status, books.toReview]).toEqual([
    'Paid',
    ['notPermitted'],
  ]);
});

test('cash taken at the counter is kept, though its taker has since lost the invoices', () => {
  const books = new Books();
  const clerk = books.hire('office');
  const { id } = books.bill();
  books.add(editPerson.with({ id: clerk.id, role: 'tech' }));
  books.add(cash(id, 15_400, offline), books.rows.find(User, clerk.id));
  expect([books.document(id).status, books.toReview]).toEqual([
    'Paid',
    ['notPermitted'],
  ]);
  expect(() => books.add(cash(id, 100, offline), books.tech)).toThrow(
    'your own jobs',
  );
});
