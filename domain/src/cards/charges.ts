import * as z from 'zod';
import { can } from '../access';
import { formatMoney } from '../amounts';
import {
  conflict,
  demand,
  field,
  invalid,
  Refusal,
  sumOf,
  type Change,
  type Rows,
} from '../core';
import {
  amountAskedFor,
  awaitsPayment,
  Document,
  estimateCannotBePaid,
  issue,
  notYourInvoice,
  seesDocumentsOf,
} from '../invoices';
import { Job } from '../jobs';
import { Payment, wasTaken } from '../payments';
import { demandEdition } from '../sending';
import { shopDay } from '../shop';
import { findAttempt, idAlreadyUsed } from './attempts';

export const chargeTerms = z.object({
  id: field.id,
  documentId: field.id,
  amountCents: field.positiveCents,
});
export type ChargeTerms = z.output<typeof chargeTerms>;

export const chargeRequest = chargeTerms.extend({
  token: field.text.min(1, 'Enter the card.'),
});
export type ChargeRequest = z.output<typeof chargeRequest>;

/** What charges that are still with the processor have set aside. */
export const heldCents = (rows: Rows, documentId: string) =>
  sumOf(rows.where(Payment, 'documentId', documentId), payment =>
    payment.status === 'pending' ? payment.amountCents : 0,
  );

function isRepeat(
  change: Change,
  { id, documentId, amountCents }: ChargeTerms,
): boolean {
  if (!findAttempt(change, id)) return false;
  const first = change.find(Payment, id);
  const isSame =
    first?.documentId === documentId &&
    first.amountCents === amountCents &&
    first.takenById === change.actor.id &&
    (first.processorRef !== null || !wasTaken(first));
  if (!isSame) throw idAlreadyUsed();
  return true;
}

/** Unlike cash, no money has changed hands yet, so someone who has left the job is refused. */
function invoiceToCharge(change: Change, documentId: string): Document {
  const { actor } = change;
  demand(actor, 'takePayments');
  const invoice = change.get(Document, documentId);
  const job = change.find(Job, invoice.jobId);
  if (!(job ? seesDocumentsOf(actor, job) : can(actor, 'seeAllInvoices')))
    throw notYourInvoice();
  if (invoice.kind === 'estimate') throw estimateCannotBePaid();
  return invoice;
}

function checkAmount(rows: Rows, invoice: Document, amountCents: number) {
  if (!awaitsPayment(invoice))
    throw conflict(
      'Nothing is owed on this invoice. The card was not charged.',
    );
  if (amountCents > invoice.balanceCents)
    throw invalid(
      `Only ${formatMoney(invoice.balanceCents)} is owed.`,
      'amountCents',
    );
  const held = heldCents(rows, invoice.id);
  if (held > 0 && amountCents > amountAskedFor(invoice) - held) {
    throw new Refusal(
      409,
      'payment_in_progress',
      'Another card payment on this invoice is going through. This card was not charged.',
    );
  }
}

function insertCharge(
  change: Change,
  { id, documentId, amountCents }: ChargeTerms,
  status: 'pending' | 'failed',
) {
  change.insert(Payment, {
    id,
    documentId,
    amountCents,
    status,
    method: 'card',
    refundedCents: 0,
    checkNo: null,
    processorRef: null,
    recordedOffline: false,
    takenById: change.actor.id,
    at: change.at,
    day: shopDay(change, change.at),
  });
}

/** Gives whether the attempt is new. Only then may the processor be asked to charge. */
export function beginCharge(change: Change, terms: ChargeTerms): boolean {
  if (isRepeat(change, terms)) return false;
  checkAmount(
    change,
    invoiceToCharge(change, terms.documentId),
    terms.amountCents,
  );
  issue(change, terms.documentId);
  insertCharge(change, terms, 'pending');
  return true;
}

/** A customer pays exactly what the link asks for, on the invoice as they saw it. */
export function beginLinkCharge(
  change: Change,
  terms: ChargeTerms,
  edition: string,
): boolean {
  if (isRepeat(change, terms)) return false;
  const invoice = change.get(Document, terms.documentId);
  if (awaitsPayment(invoice)) {
    demandEdition(change, invoice, edition);
    if (terms.amountCents !== amountAskedFor(invoice))
      throw invalid('That is not the amount due.', 'amountCents');
  }
  return beginCharge(change, terms);
}

/** For a device that heard no answer. If its request has not arrived by now, it must never charge. */
export function closeIfUnseen(change: Change, terms: ChargeTerms) {
  if (isRepeat(change, terms)) return;
  invoiceToCharge(change, terms.documentId);
  insertCharge(change, terms, 'failed');
}
