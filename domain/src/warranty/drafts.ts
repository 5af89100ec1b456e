import {
  conflict,
  derivedId,
  invalid,
  whenChanged,
  type Change,
  type Rows,
} from '../core';
import {
  becomesVoid,
  Document,
  LineItem,
  linesOf,
  totalWithDiscount,
  whyLineIsFixed,
} from '../invoices';
import { claimsOf, isWithProvider, WarrantyClaim } from './claim';

// Every covered line of an invoice is in a claim. A draft follows its lines until it is submitted.

/** The lines that a new claim can take: those in no claim, or in a draft that names no provider yet. */
export function claimableLines(rows: Rows, documentId: string): LineItem[] {
  const spokenFor = claimsOf(rows, documentId)
    .filter(({ status, provider }) => status === 'Draft' && provider)
    .flatMap(claim => claim.lineIds);
  return linesOf(rows, documentId).filter(
    line =>
      line.kind === 'charge' &&
      line.unitCents >= 0 &&
      !spokenFor.includes(line.id) &&
      !whyLineIsFixed(rows, line),
  );
}

/** Whether the customer is still charged for something that a claim could take. */
export const isClaimable = (rows: Rows, { id, kind, status }: Document) =>
  kind === 'invoice' &&
  status !== 'Void' &&
  claimableLines(rows, id).some(line => !line.covered);

/** What some lines come to on the customer's total, with their tax and their share of any discount. */
export function worthOf(
  invoice: Document,
  lines: readonly LineItem[],
  lineIds: readonly string[],
): number {
  const chosen = new Set(lineIds);
  const totalIf = (covered: boolean) =>
    totalWithDiscount(
      lines.map(line => (chosen.has(line.id) ? { ...line, covered } : line)),
      invoice,
    );
  return Math.max(0, totalIf(false) - totalIf(true));
}

export const insertClaim = (
  change: Change,
  invoice: Document,
  heading: Pick<WarrantyClaim, 'id' | 'provider' | 'claimNo' | 'lineIds'>,
) =>
  change.insert(WarrantyClaim, {
    ...heading,
    jobId: invoice.jobId,
    documentId: invoice.id,
    status: 'Draft',
    claimedCents: 0,
    laborCents: 0,
    paidCents: 0,
    denialReason: null,
    denialAction: null,
    submittedOn: null,
    paidOn: null,
    closedAt: null,
    createdAt: change.at,
  });

export const draftClaimsOf = (rows: Rows, documentId: string) =>
  claimsOf(rows, documentId).filter(claim => claim.status === 'Draft');

/** It follows from the invoice, so that two people who cover its lines offline make one claim. */
function nextClaimId(rows: Rows, documentId: string, count = 1): string {
  const id = derivedId(documentId, 'claim', String(count));
  return rows.find(WarrantyClaim, id)
    ? nextClaimId(rows, documentId, count + 1)
    : id;
}

function adoptLines(
  change: Change,
  invoice: Document,
  covered: readonly LineItem[],
) {
  const drafts = draftClaimsOf(change, invoice.id);
  const claimed = new Set(drafts.flatMap(draft => draft.lineIds));
  const strayIds = covered.map(line => line.id).filter(id => !claimed.has(id));
  if (strayIds.length === 0) return;
  const { id, lineIds } =
    drafts[0] ??
    insertClaim(change, invoice, {
      id: nextClaimId(change, invoice.id),
      provider: '',
      claimNo: '',
      lineIds: [],
    });
  change.patch(WarrantyClaim, id, { lineIds: [...lineIds, ...strayIds] });
}

export function redraftClaims(change: Change, documentId: string) {
  const invoice = change.get(Document, documentId);
  const holdsClaims =
    change.onServer || WarrantyClaim.reach(change.actor) === 'all';
  if (!holdsClaims || invoice.kind !== 'invoice') return;

  const lines = linesOf(change, documentId);
  const covered =
    invoice.status === 'Void'
      ? []
      : lines.filter(line => line.covered && !line.locked);
  adoptLines(change, invoice, covered);
  for (const draft of draftClaimsOf(change, documentId)) {
    const claimed = new Set(draft.lineIds);
    const own = covered.filter(line => claimed.has(line.id));
    const lineIds = own.map(line => line.id);
    const laborIds = own
      .filter(line => line.category === 'labor')
      .map(line => line.id);
    if (own.length === 0) {
      change.remove(WarrantyClaim, draft.id);
    } else {
      change.patch(WarrantyClaim, draft.id, {
        lineIds,
        claimedCents: worthOf(invoice, lines, lineIds),
        laborCents: worthOf({ ...invoice, taxExempt: true }, lines, laborIds),
      });
    }
  }
}

const hasCoveredLines = (rows: Rows, documentId: string) =>
  rows.where(LineItem, 'documentId', documentId).some(line => line.covered);

export const draftClaimsFollowLines = whenChanged(
  LineItem,
  (change, before, after) => {
    const line = after ?? before;
    // Only a claim's own rules touch a locked line.
    if (!line || before?.locked || after?.locked) return;
    if (after?.covered && after.unitCents < 0) {
      throw invalid('A discount cannot be under warranty.', 'covered');
    }
    if (before?.covered || hasCoveredLines(change, line.documentId)) {
      redraftClaims(change, line.documentId);
    }
  },
);

export const claimsFollowInvoices = whenChanged(
  Document,
  (change, before, after) => {
    if (!before || !after) return;
    const isVoided = becomesVoid(before, after);
    const hasNewTerms =
      before.taxExempt !== after.taxExempt ||
      before.discount !== after.discount;
    if (!(isVoided || hasNewTerms) || !hasCoveredLines(change, after.id))
      return;
    if (
      isVoided &&
      claimsOf(change, after.id).some(
        claim => isWithProvider(claim) || claim.status === 'Paid',
      )
    ) {
      throw conflict(
        'This invoice cannot be voided while a warranty claim stands on it.',
      );
    }
    redraftClaims(change, after.id);
  },
);
