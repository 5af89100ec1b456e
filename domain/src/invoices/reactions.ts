import { conflict, whenChanged } from '../core';
import { Customer } from '../customers';
import { isFinished, Job } from '../jobs';
import { Document, isIssuedInvoice } from './document';
import { dueByTerms } from './standing';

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

export const finishedWorkFallsDue = whenChanged(
  Job,
  (change, before, after) => {
    if (
      !before ||
      isFinished(before) ||
      !after ||
      !isFinished(after) ||
      after.billing !== 'invoiced'
    ) {
      return;
    }
    for (const invoice of change.where(Document, 'jobId', after.id)) {
      if (isIssuedInvoice(invoice) && !invoice.dueOn) {
        change.patch(Document, invoice.id, { dueOn: dueByTerms(change) });
      }
    }
  },
);
