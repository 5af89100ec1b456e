import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { cash, refund } from '../../../test/support/books';
import { commissionRule, shiftsFrom } from '../../../test/support/shifts';
import { ShopInMemory } from '../../../test/support/shopInMemory';
import { previewPayroll } from '.';
import { sumOf } from '../core';
import { editDocument } from '../invoices';
import { editClaim, startClaim } from '../warranty';
import { commissionShares } from './shares';

const thisWeek = { from: '2027-01-10', to: '2027-01-16' };
const nextWeek = { from: '2027-01-17', to: '2027-01-23' };
const onCommission = { hourlyRateCents: 2500, earnsCommission: true };
const labor = (unitCents: number) => [{ category: 'labor', unitCents }];

class Crew extends ShopInMemory {
  readonly lead = this.hire('tech', onCommission);

  constructor(rule: object = {}) {
    super();
    this.save(this.owner, commissionRule(30, { helperSharePct: 25, ...rule }));
  }

  invoice(lines?: object[], job: object = {}) {
    return this.bill(
      { jobId: this.book({ techId: this.lead.id, ...job }).id },
      lines,
    );
  }

  pay(documentId: string, cents: number) {
    const payment = cash(documentId, cents);
    this.save(this.owner, payment);
    return payment.payload.id;
  }

  line(person = this.lead, period = thisWeek) {
    return previewPayroll(
      this.rows,
      period,
      { runs: [], lateDays: [], lateJobIds: [] },
      this.now,
    ).lines.find(line => line.userId === person.id);
  }
}

it('gives the lead $40.50 and the helper $13.50 of $180 labor', () => {
  const crew = new Crew();
  const helper = crew.hire('tech', {
    payType: 'salaryPlusCommission',
    salaryCents: 5_200_000,
  });
  crew.pay(crew.invoice(labor(18_000), { helperIds: [helper.id] }).id, 18_000);
  expect(crew.line().commissionCents).toBe(4050);
  expect(crew.line(helper)).toMatchObject({
    commissionCents: 1350,
    grossCents: 101_350,
  });
});

it('takes nothing from the lead for a helper who is not on commission', () => {
  const crew = new Crew();
  const helper = crew.hire('tech');
  crew.pay(crew.invoice(labor(18_000), { helperIds: [helper.id] }).id, 18_000);
  expect([
    crew.line().commissionCents,
    crew.line(helper).commissionCents,
  ]).toEqual([5400, 0]);
});

it.each([
  [{}, { isRecall: true }, 0],
  [{ recallPct: 10 }, { isRecall: true }, 1000],
  [{}, { jobType: 'Installation' }, 0],
  [{ jobType: 'repair' }, {}, 3000],
])('picks the rate by the rule %j and the job %j', (rule, job, cents) => {
  const crew = new Crew(rule);
  crew.pay(crew.invoice(undefined, job).id, 15_400);
  expect(crew.line().commissionCents).toBe(cents);
});

it('follows the money: after discounts, in proportion, and never past the bill', () => {
  const crew = new Crew();
  const { id } = crew.invoice();
  crew.save(crew.owner, editDocument.with({ id, discount: { pct: 50 } }));
  expect(crew.line().commissionCents).toBe(0);
  crew.pay(id, 3850);
  crew.now = '2027-01-18T16:00:00.000Z';
  crew.pay(id, 3850);
  crew.save(crew.owner, cash(id, 5000, { recordedOffline: true }));
  expect([
    crew.line().commissionCents,
    crew.line(crew.lead, nextWeek).commissionCents,
  ]).toEqual([750, 750]);
});

it('counts the labor that a warranty provider pays, and the rest when the customer pays it', () => {
  const crew = new Crew();
  const { id: documentId, lineIds } = crew.invoice(labor(12_000));
  const id = randomUUID();
  crew.save(
    crew.owner,
    startClaim.with({ id, documentId, lineIds, provider: 'HomeGuard' }),
    editClaim.with({ id, status: 'Submitted' }),
  );
  expect(crew.line().commissionCents).toBe(0);
  crew.save(
    crew.owner,
    editClaim.with({
      id,
      status: 'Paid',
      paidCents: 9000,
      denialAction: 'billCustomer',
    }),
  );
  expect(crew.line().commissionCents).toBe(2700);
  crew.pay(documentId, 3000);
  expect(crew.line().commissionCents).toBe(3600);
});

it('is reversed in the period of a refund', () => {
  const crew = new Crew();
  const paymentId = crew.pay(crew.invoice().id, 15_400);
  crew.now = '2027-01-18T16:00:00.000Z';
  crew.save(crew.owner, refund(paymentId));
  expect([
    crew.line().commissionCents,
    crew.line(crew.lead, nextWeek).commissionCents,
  ]).toEqual([3000, -3000]);
});

it('pays $1,662.50 for 45 hours at $25 with $450 of commission, and shows how', () => {
  const crew = new Crew();
  crew.save(crew.lead, ...shiftsFrom('2027-01-11', [9, 9, 9, 9, 9]));
  crew.pay(crew.invoice(labor(150_000)).id, 150_000);
  const { grossCents, earnings } = crew.line();
  expect(grossCents).toBe(166_250);
  expect(earnings.map(({ detail, cents }) => [detail, cents])).toEqual([
    ['40 h × $25.00', 100_000],
    ['5 h × $25.00 × 1.5', 18_750],
    ['30% of $1,500.00 labor paid', 45_000],
    ['$450.00 ÷ 45 h × 0.5 × 5 h overtime', 2500],
  ]);
});

it('raises the overtime of the week in which the job was done, whenever it is paid', () => {
  const crew = new Crew();
  crew.save(crew.lead, ...shiftsFrom('2027-01-11', [9, 9, 9, 9, 9]));
  const { id } = crew.invoice(labor(150_000));
  crew.now = '2027-01-18T16:00:00.000Z';
  crew.pay(id, 150_000);
  expect(crew.line(crew.lead, nextWeek)).toMatchObject({
    commissionOvertimeCents: 2500,
    grossCents: 47_500,
  });
});

it('shares out the whole commission, with helpers at most a cent apart', () => {
  fc.assert(
    fc.property(
      fc.nat(100_000_000),
      fc.nat(10_000),
      fc.nat(10),
      (wholeCents, basisPoints, count) => {
        const helperIds = Array.from(
          { length: count },
          (_, index) => `helper ${index}`,
        );
        const shares = commissionShares(
          wholeCents,
          basisPoints / 100,
          'lead',
          helperIds,
        ).map(share => share.cents);
        expect(sumOf(shares, cents => cents)).toBe(wholeCents);
        expect(
          shares.every(cents => Number.isInteger(cents) && cents >= 0),
        ).toBe(true);
        expect(
          Math.max(...shares.slice(1)) - Math.min(...shares.slice(1)),
        ).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 30, numRuns: 500 },
  );
});
