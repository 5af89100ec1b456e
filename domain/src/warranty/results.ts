import { centsIn, formatMoney, shareOf } from '../amounts';
import { derivedId, invalid, type Change } from '../core';

import {
  appendLine,
  Document,
  issue,
  LineItem,
  linesOf,
  portionsOf,
  retotal,
  spread,
  totalsOf,
  type PricedLine,
  dueByTerms,
} from '../invoices';
import { shopDay } from '../shop';
import { claimedLines, WarrantyClaim, type ClaimStatus } from './claim';
import { redraftClaims } from './drafts';

type Adjustment = PricedLine & { description: string };

export function markLines(
  change: Change,
  claim: WarrantyClaim,
  marks: Partial<Pick<LineItem, 'covered' | 'locked'>>,
) {
  for (const id of claim.lineIds) change.patch(LineItem, id, marks);
}

function adjustBill(
  change: Change,
  { id, documentId }: WarrantyClaim,
  adjustments: readonly Adjustment[],
) {
  for (const [index, line] of adjustments.entries()) {
    appendLine(change, {
      ...line,
      id: derivedId(id, 'adjustment', String(index)),
      documentId,
      kind: 'allowance',
      locked: true,
    });
  }
}

const untaxed = (
  claimed: readonly LineItem[],
  description: string,
  unitCents: number,
): Adjustment => ({
  category: claimed[0]?.category ?? 'labor',
  description,
  qty: 1,
  unitCents,
  taxable: false,
});

/** Lines that raise the total by exactly what was left unpaid, divided among the claim's categories and their tax. */
function unpaidRest(change: Change, claim: WarrantyClaim): Adjustment[] {
  const invoice = change.get(Document, claim.documentId);
  const restCents = claim.claimedCents - claim.paidCents;
  const claimed = claimedLines(change, claim).map(line => ({
    ...line,
    covered: false,
  }));
  const portions = portionsOf(claimed);
  const beforeTaxCents = shareOf(
    restCents,
    centsIn(portions),
    totalsOf(claimed, invoice).totalCents,
  );
  const shares = spread(beforeTaxCents, portions).map(
    ({ cents, ...portion }) => ({
      ...portion,
      description: 'Not paid by the warranty',
      qty: 1,
      unitCents: cents,
    }),
  );
  const raised = totalsOf([...linesOf(change, invoice.id), ...shares], invoice);
  const missingCents = invoice.totalCents + restCents - raised.totalCents;
  return missingCents === 0
    ? shares
    : [...shares, untaxed(claimed, 'Rounding', missingCents)];
}

/** Bills or writes off what the provider did not pay. */
function settleUnpaid(change: Change, claim: WarrantyClaim) {
  const { id, balanceCents } = change.get(Document, claim.documentId);
  if (!claim.denialAction) {
    throw invalid(
      'Choose whether to bill the customer or write it off.',
      'denialAction',
    );
  }
  if (claim.denialAction === 'writeOff') {
    const description =
      claim.status === 'Denied'
        ? 'Warranty work written off'
        : 'Rest of the warranty work written off';
    adjustBill(change, claim, [
      untaxed(claimedLines(change, claim), description, 0),
    ]);
  } else if (claim.status === 'Denied') {
    markLines(change, claim, { covered: false, locked: false });
  } else {
    adjustBill(change, claim, unpaidRest(change, claim));
  }

  // A customer who owed nothing until now is not overdue.
  if (retotal(change, id).balanceCents > 0 && balanceCents <= 0) {
    change.patch(Document, id, {
      dueOn: dueByTerms(change),
    });
  }
}

export type ClaimResult = Partial<
  Pick<WarrantyClaim, 'denialAction' | 'paidCents'>
>;

function recordProviderPayment(
  change: Change,
  { id, claimedCents }: WarrantyClaim,
  result: ClaimResult,
) {
  const { paidCents = claimedCents, denialAction } = result;
  if (paidCents > claimedCents) {
    throw invalid(
      `The claim is for only ${formatMoney(claimedCents)}.`,
      'paidCents',
    );
  }
  change.patch(WarrantyClaim, id, {
    paidCents,
    paidOn: shopDay(change, change.at),
    closedAt: change.at,
  });
  if (paidCents < claimedCents) {
    settleUnpaid(change, change.patch(WarrantyClaim, id, { denialAction }));
  }
}

/** Moves a claim that is still open to another status, and changes its invoice to match. */
export function moveClaim(
  change: Change,
  id: string,
  status: ClaimStatus,
  result: ClaimResult = {},
) {
  const claim = change.patch(WarrantyClaim, id, { status });
  markLines(change, claim, { locked: status !== 'Draft' });
  if (status !== 'Draft') issue(change, claim.documentId);

  if (status === 'Draft') {
    change.patch(WarrantyClaim, id, { submittedOn: null });
  } else if (status === 'Denied') {
    settleUnpaid(
      change,
      change.patch(WarrantyClaim, id, {
        denialAction: result.denialAction,
        closedAt: change.at,
      }),
    );
  } else if (!claim.provider) {
    throw invalid('Name the warranty provider first.', 'provider');
  } else if (status === 'Paid') {
    recordProviderPayment(change, claim, result);
  } else {
    change.patch(WarrantyClaim, id, {
      submittedOn: claim.submittedOn ?? shopDay(change, change.at),
    });
  }
  redraftClaims(change, claim.documentId);
}
