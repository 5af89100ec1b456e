import * as z from 'zod';
import { defineEntity, field, sortedBy, type RowOf, type Rows } from '../core';
import { lineCategories } from './categories';
import { Document, documentReach } from './document';

export const lineFields = {
  category: z.enum(lineCategories),
  description: field.line,
  qty: field.quantity,
  /** Negative for a discount. */
  unitCents: field.signedCents,
  taxable: z.boolean(),
};

export const LineItem = defineEntity({
  name: 'lineItem',
  noun: 'invoice line',
  schema: z.object({
    id: field.id,
    documentId: field.id,
    ...lineFields,
    partId: field.id.nullable(),
    position: z.int(),
    /** Under warranty: shown, but left out of the customer's total. */
    covered: z.boolean(),
    /** Part of a submitted warranty claim. */
    locked: z.boolean(),
  }),
  links: { documentId: Document },
  travelsWith: 'documentId',
  reach: documentReach,
  audited: true,
});
export type LineItem = RowOf<typeof LineItem>;

export const linesOf = (rows: Rows, documentId: string) =>
  sortedBy(
    rows.where(LineItem, 'documentId', documentId),
    line => line.position,
  );
