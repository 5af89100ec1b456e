import fc from 'fast-check';
import { limits } from '../core';
import { formatMoney, parseAmount, plainAmount } from './text';

test.each([
  ['$1,250', 125_000],
  ['89.5', 8950],
  ['89.', 8900],
  ['.5', 50],
  ['0', 0],
  [' $ 154.00 ', 15_400],
  ['1,234,567.89', 123_456_789],
  ['95$', 9500],
  ['95 USD', 9500],
  ['-$20', -2000],
  ['$-20', -2000],
  ['−20', -2000],
  ['1.15', 115],
  ['4.35', 435],
])('“%s” is %d cents', (typed, cents) => {
  expect(parseAmount(typed)).toEqual({ cents });
});

test.each([
  ['12,50', /Did you mean 12\.50/],
  ['1,2', /Did you mean 1\.2/],
  ['1.250', /unclear/],
  ['1.250,00', /like 89\.50/],
  ['12,34,567', /like 89\.50/],
  ['0,125', /like 89\.50/],
  ['1 250', /like 89\.50/],
  ['1e3', /like 89\.50/],
  ['.', /like 89\.50/],
  ['ninety', /like 89\.50/],
  ['', /Enter an amount/],
  ['10000000.01', /too large/],
  ['9'.repeat(100), /too long/],
])('“%s” is questioned, not guessed', (typed, problem) => {
  expect(parseAmount(typed)).toEqual({
    problem: expect.stringMatching(problem),
  });
});

test('every amount that is shown reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -limits.cents, max: limits.cents }),
      cents => {
        expect(parseAmount(formatMoney(cents))).toEqual({ cents });
        expect(parseAmount(plainAmount(cents))).toEqual({ cents });
      },
    ),
    { seed: 1 },
  );
});
