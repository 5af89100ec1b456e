import { Part } from '../catalog';
import {
  invalid,
  sortedBy,
  sumOf,
  whenChanged,
  type Change,
  type Rows,
} from '../core';
import { becomesVoid, Document, LineItem, linesOf, retotal } from '../invoices';
import { isFinished, Job } from '../jobs';
import {
  askForRecount,
  backorderShortfall,
  backordersOfJob,
  fillBackorders,
  lowerBackorder,
  openBackorderOf,
} from './backorders';
import { drawOnOrders, standingOrdersOf } from './orders';
import {
  insertMovement,
  isOrder,
  PartMovement,
  type NewMovement,
} from './movement';

// Stock goes out with an invoice line, however the line was made, and comes back when the line no longer stands.

export function takeOut(change: Change, movement: NewMovement) {
  const outgoing = insertMovement(change, movement);
  drawOnOrders(change, outgoing);
  backorderShortfall(change, outgoing);
}

const takenQty = ({ status, qty }: PartMovement) =>
  status === 'closed' ? 0 : qty;

/** The parts that a job has taken or waits for, in the order in which they were added. */
export const usesOf = (rows: Rows, jobId: string) =>
  sortedBy(
    rows
      .where(PartMovement, 'jobId', jobId)
      .filter(movement => movement.kind === 'use' && takenQty(movement) > 0),
    use => use.at,
  );

function resize(change: Change, outgoing: PartMovement, qty: number) {
  const more = qty - takenQty(outgoing);
  if (more === 0) return;
  change.patch(
    PartMovement,
    outgoing.id,
    qty > 0 ? { qty, status: 'fulfilled' } : { status: 'closed' },
  );
  if (more > 0) return backorderShortfall(change, outgoing);
  const backorder = openBackorderOf(change, outgoing);
  if (backorder) lowerBackorder(change, backorder, -more, 'closed');
  fillBackorders(change, outgoing.partId);
}

function billedQty(rows: Rows, invoice: Document, lineId: string): number {
  const line = rows.find(LineItem, lineId);
  if (!line || invoice.status === 'Void') return 0;
  const returns = linesOf(rows, invoice.id).filter(
    other => other.returnOfId === lineId,
  );
  return line.qty - Math.floor(sumOf(returns, other => other.qty));
}

function followLine(change: Change, invoice: Document, lineId: string) {
  const outgoing = change.find(PartMovement, lineId);
  if (outgoing?.documentId !== invoice.id) return;
  const isCanceled = change.find(Job, invoice.jobId)?.status === 'Canceled';
  const most = isCanceled ? takenQty(outgoing) : Infinity;
  resize(change, outgoing, Math.min(most, billedQty(change, invoice, lineId)));
}

function followInvoice(change: Change, invoice: Document) {
  // Last first, so that what one line puts back does not fill the backorder of the next.
  for (const { id, partId } of linesOf(change, invoice.id).reverse()) {
    if (partId) followLine(change, invoice, id);
  }
}

/** A draft with a credit on it is left alone, since without the part its total could go below zero. */
const canGiveUp = (rows: Rows, { documentId, covered }: LineItem) =>
  !covered &&
  rows.find(Document, documentId)?.status === 'Draft' &&
  linesOf(rows, documentId).every(
    line => line.unitCents >= 0 || line.kind === 'discount',
  );

/**
 * A part that was both used on the job and quoted is one part. It leaves the draft invoice
 * for the accepted estimate's, and keeps its place among the backorders.
 */
function takeOutAsQuoted(change: Change, jobId: string, movement: NewMovement) {
  const earlier = usesOf(change, jobId).flatMap(
    ({ id, partId, documentId, at }) => {
      const line = change.find(LineItem, id);
      const isSamePart =
        partId === movement.partId && documentId !== movement.documentId;
      return line && isSamePart && canGiveUp(change, line) ? { line, at } : [];
    },
  );
  const use = insertMovement(change, movement);
  drawOnOrders(change, use);
  let left = use.qty;
  for (const { line } of earlier) {
    if (left <= 0) break;
    if (left < line.qty)
      change.patch(LineItem, line.id, { qty: line.qty - left });
    else change.remove(LineItem, line.id);
    retotal(change, line.documentId);
    left -= line.qty;
  }
  backorderShortfall(change, use, earlier[0]?.at);
}

export const stockFollowsLines = whenChanged(
  LineItem,
  (change, before, after) => {
    const line = after ?? before;
    if (!line || before?.qty === after?.qty) return;
    const { id, partId, qty, documentId, returnOfId } = line;
    if (returnOfId)
      return followLine(change, change.get(Document, documentId), returnOfId);
    if (!partId) return;

    const { name } = change.get(Part, partId);
    if (!Number.isInteger(qty))
      throw invalid(`Enter a whole number of “${name}”.`, 'qty');
    const document = change.get(Document, documentId);
    const { kind, status, jobId, estimateId } = document;
    if (before) return followLine(change, document, id);
    if (kind !== 'invoice' || status === 'Void') return;

    const movement: NewMovement = {
      id,
      partId,
      qty,
      jobId,
      documentId,
      kind: jobId ? 'use' : 'sell',
    };
    // An estimate's invoice is a draft only while its lines are being copied.
    if (jobId && estimateId && status === 'Draft') {
      takeOutAsQuoted(change, jobId, movement);
    } else {
      takeOut(change, movement);
    }
  },
);

export const voidsPutStockBack = whenChanged(
  Document,
  (change, before, after) => {
    if (after && becomesVoid(before, after)) {
      followInvoice(change, after);
    }
  },
);

/** What the customer has paid for stays theirs until it is refunded as a return. */
function releaseParts(change: Change, jobId: string) {
  for (const use of usesOf(change, jobId).reverse()) {
    const isPaidFor = change.find(Document, use.documentId)?.status === 'Paid';
    const awaited = openBackorderOf(change, use)?.qty ?? 0;
    resize(change, use, isPaidFor ? use.qty - awaited : 0);
  }
}

export const stockFollowsJobs = whenChanged(Job, (change, before, after) => {
  if (!before || !after || before.status === after.status) return;
  const close = ({ id }: PartMovement) =>
    change.patch(PartMovement, id, { status: 'closed' });

  if (before.status === 'NeedsParts') {
    backordersOfJob(change, after.id, 'fulfilled')
      .filter(backorder => !isOrder(backorder))
      .forEach(close);
  } else if (before.status === 'Canceled') {
    for (const invoice of change.where(Document, 'jobId', after.id)) {
      followInvoice(change, invoice);
    }
  }

  for (const order of isFinished(after)
    ? standingOrdersOf(change, after.id).map(close)
    : []) {
    fillBackorders(change, order.partId);
  }
  if (after.status === 'Canceled') {
    releaseParts(change, after.id);
  } else if (after.status === 'Completed') {
    for (const backorder of backordersOfJob(change, after.id, 'open')) {
      askForRecount(change, close(backorder), backorder.qty);
    }
  }
});
