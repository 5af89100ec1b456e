import * as z from 'zod';
import { can, seesPrices, type Actor } from '../access';
import { defineEntity, field, type RowOf, type Rows } from '../core';
import { plainCode, plainWords } from '../words';

export const partFields = {
  sku: field.name,
  name: field.name,
  /** How it is billed and taxed. */
  category: z.enum(['part', 'appliance']),
  /** Zero for something that is only ever ordered for a job. */
  reorderAt: field.count,
};

export const seesParts = (actor: Actor) =>
  seesPrices(actor) || can(actor, 'manageParts');

/** Something on the shelf. Technicians get it, so its costs are entities of their own. */
export const Part = defineEntity({
  name: 'part',
  noun: 'part',
  schema: z.object({
    id: field.id,
    ...partFields,
    skuKey: z.string(),
    /** Null for a part that is priced on each invoice. */
    priceCents: field.cents.nullable(),
    pastPricesCents: z.array(field.cents),
    onHand: z.int(),
    /** More were fitted than the shelf was thought to hold. */
    needsRecount: z.boolean(),
    archived: z.boolean(),
  }),
  reach: actor => (seesParts(actor) ? 'all' : 'none'),
  tallies: ['onHand'],
  audited: true,
});
export type Part = RowOf<typeof Part>;

/** `DC97-16782A` and `dc9716782a` are one part number. */
export const skuKeyOf = (sku: string) => plainCode(sku) || sku;

export const partWithSku = (rows: Rows, sku: string): Part | undefined =>
  rows.where(Part, 'skuKey', skuKeyOf(sku))[0];

export const needsReorder = ({ onHand, reorderAt, archived }: Part) =>
  !archived && reorderAt > 0 && onHand <= reorderAt;

export function partsMatching(
  parts: readonly Part[],
  typed: string,
): readonly Part[] {
  const words = plainWords(typed);
  if (words.length === 0) return parts;
  return parts.filter(({ name, skuKey }) => {
    const text = `${plainWords(name).join(' ')} ${skuKey}`;
    return words.every(word => text.includes(word));
  });
}
