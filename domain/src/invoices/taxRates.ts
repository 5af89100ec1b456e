import * as z from 'zod';
import { seesPrices } from '../access';
import {
  defineEntity,
  defineRule,
  distinct,
  field,
  invalid,
  type Change,
  type RowOf,
  type Rows,
} from '../core';
import {
  byCategory,
  lineCategories,
  lineCategoryLabels,
  type LineCategory,
} from './categories';

export type TaxRates = Record<LineCategory, number>;

export const TaxRate = defineEntity({
  name: 'taxRate',
  noun: 'tax rate',
  schema: z.object({
    id: field.id,
    category: z.enum(lineCategories),
    ratePct: field.percent,
    /** A device that was offline may still have written an invoice at one of these. */
    pastPcts: z.array(field.percent),
  }),
  reach: actor => (seesPrices(actor) ? 'all' : 'none'),
});
export type TaxRate = RowOf<typeof TaxRate>;

const categoriesTaxedByDefault: readonly LineCategory[] = ['part', 'appliance'];

export function startTaxRates(change: Change, defaultPct: number) {
  for (const category of lineCategories) {
    const ratePct = categoriesTaxedByDefault.includes(category)
      ? defaultPct
      : 0;
    change.insert(TaxRate, {
      id: change.idFor(category),
      category,
      ratePct,
      pastPcts: [],
    });
  }
}

export const taxRateOf = (rows: Rows, category: LineCategory) =>
  rows.all(TaxRate).find(rate => rate.category === category);

export const currentTaxRates = (rows: Rows): TaxRates =>
  byCategory(category => taxRateOf(rows, category)?.ratePct ?? 0);

export const seenTaxRates = z
  .strictObject(
    byCategory(() => field.percent),
    'Give a rate for each category, by its name.',
  )
  .partial();

/** The rates that a document's author saw, if the shop ever had them; today's for the rest. */
export function acceptedTaxRates(
  rows: Rows,
  seen: Partial<TaxRates> = {},
): TaxRates {
  return byCategory(category => {
    const { ratePct = 0, pastPcts = [] } = taxRateOf(rows, category) ?? {};
    const pct = seen[category] ?? ratePct;
    if (pct === ratePct || pastPcts.includes(pct)) return pct;
    throw invalid(
      `The shop has never taxed “${lineCategoryLabels[category]}” at ${pct}%.`,
      'taxRates',
    );
  });
}

const everHad = (rate: TaxRate | undefined) =>
  rate ? distinct([...rate.pastPcts, rate.ratePct]) : [];

export const editTaxRate = defineRule({
  entity: TaxRate,
  op: 'update',
  needs: 'manageShop',
  input: field.changesTo({ ratePct: field.percent }),
  apply(change, { id, ratePct }) {
    if (ratePct !== undefined)
      change.patch(TaxRate, id, {
        ratePct,
        pastPcts: everHad(change.get(TaxRate, id)),
      });
  },
});

/** A category has one rate, so a new one takes the place of the old. */
export const replaceTaxRate = defineRule({
  entity: TaxRate,
  op: 'create',
  needs: 'manageShop',
  input: z.object({
    id: field.id,
    category: z.enum(lineCategories),
    ratePct: field.percent,
  }),
  apply(change, input) {
    const old = taxRateOf(change, input.category);
    change.insert(TaxRate, { ...input, pastPcts: everHad(old) });
    if (old) change.remove(TaxRate, old.id);
  },
});
