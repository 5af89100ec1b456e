import * as z from 'zod';
import { defineEntity, field, onlyWith, type RowOf, type Rows } from '../core';
import { Customer } from '../customers';
import { Document } from '../invoices';
import { Job } from '../jobs';

export const saleFulfillment = z.enum(['pickup', 'delivery']);

/** A sale at the counter. Its goods and its money are on its invoice. */
export const Sale = defineEntity({
  name: 'sale',
  noun: 'counter sale',
  schema: z.object({
    id: field.id,
    /** Null for a walk-in. */
    customerId: field.id.nullable(),
    documentId: field.id,
    fulfillment: saleFulfillment,
    deliveryJobId: field.id.nullable(),
  }),
  links: { customerId: Customer, documentId: Document, deliveryJobId: Job },
  travelsWith: 'documentId',
  reach: onlyWith('seeAllInvoices'),
  audited: true,
});
export type Sale = RowOf<typeof Sale>;

export const saleOf = (rows: Rows, documentId: string): Sale | undefined =>
  rows.where(Sale, 'documentId', documentId)[0];
