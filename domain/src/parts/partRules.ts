import * as z from 'zod';
import { seesPrices } from '../access';
import {
  defineRule,
  field,
  forbidden,
  isPresent,
  perform,
  type Change,
} from '../core';
import { PartPrice, repriced } from '../invoices';
import { PartCost } from './costs';
import { insertMovement } from './movement';
import { Part, partFields, partWithSku, skuKeyOf } from './part';

const amounts = {
  priceCents: field.cents.nullish(),
  lastCostCents: field.cents.nullish(),
};

export const newPartInput = z.object({
  id: field.id,
  ...partFields,
  category: partFields.category.default('part'),
  reorderAt: partFields.reorderAt.default(0),
  onHand: field.count.default(0),
  ...amounts,
});
export type NewPart = z.input<typeof newPartInput>;

function storeAmounts(
  change: Change,
  {
    id,
    priceCents,
    lastCostCents,
    onHand = 0,
  }: Pick<NewPart, 'id' | 'priceCents' | 'lastCostCents' | 'onHand'>,
) {
  if (isPresent(priceCents)) {
    if (!seesPrices(change.actor)) {
      throw forbidden('Only someone who sees prices can set one.');
    }
    const listing = change.find(PartPrice, id) ?? {
      priceCents,
      pastPricesCents: [],
    };
    change.upsert(PartPrice, { id, ...repriced(listing, priceCents) });
  }
  if (isPresent(lastCostCents)) {
    change.insert(PartCost, {
      id: change.idFor(`cost/${id}`),
      partId: id,
      costCents: lastCostCents,
      qty: onHand,
      at: change.at,
    });
  }
}

/** It takes a part number that is already listed: two people may add one offline, and then sell it. */
export const addPart = defineRule({
  entity: Part,
  op: 'create',
  needs: 'manageParts',
  input: newPartInput,
  describe: ({ name }) => `New part: ${name}`,
  apply(change, input) {
    const { id, sku, name, category, reorderAt, onHand } = input;
    change.insert(Part, {
      id,
      sku,
      name,
      category,
      reorderAt,
      skuKey: skuKeyOf(sku),
      onHand: 0,
      needsRecount: false,
      archived: false,
    });
    if (onHand > 0) {
      insertMovement(change, {
        id: change.idFor(`opening/${id}`),
        partId: id,
        kind: 'receive',
        qty: onHand,
      });
    }
    storeAmounts(change, input);
  },
});

export const editPart = defineRule({
  entity: Part,
  op: 'update',
  needs: 'manageParts',
  input: field.changesTo({ ...partFields, ...amounts, archived: z.boolean() }),
  apply(change, { id, priceCents, lastCostCents, ...values }) {
    change.patch(Part, id, {
      ...values,
      skuKey: values.sku && skuKeyOf(values.sku),
    });
    storeAmounts(change, { id, priceCents, lastCostCents });
  },
});

/** Adds a part with its opening stock, price and cost, unless its number is already listed. Bad values are refused. */
export function importPart(
  change: Change,
  part: NewPart,
): 'created' | 'skipped' {
  if (partWithSku(change, part.sku)) return 'skipped';
  perform(change, addPart, part);
  return 'created';
}
