import { formatMoney } from '../../amounts';
import { skuKeyOf, type Part } from '../../catalog';
import { importPart } from '../../parts';
import type { Importer } from '../importer';
import { partVocabulary, type PartRole } from './columns';
import { partReader, type PartDraft } from './row';

export type PartIdentity = Pick<Part, 'sku'>;

export const partImporter: Importer<PartRole, PartIdentity, PartDraft> = {
  vocabulary: partVocabulary,
  readerFor: partReader,

  newRegister<Entry extends PartIdentity>() {
    const bySku = new Map<string, Entry>();
    return {
      add: (entry: Entry) => bySku.set(skuKeyOf(entry.sku), entry),
      find: ({ sku }: PartIdentity) => bySku.get(skuKeyOf(sku)),
    };
  },

  combine: ({ sku }) => ({ problem: `${sku} is on an earlier row too.` }),
  keyOf: ({ sku }) => skuKeyOf(sku),
  alreadyThere: ({ sku }) => `${sku} is already in your parts.`,

  describe: ({ sku, name, priceCents, lastCostCents, onHand, reorderAt }) => ({
    title: name,
    details: [
      sku,
      (priceCents === null
        ? 'No price'
        : `Sells for ${formatMoney(priceCents)}`) +
        (lastCostCents === null ? '' : `, costs ${formatMoney(lastCostCents)}`),
      `${onHand} on hand${reorderAt > 0 ? `, reorder at ${reorderAt}` : ''}`,
    ],
  }),

  add: (change, id, draft) =>
    importPart(change, { ...draft, id }) === 'created',
};
