import { randomUUID } from 'node:crypto';
import {
  claimPaidLaborCents,
  deleteClaim,
  deleteLine,
  editLine,
  isOverdue,
  owedByProviders,
  rulebook,
  WarrantyClaim,
} from '@pilotlight/domain';
import fc from 'fast-check';
import { Books } from '../../../test/support/books';
import { claimed, decided } from '../../../test/support/stock';

/** A $154.00 repair, claimed whole. */
function underWarranty(values: object = {}) {
  const shop = new Books();
  const invoice = shop.invoice();
  const id = shop.add(claimed(invoice, values));
  return {
    shop,
    invoice,
    claim: () => shop.rows.find(WarrantyClaim, id),
    bill: () => shop.document(invoice.id),
    decide: (status: string, result = {}) =>
      shop.add(decided(id, status, result)),
  };
}

it('takes claimed lines off the bill, and claims them with their tax', () => {
  const { shop, invoice, claim, bill } = underWarranty({ claimedCents: 1 });
  expect(claim()).toMatchObject({
    status: 'Draft',
    claimedCents: 15_400,
    jobId: shop.job.id,
  });
  expect(bill().totalCents).toBe(0);
  expect(() => shop.add(claimed(invoice))).toThrow('already claimed');
  shop.add(deleteClaim.with({ id: claim().id }));
  expect([claim(), bill().totalCents]).toEqual([undefined, 15_400]);
});

it('drafts a claim for what a technician covers, but not on their device', () => {
  const shop = new Books();
  const invoice = shop.invoice();
  const actor = shop.tech;
  const cover = editLine.with({ id: invoice.lineIds[1], covered: true });
  const onDevice = rulebook.judge(rulebook.check(cover, actor), shop.rows, {
    id: randomUUID(),
    actor,
    at: shop.now,
    onServer: false,
  });
  expect(onDevice.changes.map(({ entity }) => entity.name)).toEqual([
    'lineItem',
    'document',
  ]);

  shop.save(actor, cover, editLine.with({ id: invoice.lineIds[1], qty: 2 }));
  expect(shop.rows.all(WarrantyClaim)).toMatchObject([
    { provider: '', claimedCents: 10_800 },
  ]);
  shop.edit(invoice.id, { discount: { pct: 10 } });
  expect(shop.rows.all(WarrantyClaim)).toMatchObject([{ claimedCents: 9720 }]);

  const id = shop.add(claimed(invoice));
  expect(shop.rows.all(WarrantyClaim)).toMatchObject([
    { id, claimedCents: 18_720, laborCents: 9000 },
  ]);
});

it('claims an estimate’s covered lines once it is accepted', () => {
  const shop = new Books();
  const { id } = shop.invoice(
    [{ category: 'labor', unitCents: 12_000, covered: true }],
    { kind: 'estimate' },
  );
  expect(shop.rows.all(WarrantyClaim)).toEqual([]);
  shop.edit(id, { status: 'Accepted' });
  expect(shop.rows.all(WarrantyClaim)).toMatchObject([
    { claimedCents: 12_000 },
  ]);
});

it('locks a submitted claim’s lines and invoice until it is taken back', () => {
  const { shop, invoice, claim, decide } = underWarranty({
    status: 'Submitted',
  });
  const voidIt = () =>
    shop.edit(invoice.id, { status: 'Void', voidReason: 'Mistake' });
  expect(owedByProviders(shop.rows)).toMatchObject([
    { provider: 'Hearthguard', cents: 15_400 },
  ]);
  expect(() => shop.add(deleteLine.with({ id: invoice.lineIds[0] }))).toThrow(
    'no longer be changed',
  );
  expect(voidIt).toThrow('warranty claim');
  decide('Draft');
  voidIt();
  expect(claim()).toBeUndefined();
});

it('bills a denied claim to the customer once, with fresh time to pay', () => {
  const { shop, bill, decide } = underWarranty();
  shop.now = '2027-04-01T16:00:00.000Z';
  expect(() => decide('Denied')).toThrow('bill the customer or write it off');
  decide('Denied', { denialAction: 'billCustomer' });
  decide('Denied', { denialAction: 'billCustomer' });
  expect(bill()).toMatchObject({ status: 'Open', balanceCents: 15_400 });
  expect(isOverdue(bill(), shop.today)).toBe(false);
  expect(shop.rows.all(WarrantyClaim)).toHaveLength(1);
  expect(() => decide('Denied', { denialAction: 'writeOff' })).toThrow(
    'already denied',
  );
});

it('writes a denied claim off with a line of no price', () => {
  const { shop, invoice, bill, decide } = underWarranty();
  decide('Denied', { denialAction: 'writeOff' });
  expect(bill().balanceCents).toBe(0);
  expect(shop.lines(invoice.id)).toMatchObject([
    { covered: true },
    { covered: true },
    { unitCents: 0 },
  ]);
});

it('counts the provider’s money in takings and in paid labor', () => {
  const { shop, claim, bill, decide } = underWarranty();
  expect(() => decide('Paid', { paidCents: 15_401 })).toThrow('only $154.00');
  expect(() => decide('Paid', { paidCents: 7700 })).toThrow(
    'bill the customer or write it off',
  );
  decide('Paid', { paidCents: 7700, denialAction: 'billCustomer' });
  expect(shop.takings().net).toMatchObject({
    cents: 7700,
    takings: [{ method: 'warranty', payer: 'Hearthguard' }],
  });
  expect(claimPaidLaborCents(claim())).toBe(5000);
  expect(bill()).toMatchObject({ balanceCents: 7700, taxCents: 200 });
  expect(owedByProviders(shop.rows)).toEqual([]);
});

it('loses no cent between provider and customer', () => {
  const line = fc.record({
    category: fc.constantFrom('labor', 'part', 'appliance'),
    unitCents: fc.integer({ min: 100, max: 50_000 }),
  });
  const discount = fc.constantFrom(null, { pct: 12.5 }, { cents: 75 });
  const property = fc.property(
    fc.array(line, { minLength: 2, maxLength: 5 }),
    discount,
    fc.nat(),
    (lines, terms, share) => {
      const shop = new Books({ defaultTaxPct: 9.975 });
      const invoice = shop.invoice(lines);
      shop.edit(invoice.id, { discount: terms });
      const { totalCents } = shop.document(invoice.id);
      const id = shop.add(
        claimed(invoice, { lineIds: invoice.lineIds.slice(1) }),
      );
      const paidCents =
        1 + (share % shop.rows.find(WarrantyClaim, id).claimedCents);
      shop.add(
        decided(id, 'Paid', { paidCents, denialAction: 'billCustomer' }),
      );
      expect(shop.document(invoice.id).totalCents + paidCents).toBe(totalCents);
    },
  );
  fc.assert(property, { seed: 9, numRuns: 80 });
});
