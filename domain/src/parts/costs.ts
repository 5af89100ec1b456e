import * as z from 'zod';
import { shareOf } from '../amounts';
import { Part } from '../catalog';
import {
  defineEntity,
  defineRule,
  field,
  onlyWith,
  whenChanged,
  type RowOf,
} from '../core';
import { notAfter } from '../dates';

/** What each one cost on one purchase. With a quantity of zero it is only a quote. */
export const PartCost = defineEntity({
  name: 'partCost',
  noun: 'part cost',
  schema: z.object({
    id: field.id,
    partId: field.id,
    costCents: field.cents,
    qty: field.count,
    at: field.instant,
  }),
  links: { partId: Part },
  settledOn: cost => cost.at,
  reach: onlyWith('manageParts'),
});
export type PartCost = RowOf<typeof PartCost>;

/** The sum of a part's costs, under the part's id. It stays on devices when the older costs leave. */
export const PartCostTotal = defineEntity({
  name: 'partCostTotal',
  noun: 'part cost total',
  schema: z.object({
    id: field.id,
    boughtQty: z.int(),
    spentCents: z.int(),
    lastCostCents: field.cents,
    lastCostAt: field.instant,
  }),
  reach: onlyWith('manageParts'),
});
export type PartCostTotal = RowOf<typeof PartCostTotal>;

export const averageCostCents = ({
  boughtQty,
  spentCents,
  lastCostCents,
}: PartCostTotal) =>
  boughtQty > 0 ? shareOf(spentCents, 1, boughtQty) : lastCostCents;

const spentOn = (cost?: PartCost) => (cost ? cost.costCents * cost.qty : 0);

export const costsAreSummed = whenChanged(PartCost, (change, before, after) => {
  if (!after) return;
  const total = change.find(PartCostTotal, after.partId);
  const isOlder = total && after.at < total.lastCostAt;
  change.upsert(PartCostTotal, {
    id: after.partId,
    boughtQty: (total?.boughtQty ?? 0) + after.qty - (before?.qty ?? 0),
    spentCents: (total?.spentCents ?? 0) + spentOn(after) - spentOn(before),
    lastCostCents: isOlder ? total.lastCostCents : after.costCents,
    lastCostAt: isOlder ? total.lastCostAt : after.at,
  });
});

/** Adds to the cost history, and moves no stock. */
export const addPartCost = defineRule({
  entity: PartCost,
  op: 'create',
  needs: 'manageParts',
  input: z.object({
    id: field.id,
    partId: field.id,
    costCents: field.cents,
    qty: field.count.default(1),
    at: field.instant.optional(),
  }),
  apply(change, { at, ...cost }) {
    change.insert(PartCost, {
      ...cost,
      at: notAfter(change.at, at),
    });
  },
});

export const correctPartCost = defineRule({
  entity: PartCost,
  op: 'update',
  needs: 'manageParts',
  input: field.changesTo({ costCents: field.cents }),
  apply(change, { id, costCents }) {
    change.patch(PartCost, id, { costCents });
  },
});
