import * as z from 'zod';
import {
  conflict,
  defineRule,
  distinct,
  field,
  invalid,
  type Change,
} from '../core';
import {
  checkEditable,
  describeDocument,
  Document,
  mostLines,
  retotal,
} from '../invoices';
import { claimFields, WarrantyClaim, type ClaimStatus } from './claim';
import {
  claimableLines,
  draftClaimsOf,
  insertClaim,
  redraftClaims,
} from './drafts';
import { markLines, moveClaim, type ClaimResult } from './results';

export const claimLineIds = field
  .listUpTo(mostLines, z.array(field.id).min(1, 'Choose at least one line.'))
  .overwrite(distinct);

function checkClaimable(
  change: Change,
  invoice: Document,
  lineIds: readonly string[],
) {
  if (invoice.kind !== 'invoice') {
    throw invalid(
      'A claim is made from an invoice, not an estimate.',
      'documentId',
    );
  }
  checkEditable(invoice);
  const free = new Set(claimableLines(change, invoice.id).map(line => line.id));
  if (!lineIds.every(id => free.has(id))) {
    throw invalid(
      'Choose charges of this invoice that are not already claimed or returned.',
      'lineIds',
    );
  }
}

export const startClaim = defineRule({
  entity: WarrantyClaim,
  op: 'create',
  needs: 'seeAllInvoices',
  input: z.object({
    id: field.id,
    documentId: field.id,
    provider: claimFields.provider.default(''),
    claimNo: claimFields.claimNo.default(''),
    lineIds: claimLineIds,
    status: z
      .enum(['Draft', 'Submitted'], 'A new claim is Draft or Submitted.')
      .default('Draft'),
  }),
  describe: ({ documentId }, rows) =>
    `Warranty claim on ${describeDocument(rows, documentId)}`,
  apply(change, { documentId, status, ...heading }) {
    const invoice = change.get(Document, documentId);
    checkClaimable(change, invoice, heading.lineIds);
    for (const { id, lineIds } of draftClaimsOf(change, documentId)) {
      change.patch(WarrantyClaim, id, {
        lineIds: lineIds.filter(lineId => !heading.lineIds.includes(lineId)),
      });
    }
    const claim = insertClaim(change, invoice, heading);
    // Locked meanwhile, or the draft would follow its first covered line and drop the rest.
    markLines(change, claim, { covered: true, locked: true });
    markLines(change, claim, { locked: false });
    retotal(change, documentId);
    redraftClaims(change, documentId);
    if (status !== 'Draft') moveClaim(change, claim.id, status);
  },
});

/** Two people may record the same result, but a different one comes too late. */
function checkSameResult(
  claim: WarrantyClaim,
  status: ClaimStatus,
  { denialAction, paidCents }: ClaimResult,
) {
  const isSame =
    status === claim.status &&
    (denialAction ?? claim.denialAction) === claim.denialAction &&
    (paidCents ?? claim.paidCents) === claim.paidCents;
  if (!isSame) {
    throw conflict(
      `This claim was already ${claim.status.toLowerCase()}, and its result cannot be changed.`,
    );
  }
}

export const editClaim = defineRule({
  entity: WarrantyClaim,
  op: 'update',
  needs: 'seeAllInvoices',
  input: field.changesTo({ ...claimFields, paidCents: field.positiveCents }),
  neverMerged: ['status', 'denialAction', 'paidCents'],
  describe: ({ status }) =>
    status ? `Marked a warranty claim “${status}”` : 'Changed a warranty claim',
  apply(change, { id, status, denialAction, paidCents, ...details }) {
    const claim = change.patch(WarrantyClaim, id, details);
    const result = { denialAction, paidCents };
    if (paidCents && status !== 'Paid') {
      throw invalid('An amount paid goes with the status Paid.', 'paidCents');
    }
    if (denialAction && status !== 'Denied' && status !== 'Paid') {
      throw invalid(
        'That choice goes with the status Denied or Paid.',
        'denialAction',
      );
    }
    if (!status) return;
    if (claim.closedAt) checkSameResult(claim, status, result);
    else if (status !== claim.status) moveClaim(change, id, status, result);
  },
});

/** Its lines go back on the customer's bill. */
export const deleteClaim = defineRule({
  entity: WarrantyClaim,
  op: 'delete',
  needs: 'seeAllInvoices',
  input: field.onlyId,
  apply(change, { id }) {
    const claim = change.get(WarrantyClaim, id);
    if (claim.status !== 'Draft') {
      throw conflict('Only a draft claim can be deleted.');
    }
    markLines(change, claim, { covered: false });
    retotal(change, claim.documentId);
  },
});
