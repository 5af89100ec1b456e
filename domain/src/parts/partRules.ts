import * as z from 'zod';
import { Part, partFields, partWithSku, skuKeyOf } from '../catalog';
import { defineRule, field, isPresent, perform, type Change } from '../core';
import { repriced } from '../invoices';
import { PartCost } from './costs';
import { insertMovement } from './movement';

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

const noteCost = (
  change: Change,
  partId: string,
  costCents: number,
  qty: number,
) =>
  change.insert(PartCost, {
    id: change.idFor(`cost/${partId}`),
    partId,
    costCents,
    qty,
    at: change.at,
  });

/** It takes a part number that is already listed: two people may add one offline, and then sell it. */
export const addPart = defineRule({
  entity: Part,
  op: 'create',
  needs: 'manageParts',
  input: newPartInput,
  describe: ({ name }) => `New part: ${name}`,
  apply(change, { id, onHand, priceCents, lastCostCents, ...values }) {
    change.insert(Part, {
      id,
      ...values,
      skuKey: skuKeyOf(values.sku),
      priceCents: priceCents ?? null,
      pastPricesCents: [],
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
    if (isPresent(lastCostCents)) noteCost(change, id, lastCostCents, onHand);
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
      ...(priceCents !== undefined &&
        repriced(change.get(Part, id), priceCents)),
      skuKey: values.sku && skuKeyOf(values.sku),
    });
    if (isPresent(lastCostCents)) noteCost(change, id, lastCostCents, 0);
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
