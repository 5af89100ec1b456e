import { conflict, whenChanged } from '../core';
import { Customer } from '../customers';
import { Job } from '../jobs';
import { Document, isIssuedInvoice } from './document';

export const documentsAreKept = whenChanged(
  Customer,
  (change, before, after) => {
    if (!before || after) return;
    const isBilled =
      change.where(Document, 'customerId', before.id).length > 0 ||
      change
        .where(Job, 'customerId', before.id)
        .some(job => job.billing !== 'none');
    if (isBilled)
      throw conflict(
        'This customer has invoices or estimates, and cannot be deleted. Archive them instead.',
      );
  },
);

export const jobsKnowTheirBilling = whenChanged(
  Document,
  (change, before, after) => {
    if (
      !after?.jobId ||
      (before && isIssuedInvoice(before) === isIssuedInvoice(after))
    )
      return;
    const isInvoiced = change
      .where(Document, 'jobId', after.jobId)
      .some(isIssuedInvoice);
    change.patch(Job, after.jobId, {
      billing: isInvoiced ? 'invoiced' : 'drafted',
    });
  },
);
