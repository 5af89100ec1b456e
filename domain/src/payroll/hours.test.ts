import fc from 'fast-check';
import {
  inChicago,
  overtimeRule,
  shift,
  shiftsFrom,
} from '../../../test/support/shifts';
import { ShopInMemory } from '../../../test/support/shopInMemory';
import {
  OvertimeRule,
  overtimeTermsOf,
  payPeriodAround,
  previewPayroll,
} from '.';
import { sumOf } from '../core';
import { addDays } from '../dates';
import { editPerson } from '../people';

const monday = '2027-01-04';

function payOf(wage: object, shifts, rule?: object) {
  const shop = new ShopInMemory();
  const tech = shop.hire('tech', wage);
  if (rule) shop.save(shop.owner, overtimeRule(rule));
  shop.save(tech, ...shifts);
  const between = (from: string, to: string) =>
    previewPayroll(
      shop.rows,
      { from, to },
      { runs: [], lateDays: [], lateJobIds: [] },
      shop.now,
    ).lines.find(line => line.userId === tech.id);
  return { shop, tech, between };
}

it.each([
  ['46 hours at $12', 1200, [10, 9, 9, 9, 9], undefined, [40, 6, 58_800]],
  [
    '50 hours then 30, never averaged',
    2500,
    [10, 10, 10, 10, 10, 0, 0, 10, 10, 10],
    {},
    [70, 10, 212_500],
  ],
  [
    'both limits, with no hour counted twice',
    2000,
    [10, 10, 10, 10, 10],
    { dailyHours: 8 },
    [40, 10, 110_000],
  ],
  [
    'a long day in a short week',
    2000,
    [12, 4],
    { dailyHours: 8, multiplier: 1.75 },
    [12, 4, 38_000],
  ],
])(
  'pays %s',
  (
    _,
    hourlyRateCents,
    lengths,
    rule,
    [regularHours, overtimeHours, grossCents],
  ) => {
    const { between } = payOf(
      { hourlyRateCents },
      shiftsFrom(monday, lengths),
      rule,
    );
    expect(between('2027-01-03', '2027-01-16')).toMatchObject({
      regularHours,
      overtimeHours,
      grossCents,
    });
  },
);

it('counts 7 hours from 22:00 to 06:00 when the clocks go forward, on the day that the shift began', () => {
  const night = shift('2027-03-13', 0, {
    start: '22:00',
    clockOut: inChicago('2027-03-14', '06:00'),
  });
  const { between } = payOf({}, [night]);
  expect(between('2027-03-13', '2027-03-13').regularHours).toBe(7);
  expect(between('2027-03-14', '2027-03-20').regularHours).toBe(0);
});

it('works out a week that straddles the period’s edge whole, from the shop’s own first weekday', () => {
  const week = () => shiftsFrom(monday, [9, 9, 9, 9, 9]);
  expect(payOf({}, week()).between('2027-01-08', '2027-01-15')).toMatchObject({
    regularHours: 4,
    overtimeHours: 5,
  });
  expect(
    payOf({}, week(), { weekStartsOn: 3 }).between(monday, '2027-01-15'),
  ).toMatchObject({ regularHours: 45, overtimeHours: 0 });
});

describe('a salary', () => {
  const salary = { payType: 'salary', salaryCents: 5_200_000 };

  it.each([
    [
      { payFrequency: 'weekly', weekStartsOn: 1 },
      '2027-02-15',
      '2027-02-21',
      100_000,
    ],
    [
      { payFrequency: 'biweekly', periodStartsOn: '2027-03-07' },
      '2027-02-07',
      '2027-02-20',
      200_000,
    ],
    [{ payFrequency: 'semimonthly' }, '2027-02-16', '2027-02-28', 216_667],
    [{ payFrequency: 'monthly' }, '2027-02-01', '2027-02-28', 433_333],
  ])('is divided by the pay periods of %j', (rule, from, to, grossCents) => {
    const { shop, between } = payOf(salary, [], rule);
    expect(payPeriodAround('2027-02-17', overtimeTermsOf(shop.rows))).toEqual({
      from,
      to,
    });
    expect(between(from, to).grossCents).toBe(grossCents);
  });

  it.each([
    [false, { overtimeHours: 5, grossCents: 118_750 }],
    [true, { regularHours: 45, grossCents: 100_000 }],
  ])('earns overtime unless exempt (%s)', (overtimeExempt, line) => {
    const { between } = payOf(
      { ...salary, overtimeExempt },
      shiftsFrom(monday, [9, 9, 9, 9, 9]),
    );
    expect(between('2027-01-03', '2027-01-09')).toMatchObject(line);
  });

  it('ends with the last shift of someone who has left', () => {
    const { shop, tech, between } = payOf(salary, shiftsFrom(monday, [8, 8]));
    shop.save(shop.owner, editPerson.with({ id: tech.id, active: false }));
    expect(between('2026-12-27', '2027-01-02').grossCents).toBe(100_000);
    expect(between('2027-01-03', '2027-01-09').grossCents).toBe(40_000);
    expect(between('2027-01-10', '2027-01-16')).toBeUndefined();
  });
});

it('replaces the overtime rule, and keeps the workweek', () => {
  const { shop } = payOf({}, [], { dailyHours: 8, weekStartsOn: 1 });
  shop.save(shop.owner, overtimeRule({ weeklyHours: 37.5, multiplier: 1.15 }));
  expect(shop.rows.all(OvertimeRule)).toMatchObject([
    { weeklyHours: 37.5, dailyHours: null, weekStartsOn: 1 },
  ]);
  expect(() =>
    shop.save(shop.owner, overtimeRule({ multiplier: 0.5 })),
  ).toThrow('from 1 to 10');
});

it('splits exactly the hours worked, however shifts overlap and wherever a period is cut', () => {
  const anyShift = fc.record({
    day: fc.nat(20),
    hour: fc.nat(23),
    hours: fc.integer({ min: 1, max: 30 }),
  });
  const anyRule = fc.record({
    weeklyHours: fc.integer({ min: 1, max: 60 }),
    dailyHours: fc.option(fc.integer({ min: 1, max: 12 })),
    weekStartsOn: fc.nat(6),
  });
  fc.assert(
    fc.property(
      fc.array(anyShift, { maxLength: 25, size: 'max' }),
      anyRule,
      fc.nat(19),
      (drawn, rule, cut) => {
        const shifts = drawn.map(({ day, hour, hours }) =>
          shift(addDays(monday, day), hours, {
            start: `${String(hour).padStart(2, '0')}:00`,
          }),
        );
        const worked = new Set(
          drawn.flatMap(({ day, hour, hours }) =>
            Array.from(
              { length: hours },
              (_, index) => day * 24 + hour + index,
            ),
          ),
        );
        const { between } = payOf({ hourlyRateCents: 2000 }, shifts, rule);
        const last = addDays(monday, 20);
        const whole = between(monday, last);
        const halves = [
          between(monday, addDays(monday, cut)),
          between(addDays(monday, cut + 1), last),
        ];

        expect(whole.regularHours + whole.overtimeHours).toBe(worked.size);
        for (const figure of ['regularHours', 'overtimeHours', 'grossCents'])
          expect(sumOf(halves, half => half[figure])).toBe(whole[figure]);
      },
    ),
    { seed: 40, numRuns: 100 },
  );
});
