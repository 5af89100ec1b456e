import { conflict, demand, type Change } from '../core';
import { beginRefund, Payment, Refund, type RefundRequest } from '../payments';
import { findAttempt, idAlreadyUsed } from './attempts';

/** Gives whether the attempt is new. Only then may the processor be asked to refund. */
export function beginCardRefund(
  change: Change,
  request: RefundRequest,
): boolean {
  const { id, paymentId, amountCents } = request;
  demand(change.actor, 'seeAllInvoices');
  demand(change.actor, 'refund');
  if (findAttempt(change, id)) {
    const first = change.find(Refund, id);
    const isSame =
      first?.paymentId === paymentId &&
      first.amountCents === (amountCents ?? first.amountCents);
    if (!isSame) throw idAlreadyUsed();
    return false;
  }
  if (change.get(Payment, paymentId).processorRef === null)
    throw conflict('This payment did not go through the card processor.');
  beginRefund(change, request);
  return true;
}
