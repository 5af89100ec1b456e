import {
  conflict,
  defineRule,
  field,
  invalid,
  perform,
  type Change,
} from '../core';
import {
  checkEditable,
  describeDocument,
  Document,
  editDocument,
  issue,
  startDocument,
} from '../invoices';
import { bookDelivery, deliveryTerms, holdDelivery } from './delivery';
import { Sale, saleFulfillment, saleOf } from './sale';

function openInvoice(
  change: Change,
  id: string,
  customerId: string | null,
): Document {
  if (!change.find(Document, id)) {
    perform(change, startDocument, { id, customerId });
  }
  const invoice = change.get(Document, id);
  if (invoice.kind !== 'invoice' || invoice.jobId) {
    throw invalid(
      'A counter sale needs an invoice that belongs to no job.',
      'documentId',
    );
  }
  checkEditable(invoice);
  if (saleOf(change, id)) throw conflict('This sale is already recorded.');
  if (customerId && customerId !== invoice.customerId) {
    if (invoice.customerId) {
      throw invalid('That invoice is for another customer.', 'customerId');
    }
    perform(change, editDocument, { id, customerId });
  }
  return issue(change, id);
}

/** Its invoice may be written first, or is started here and given its lines afterwards. */
export const recordSale = defineRule({
  entity: Sale,
  op: 'create',
  needs: 'seeAllInvoices',
  input: deliveryTerms.extend({
    id: field.id,
    documentId: field.id,
    customerId: field.id.nullable().default(null),
    fulfillment: saleFulfillment.default('pickup'),
  }),
  describe: ({ documentId }, rows) =>
    `Counter sale on ${describeDocument(rows, documentId)}`,
  apply(change, { id, documentId, customerId, fulfillment, ...delivery }) {
    const invoice = openInvoice(change, documentId, customerId);
    change.insert(Sale, {
      id,
      documentId,
      fulfillment,
      customerId: invoice.customerId,
      deliveryJobId:
        fulfillment === 'delivery'
          ? bookDelivery(change, invoice, delivery)
          : null,
    });
    holdDelivery(change, documentId);
  },
});
