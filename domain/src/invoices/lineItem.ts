import * as z from 'zod';
import {
  defineEntity,
  field,
  sortedBy,
  type Change,
  type RowOf,
  type Rows,
} from '../core';
import { lineCategories, lineCategoryLabels } from './categories';
import { Document, documentReach } from './document';
import { PriceItem } from './priceList';

export const lineFields = {
  category: z.enum(lineCategories),
  description: field.line,
  qty: field.quantity,
  /** Negative for a discount. */
  unitCents: field.signedCents,
  taxable: z.boolean(),
  /** Under warranty: shown, but left out of the customer's total. */
  covered: z.boolean(),
};

/** People write charges, and rules work out the rest. A document shows them in this order. */
const lineKinds = [
  'charge',
  'return',
  'discount',
  'diagnosticCredit',
  'allowance',
] as const;

export const LineItem = defineEntity({
  name: 'lineItem',
  noun: 'invoice line',
  schema: z.object({
    id: field.id,
    documentId: field.id,
    ...lineFields,
    kind: z.enum(lineKinds),
    partId: field.id.nullable(),
    priceItemId: field.id.nullable(),
    /** On a return, the charge that it takes back. */
    returnOfId: field.id.nullable(),
    position: z.int(),
    /** Part of a submitted warranty claim. */
    locked: z.boolean(),
  }),
  links: { documentId: Document, priceItemId: PriceItem },
  travelsWith: 'documentId',
  reach: documentReach,
  audited: true,
});
export type LineItem = RowOf<typeof LineItem>;

export const linesOf = (rows: Rows, documentId: string) =>
  sortedBy(
    rows.where(LineItem, 'documentId', documentId),
    line => lineKinds.indexOf(line.kind),
    line => line.position,
  );

export const lineName = ({
  description,
  category,
}: Pick<LineItem, 'description' | 'category'>) =>
  description || lineCategoryLabels[category];

type NewLine = Partial<LineItem> &
  Pick<
    LineItem,
    'id' | 'documentId' | 'category' | 'description' | 'unitCents'
  >;

/** Adds a line at the end, with no checks. Call `retotal` afterwards. */
export function appendLine(change: Change, line: NewLine): LineItem {
  const positions = change
    .where(LineItem, 'documentId', line.documentId)
    .map(other => other.position);
  return change.insert(LineItem, {
    qty: 1,
    taxable: true,
    kind: 'charge',
    partId: null,
    priceItemId: null,
    returnOfId: null,
    covered: false,
    locked: false,
    ...line,
    position: Math.max(0, ...positions) + 1,
  });
}
