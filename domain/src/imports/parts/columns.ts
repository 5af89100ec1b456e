import type { Vocabulary } from '../importer';
import { anyOf } from '../layout';

export type PartRole =
  'sku' | 'name' | 'price' | 'cost' | 'onHand' | 'reorderAt' | 'category';

const number = '(number|num|nbr|no|code)';
const quantity = '(qty|quantity)';
const each = '(each|ea|perunit|usd)?';

export const partVocabulary: Vocabulary<PartRole> = {
  roles: {
    sku: {
      label: 'Part number',
      headings: anyOf(
        `(part|item|product)?sku${number}?`,
        `part${number}|pn`,
        `(item|product|stock|(oem|mfg|mfr|manufacturer)(part)?)${number}|mpn`,
        `code|number|(part|item)id`,
      ),
    },
    name: {
      label: 'Name',
      headings: anyOf(
        '(part|item|product|productservice|material)?name|productservice',
        '(part|item|product|sales)?desc(ription)?',
        'part|item|product|title',
      ),
    },
    price: {
      label: 'Selling price',
      headings: anyOf(
        `(sell|selling|sales?|retail|customer)price(rate)?${each}`,
        `(unit)?price${each}`,
        'retail|sell|list(price)?|rate|msrp',
      ),
    },
    cost: {
      label: 'Your cost',
      headings: anyOf(
        `(unit|our|my|your|last|purchase|dealer)?cost(price)?${each}`,
        '(avg|average)cost|(purchase|buy|dealer)price|wholesale(price)?',
      ),
    },
    onHand: {
      label: 'On hand',
      headings: anyOf(
        `${quantity}?(onhand|instock)${quantity}?|qoh`,
        `(current)?(stock|inventory|count|${quantity}){1,2}(level)?`,
      ),
    },
    reorderAt: {
      label: 'Reorder at',
      headings: anyOf(
        'reorder(at|point|pt|level)?',
        `min(imum)?(stock|level|onhand|${quantity})?|lowstock(alert)?`,
      ),
    },
    category: { label: 'Part or appliance', headings: anyOf('category|kind') },
  },
  needs: ['sku'],
  lack: 'No column of part numbers was found. Choose it in the preview, or head it “Part number”.',
  // Beside a “Description”, and with no other number, “Item” is the number.
  reconsider: (code, role, all) =>
    role ?? (/^(part|item)$/.test(code) && !all.includes('sku') ? 'sku' : null),
};
