import { centsIn } from '../amounts';
import { conflict, sumOf, whenChanged, type Change, type Rows } from '../core';
import {
  becomesVoid,
  Document,
  documentTitle,
  isIssuedInvoice,
} from './document';
import { appendLine, LineItem, linesOf } from './lineItem';
import { deduction, portionsOf } from './portions';
import { retotal } from './standing';
import { lineCents, totalsOf } from './totals';

const isCredit = (line: LineItem) => line.kind === 'diagnosticCredit';

const isServiceCall = (line: LineItem) =>
  line.category === 'serviceCall' && !isCredit(line);

const documentsOfJob = (rows: Rows, { jobId }: Document) =>
  jobId ? rows.where(Document, 'jobId', jobId) : [];

/** The service calls that the job's customer is charged: on an invoice already out, or on this very document. */
function billedServiceCalls(rows: Rows, document: Document): LineItem[] {
  // This document's discount on the call falls away once the call is credited.
  const isOwnDiscount = (line: LineItem) =>
    line.kind === 'discount' && line.documentId === document.id;
  return documentsOfJob(rows, document)
    .filter(other => other.id === document.id || isIssuedInvoice(other))
    .flatMap(other => linesOf(rows, other.id))
    .filter(
      line => isServiceCall(line) && !line.covered && !isOwnDiscount(line),
    );
}

/** Each of a job's estimates may promise the credit, but only one invoice gives it. */
export function isDiagnosticCredited(rows: Rows, document: Document): boolean {
  return documentsOfJob(rows, document)
    .filter(
      ({ id, kind, status }) =>
        id === document.id || (kind === 'invoice' && status !== 'Void'),
    )
    .some(other => linesOf(rows, other.id).some(isCredit));
}

/** The line that would credit one service call against this repair, or null if none is due. */
export function diagnosticCreditFor(rows: Rows, document: Document) {
  if (isDiagnosticCredited(rows, document)) return null;
  const calls = billedServiceCalls(rows, document);
  const feeCents = Math.max(0, ...calls.map(call => call.unitCents));
  const lines = linesOf(rows, document.id);
  const repairCents = centsIn(
    portionsOf(lines.filter(line => !isServiceCall(line))),
  );
  const cents = Math.min(
    feeCents,
    sumOf(calls, lineCents),
    repairCents,
    document.totalCents,
  );
  if (cents <= 0) return null;

  const taxable = calls.some(
    call => call.unitCents === feeCents && call.taxable,
  );
  const credit = deduction({ category: 'serviceCall', taxable, cents });
  // The fee's tax comes back with it, unless the repair is too small to bear that.
  return totalsOf([...lines, credit], document).totalCents < 0
    ? { ...credit, taxable: false }
    : credit;
}

export function creditDiagnostic(change: Change, documentId: string) {
  if (linesOf(change, documentId).some(isCredit)) return;
  const document = change.get(Document, documentId);
  const credit = diagnosticCreditFor(change, document);
  if (!credit) {
    throw conflict(
      isDiagnosticCredited(change, document)
        ? 'This job’s service call has already been credited.'
        : 'The credit needs a billed service call on this job, and a repair to set it against.',
    );
  }
  appendLine(change, {
    ...credit,
    id: change.idFor('diagnosticCredit'),
    documentId,
    kind: 'diagnosticCredit',
    description: 'Service call credited to the repair',
  });
  retotal(change, documentId);
}

function checkCreditsStand(change: Change, changed: Document) {
  for (const document of documentsOfJob(change, changed)) {
    if (['Void', 'Accepted', 'Declined'].includes(document.status)) continue;
    const credit = linesOf(change, document.id).find(isCredit);
    if (
      credit &&
      sumOf([...billedServiceCalls(change, document), credit], lineCents) < 0
    ) {
      throw conflict(
        `${documentTitle(document)} credits this service call. Remove that credit first.`,
      );
    }
  }
}

export const creditedServiceCallsStayBilled = [
  whenChanged(LineItem, (change, before) => {
    if (before?.kind !== 'charge' || !isServiceCall(before)) return;
    const document = change.find(Document, before.documentId);
    if (document) checkCreditsStand(change, document);
  }),
  whenChanged(Document, (change, before, after) => {
    const isVoided = after && becomesVoid(before, after);
    if (isVoided && linesOf(change, after.id).some(isServiceCall))
      checkCreditsStand(change, after);
  }),
];
