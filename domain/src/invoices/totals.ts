import { percentOf, timesQuantity } from '../amounts';
import { sumOf } from '../core';
import {
  lineCategories,
  lineCategoryLabels,
  type LineCategory,
} from './categories';
import type { Document } from './document';
import type { LineItem } from './lineItem';

export type PricedLine = Pick<
  LineItem,
  'category' | 'qty' | 'unitCents' | 'taxable'
> & { covered?: boolean };

export interface CategoryTax {
  category: LineCategory;
  ratePct: number;
  taxableCents: number;
  taxCents: number;
}

export const taxLabel = ({ category, ratePct }: CategoryTax) =>
  `Tax on ${lineCategoryLabels[category].toLowerCase()}, ${ratePct}%`;

export interface Totals {
  subtotalCents: number;
  /** Only the categories that are taxed. */
  taxes: CategoryTax[];
  taxCents: number;
  totalCents: number;
}

export const lineCents = ({
  unitCents,
  qty,
}: Pick<LineItem, 'unitCents' | 'qty'>) => timesQuantity(unitCents, qty);

/** Each line is rounded, and then tax is rounded once per category. */
export function totalsOf(
  lines: readonly PricedLine[],
  { taxRates, taxExempt }: Pick<Document, 'taxRates' | 'taxExempt'>,
): Totals {
  const charged = lines.filter(line => !line.covered);
  const taxable = taxExempt ? [] : charged.filter(line => line.taxable);
  const taxes: CategoryTax[] = [];
  for (const category of lineCategories) {
    const ratePct = taxRates[category];
    const taxableCents =
      ratePct &&
      sumOf(taxable, line =>
        line.category === category ? lineCents(line) : 0,
      );
    if (!taxableCents) continue;
    taxes.push({
      category,
      ratePct,
      taxableCents,
      taxCents: percentOf(taxableCents, ratePct),
    });
  }
  const subtotalCents = sumOf(charged, lineCents);
  const taxCents = sumOf(taxes, tax => tax.taxCents);
  return {
    subtotalCents,
    taxes,
    taxCents,
    totalCents: subtotalCents + taxCents,
  };
}
