import * as z from 'zod';
import { seesPrices } from '../access';
import {
  defineEntity,
  defineRule,
  distinct,
  field,
  isPresent,
  sortedBy,
  type Change,
  type RowOf,
  type Rows,
} from '../core';
import { demandAtTheTime } from '../people';
import { mentions } from '../words';
import { lineCategories, lineCategoryLabels } from './categories';

/** Anything that the shop sells at a set price. */
export interface Listing {
  priceCents: number | null;
  /** A device that was offline may still have sold at one of these. */
  pastPricesCents: number[];
}

/** The fields to store when a listed price changes. */
export const repriced = <Price extends number | null>(
  listing: Listing,
  priceCents: Price,
) => ({
  priceCents,
  pastPricesCents: distinct([...listing.pastPricesCents, listing.priceCents])
    .filter(isPresent)
    .filter(cents => cents !== priceCents),
});

/** Anyone may charge a price that the shop really had. Any other takes a permission. */
export function checkListedPrice(
  change: Change,
  listing: Listing,
  unitCents: number,
) {
  if (
    unitCents !== listing.priceCents &&
    !listing.pastPricesCents.includes(unitCents)
  )
    demandAtTheTime(change, 'changePrices');
}

export const priceItemFields = {
  name: field.name,
  category: z.enum(lineCategories),
  priceCents: field.cents,
  taxable: z.boolean(),
  /** Offered on the invoice itself, one tap away. */
  pinned: z.boolean(),
};

/** A fee or a flat-rate repair. It is archived and never deleted, since a phone may yet send a line for it. */
export const PriceItem = defineEntity({
  name: 'priceItem',
  noun: 'listed price',
  schema: z.object({
    id: field.id,
    ...priceItemFields,
    pastPricesCents: z.array(field.cents),
    archived: z.boolean(),
  }),
  reach: actor => (seesPrices(actor) ? 'all' : 'none'),
  audited: true,
});
export type PriceItem = RowOf<typeof PriceItem>;

/** What is on offer, by category and name. */
export const priceList = (rows: Rows) =>
  sortedBy(
    rows.all(PriceItem).filter(item => !item.archived),
    item => lineCategories.indexOf(item.category),
    item => item.name.toLowerCase(),
  );

export function pricesMatching(
  items: readonly PriceItem[],
  typed: string,
): PriceItem[] {
  return items.filter(({ name, category }) =>
    mentions(`${name} ${lineCategoryLabels[category]}`, typed),
  );
}

export const addPriceItem = defineRule({
  entity: PriceItem,
  op: 'create',
  needs: 'manageShop',
  input: z.object({
    id: field.id,
    ...priceItemFields,
    taxable: priceItemFields.taxable.default(true),
    pinned: priceItemFields.pinned.default(true),
  }),
  describe: ({ name }) => `New price for ${name}`,
  apply(change, input) {
    change.insert(PriceItem, {
      ...input,
      pastPricesCents: [],
      archived: false,
    });
  },
});

export const editPriceItem = defineRule({
  entity: PriceItem,
  op: 'update',
  needs: 'manageShop',
  input: field.changesTo({ ...priceItemFields, archived: z.boolean() }),
  apply(change, { id, priceCents, ...values }) {
    const item = change.get(PriceItem, id);
    change.patch(PriceItem, id, {
      ...values,
      ...repriced(item, priceCents ?? item.priceCents),
    });
  },
});
