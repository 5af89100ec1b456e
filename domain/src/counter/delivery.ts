import * as z from 'zod';
import {
  demand,
  derivedId,
  field,
  invalid,
  limits,
  performAsPermitted,
  whenChanged,
  type Change,
  type Rows,
} from '../core';
import { Address } from '../customers';
import { addDays } from '../dates';
import { becomesVoid, Document, isGoods, lineName, linesOf } from '../invoices';
import { bookJob, isFinished, Job, jobFields } from '../jobs';
import { PartMovement } from '../parts';
import { shopDay } from '../shop';
import { saleOf } from './sale';

/** Left out, it goes to the customer's one address, and waits in the tray for tomorrow morning. */
export const deliveryTerms = z.object({
  /** The id for its job, or a job that is already booked for it. */
  deliveryJobId: field.id.nullish(),
  addressId: field.id.nullish(),
  techId: jobFields.techId.default(null),
  date: jobFields.date.optional(),
  window: jobFields.window.default('AM'),
});

function onlyAddressId(rows: Rows, customerId: string): string {
  const [address, another] = rows.where(Address, 'customerId', customerId);
  if (!address || another) {
    throw invalid('Choose an address to deliver to.', 'addressId');
  }
  return address.id;
}

function loadingList(rows: Rows, documentId: string): string {
  const goods = linesOf(rows, documentId)
    .filter(line => line.kind === 'charge' && isGoods(line))
    .map(line => `${line.qty} × ${lineName(line)}`);
  return field.clipped(
    `Deliver ${goods.join(', ') || 'a counter sale'}`,
    limits.textLength,
  );
}

/** Gives the job's id. The sale's invoice is the bill, so the job itself has nothing to invoice. */
export function bookDelivery(
  change: Change,
  { id: documentId, customerId }: Document,
  {
    deliveryJobId,
    addressId,
    techId,
    date,
    window,
  }: z.output<typeof deliveryTerms>,
): string {
  if (!customerId) throw invalid('A delivery needs a customer.', 'customerId');
  const id = deliveryJobId ?? derivedId(documentId, 'delivery');
  const booked = change.find(Job, id);
  if (booked || techId) demand(change.actor, 'dispatch');
  if (booked) {
    if (booked.customerId !== customerId) {
      throw invalid('That is not a job of this customer.', 'deliveryJobId');
    }
    return change.patch(Job, id, { noCharge: true }).id;
  }
  performAsPermitted(change, bookJob, {
    id,
    customerId,
    addressId: addressId ?? onlyAddressId(change, customerId),
    techId,
    date: date ?? addDays(shopDay(change, change.at), 1),
    window,
    jobType: 'Delivery',
    problem: loadingList(change, documentId),
    noCharge: true,
  });
  return id;
}

function pendingDelivery(rows: Rows, documentId: string): Job | undefined {
  const job = rows.find(Job, saleOf(rows, documentId)?.deliveryJobId);
  return job && !isFinished(job) ? job : undefined;
}

/** A delivery waits for goods on backorder, as a repair does. */
export function holdDelivery(change: Change, documentId: string) {
  const job = pendingDelivery(change, documentId);
  if (!job) return;
  for (const { id, status } of change.where(
    PartMovement,
    'documentId',
    documentId,
  )) {
    if (status !== 'open') continue;
    change.patch(PartMovement, id, { jobId: job.id });
    change.patch(Job, job.id, { status: 'NeedsParts' });
  }
}

export const deliveriesWaitForGoods = whenChanged(
  PartMovement,
  (change, _, after) => {
    if (after?.status === 'open' && after.documentId && !after.jobId) {
      holdDelivery(change, after.documentId);
    }
  },
);

export const voidsCancelDeliveries = whenChanged(
  Document,
  (change, before, after) => {
    if (!after || !becomesVoid(before, after)) return;
    const job = pendingDelivery(change, after.id);
    if (job) {
      change.patch(Job, job.id, {
        status: 'Canceled',
        cancelReason: 'The sale was voided.',
      });
    }
  },
);
