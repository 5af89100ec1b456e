import {
  addLine,
  priceList,
  type Document,
  type PriceItem,
} from '@pilotlight/domain';
import { newId, save, useRows } from '../../../services/sync';
import { useEditing } from './useEditing';

export function useListedPrices(document: Document) {
  const { mark } = useEditing(document);
  return {
    items: useRows(rows => priceList(rows), []),
    /** Sends the item as this device shows it, which the office may have changed since. */
    add: ({ id, name, category, priceCents, taxable }: PriceItem) =>
      save(
        addLine.with({
          id: newId(),
          documentId: document.id,
          priceItemId: id,
          description: name,
          category,
          unitCents: priceCents,
          taxable,
          ...mark,
        }),
      ),
  };
}
