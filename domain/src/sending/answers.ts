import { raiseAlert } from '../alerts';
import { formatMoney } from '../amounts';
import { checked, Refusal, type Change, type Rows } from '../core';
import {
  acceptEstimate,
  awaitsAnswer,
  declineEstimate,
  Document,
  documentFields,
  documentTitle,
  invoiceIdFor,
  isEditable,
  payerName,
} from '../invoices';
import { Job } from '../jobs';
import { User } from '../people';
import { editionOf } from './content';

/** An accepted estimate's link leads on to its invoice, so one link serves from the quote to the receipt. */
export function documentBehindLink(
  rows: Rows,
  linkedId: string,
): Document | undefined {
  const document = rows.find(Document, linkedId);
  return document?.status === 'Accepted'
    ? rows.find(Document, invoiceIdFor(linkedId))
    : document;
}

export const canBeAccepted = (document: Document) =>
  document.kind === 'estimate' && isEditable(document);

export function demandEdition(rows: Rows, document: Document, edition: string) {
  if (editionOf(rows, document) !== edition) {
    throw new Refusal(
      409,
      'changed',
      `This ${document.kind} has changed since you opened it. Please look it over again.`,
    );
  }
}

function announce(
  change: Change,
  estimate: Document,
  answer: string,
  recordId: string,
) {
  const { customerId, jobId, totalCents } = estimate;
  const title = `${payerName(change, estimate)} ${answer} ${documentTitle(estimate).toLowerCase()}`;
  raiseAlert(change, {
    to: 'seeAllInvoices',
    title,
    body: `It comes to ${formatMoney(totalCents)}.`,
    topic: 'document',
    recordId,
    customerId,
  });
  const assignee = change.find(User, change.find(Job, jobId)?.techId);
  if (assignee?.role === 'tech') {
    raiseAlert(change, {
      to: { userId: assignee.id },
      title,
      topic: 'job',
      recordId: jobId,
      customerId,
    });
  }
}

/** Does nothing to an estimate that is past answering: the page then shows where things stand. */
export function acceptFromLink(
  change: Change,
  estimateId: string,
  { name, edition }: { name: string; edition: string },
) {
  const estimate = change.get(Document, estimateId);
  if (!canBeAccepted(estimate)) return;
  demandEdition(change, estimate, edition);
  const invoiceId = acceptEstimate(
    change,
    estimateId,
    checked(documentFields.acceptedBy, name),
  );
  announce(change, estimate, 'accepted', invoiceId);
}

export function declineFromLink(change: Change, estimateId: string) {
  const estimate = change.get(Document, estimateId);
  if (!awaitsAnswer(estimate)) return;
  declineEstimate(change, estimateId);
  announce(change, estimate, 'declined', estimateId);
}
