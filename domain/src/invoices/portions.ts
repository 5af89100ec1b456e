import { centsIn, shareOf } from '../amounts';
import { sumOf } from '../core';
import { lineCategories, type LineCategory } from './categories';
import { lineCents, type PricedLine } from './totals';

/** A part of a bill that is all taxed alike. Money taken off is spread over these, so that its tax comes off too. */
export interface Portion {
  category: LineCategory;
  taxable: boolean;
  cents: number;
}

export const linesIn = <Line extends PricedLine>(
  { category, taxable }: Omit<Portion, 'cents'>,
  lines: readonly Line[],
) =>
  lines.filter(
    line =>
      !line.covered && line.category === category && line.taxable === taxable,
  );

export function portionsOf(lines: readonly PricedLine[]): Portion[] {
  return lineCategories
    .flatMap(category => [true, false].map(taxable => ({ category, taxable })))
    .map(portion => ({
      ...portion,
      cents: sumOf(linesIn(portion, lines), lineCents),
    }))
    .filter(portion => portion.cents > 0);
}

/** Divides an amount in proportion. Rounding the running sum makes the shares add up exactly. */
export function spread(cents: number, portions: readonly Portion[]): Portion[] {
  const upTo = (count: number) =>
    shareOf(cents, centsIn(portions.slice(0, count)), centsIn(portions));
  return portions
    .map((portion, index) => ({
      ...portion,
      cents: upTo(index + 1) - upTo(index),
    }))
    .filter(share => share.cents > 0);
}

/** The negative line that takes a portion off a bill. */
export const deduction = ({ category, taxable, cents }: Portion) => ({
  category,
  taxable,
  qty: 1,
  unitCents: 0 - cents,
});
