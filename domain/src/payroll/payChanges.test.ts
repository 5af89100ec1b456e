import { cash } from '../../../test/support/books';
import {
  commissionRule,
  inChicago,
  overtimeRule,
  shift,
  shiftsFrom,
} from '../../../test/support/shifts';
import { ShopInMemory } from '../../../test/support/shopInMemory';
import { closePayPeriod, lacksRate, previewPayroll } from '.';
import { editPerson, editWage } from '../people';

const week = { from: '2027-01-03', to: '2027-01-09' };
const nextWeek = { from: '2027-01-10', to: '2027-01-16' };
const [monday, tuesday, wednesday, thursday] = [4, 5, 6, 7].map(
  date => `2027-01-0${date}`,
);
const salary = { payType: 'salary', salaryCents: 5_200_000 };

class Employer extends ShopInMemory {
  readonly tech;

  constructor(wage: object = {}) {
    super();
    this.tech = this.hire('tech', wage);
  }

  setPay(payStartsOn: string | undefined, pay: object) {
    this.save(
      this.owner,
      editWage.with({ id: this.tech.id, payStartsOn, ...pay }),
    );
  }

  work(lengths: number[]) {
    const approved = { userId: this.tech.id, approved: true };
    this.save(this.owner, ...shiftsFrom(monday, lengths, approved));
  }

  preview(period = week, past: object = {}) {
    const none = { runs: [], lateDays: [], lateJobIds: [] };
    return previewPayroll(this.rows, period, { ...none, ...past }, this.now);
  }

  line(period = week, past: object = {}) {
    return this.preview(period, past).lines.find(
      line => line.userId === this.tech.id,
    );
  }

  finalize() {
    return this.change(this.owner, change => closePayPeriod(change, week));
  }
}

describe('a salaried newcomer', () => {
  it.each([
    ['weekly', monday, week, 100_000],
    ['weekly', wednesday, week, 60_000],
    [
      'monthly',
      '2027-02-15',
      { from: '2027-02-01', to: '2027-02-28' },
      216_667,
    ],
  ])(
    'is paid %s for the weekdays from %s',
    (payFrequency, firstDay, period, grossCents) => {
      const shop = new Employer();
      shop.save(shop.owner, overtimeRule({ payFrequency }));
      shop.setPay(firstDay, salary);
      expect(shop.line(period).grossCents).toBe(grossCents);
    },
  );

  it('gets nothing for the periods before, and all of those after', () => {
    const shop = new Employer({ ...salary, payStartsOn: wednesday });
    const before = { from: '2026-12-27', to: '2027-01-02' };
    expect(shop.line(before).earnings).toEqual([]);
    expect(shop.line(nextWeek).grossCents).toBe(100_000);
  });

  it('can have a mistaken first day moved', () => {
    const shop = new Employer();
    shop.setPay(monday, salary);
    shop.setPay(thursday, {});
    expect(shop.line().grossCents).toBe(40_000);
  });

  it('is flagged for a first Saturday, which is no weekday', () => {
    const shop = new Employer({ ...salary, payStartsOn: week.to });
    shop.work([0, 0, 0, 0, 0, 8]);
    expect(lacksRate(shop.line())).toBe(true);
  });

  it('is flagged for hours worked before the pay starts', () => {
    const shop = new Employer({ ...salary, payStartsOn: wednesday });
    shop.work([0, 0, 8]);
    expect(lacksRate(shop.line())).toBe(false);
    shop.work([8]);
    expect(lacksRate(shop.line())).toBe(true);
  });
});

describe('a salaried person who is deactivated on a Thursday', () => {
  it.each([
    ['never clocks in', false, [], 80_000],
    ['is exempt and clocked in only on Monday', true, [8], 80_000],
    ['clocks in and last did on Monday', false, [8], 20_000],
  ])(
    'and %s keeps the salary still due',
    (_, overtimeExempt, shifts, grossCents) => {
      const shop = new Employer({ ...salary, overtimeExempt });
      shop.now = inChicago(thursday, '20:00');
      shop.work(shifts);
      shop.save(
        shop.owner,
        editPerson.with({ id: shop.tech.id, active: false }),
      );
      expect(
        shop.line({ from: '2026-12-27', to: '2027-01-02' }).grossCents,
      ).toBe(100_000);
      expect(shop.line().grossCents).toBe(grossCents);
      expect(shop.line(nextWeek)).toBeUndefined();
    },
  );
});

describe('a raise', () => {
  it('is not brought forward by another change with an earlier day', () => {
    const shop = new Employer({ hourlyRateCents: 2000 });
    shop.work([8, 8, 8]);
    shop.setPay(nextWeek.from, { hourlyRateCents: 3000 });
    shop.setPay(tuesday, { earnsCommission: true });
    expect(shop.line().grossCents).toBe(48_000);
  });

  it('pays each day at its own rate, and counts overtime over the whole week', () => {
    const shop = new Employer({ hourlyRateCents: 2000 });
    shop.work([9, 9, 9, 9, 9]);
    shop.setPay(thursday, { hourlyRateCents: 2400 });
    expect(shop.line().earnings).toMatchObject([
      { detail: '27 h × $20.00', cents: 54_000 },
      { detail: '13 h × $24.00', cents: 31_200 },
      { detail: '5 h × $24.00 × 1.5', cents: 18_000 },
    ]);
  });

  it('leaves the open period alone when it starts in the next', () => {
    const shop = new Employer(salary);
    shop.setPay(nextWeek.from, { salaryCents: 6_240_000 });
    expect(shop.line()).toMatchObject({ wage: salary, grossCents: 100_000 });
    expect(shop.line(nextWeek).grossCents).toBe(120_000);
  });

  it('can move someone from hours to an exempt salary', () => {
    const shop = new Employer({ hourlyRateCents: 2000 });
    shop.work([10, 10, 10, 10, 10]);
    shop.setPay(thursday, { ...salary, overtimeExempt: true });
    expect(shop.line()).toMatchObject({
      overtimeHours: 0,
      grossCents: 60_000 + 40_000,
    });
  });

  it.each([
    ['on the same day', wednesday, 51_200],
    ['with no day', undefined, 51_200],
    ['on an earlier day', tuesday, 54_400],
  ])('is corrected by another %s', (_, day, grossCents) => {
    const shop = new Employer({ hourlyRateCents: 2000 });
    shop.work([8, 8, 8]);
    shop.setPay(wednesday, { hourlyRateCents: 24_000 });
    shop.setPay(day, { hourlyRateCents: 2400 });
    expect(shop.line().grossCents).toBe(grossCents);
  });

  it('gives commission only on the money that came in from its first day', () => {
    const shop = new Employer({ hourlyRateCents: 2000 });
    shop.save(shop.owner, commissionRule(30));
    shop.setPay('2027-01-13', { earnsCommission: true });
    const { id } = shop.bill({ jobId: shop.book({ techId: shop.tech.id }).id });
    for (const day of ['2027-01-12', '2027-01-13']) {
      shop.now = inChicago(day, '12:00');
      shop.save(shop.owner, cash(id, 7700));
    }
    expect(shop.line(nextWeek).commissionCents).toBe(1500);
  });

  it('prices a late shift by the rate of its own day', () => {
    const shop = new Employer({ hourlyRateCents: 2000 });
    shop.work([8, 0, 0, 8]);
    shop.setPay(wednesday, { hourlyRateCents: 2400 });
    const runs = [{ runId: shop.finalize().id, ...week }];
    shop.save(shop.tech, shift(tuesday, 2));
    expect(
      shop.line(nextWeek, { runs, lateDays: [tuesday] }).backPayCents,
    ).toBe(4000);
  });

  it('cannot start on a day that a final run has paid', () => {
    const shop = new Employer(salary);
    shop.finalize();
    const raise = { salaryCents: 6_240_000 };
    expect(() => shop.setPay(week.to, raise)).toThrow(
      'final through Jan 9, 2027',
    );
    shop.setPay(nextWeek.from, raise);
    expect(shop.line(nextWeek).grossCents).toBe(120_000);
  });
});

it('will not finalize a run that pays nobody', () => {
  const shop = new Employer();
  shop.work([8]);
  expect(shop.preview().blockers).toMatchObject([{ reason: 'nothingToPay' }]);
  expect(() => shop.finalize()).toThrow('Nobody has any pay');
  shop.setPay(undefined, { hourlyRateCents: 2000 });
  expect(shop.finalize().status).toBe('Final');
});

it('keeps a salary whole, to the cent, when commission starts mid-period', () => {
  const shop = new Employer({ ...salary, salaryCents: 5_500_000 });
  shop.setPay(wednesday, { payType: 'salaryPlusCommission' });
  expect(shop.line().earnings).toMatchObject([{ cents: 105_769 }]);
});
