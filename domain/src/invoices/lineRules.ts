import * as z from 'zod';
import { formatMoney } from '../amounts';
import { Part } from '../catalog';
import {
  checked,
  conflict,
  defineRule,
  demand,
  field,
  invalid,
  limits,
  type Change,
  type Rows,
} from '../core';
import { demandAtTheTime } from '../people';
import {
  checkEditableWhenWritten,
  demandAuthorship,
  offlineMark,
  writeOver,
} from './access';
import { Document } from './document';
import { appendLine, lineFields, LineItem, linesOf } from './lineItem';
import { describeDocument } from './lookups';
import { checkListedPrice, PriceItem } from './priceList';
import { retotal } from './standing';
import { lineCents } from './totals';

export const mostLines = 500;

function demandEditing(
  change: Change,
  documentId: string,
  recordedOffline?: boolean,
): Document {
  const document = change.get(Document, documentId);
  demandAuthorship(change, document);
  checkEditableWhenWritten(change, document, recordedOffline);
  return document;
}

/** Why nobody can change or remove a line, or null if someone can. */
export function whyLineIsFixed(rows: Rows, line: LineItem): string | null {
  if (line.locked)
    return 'This line is under warranty and can no longer be changed.';
  if (line.kind === 'discount')
    return 'This line follows from the discount. Change the discount instead.';
  const isReturned = rows
    .where(LineItem, 'documentId', line.documentId)
    .some(other => other.returnOfId === line.id);
  return isReturned
    ? 'This line was returned and refunded, so it can no longer be changed.'
    : null;
}

function editableLine(
  change: Change,
  id: string,
  recordedOffline?: boolean,
): LineItem {
  const line = change.get(LineItem, id);
  writeOver(
    change,
    demandEditing(change, line.documentId, recordedOffline),
    LineItem,
    line,
  );
  const objection = whyLineIsFixed(change, line);
  if (objection) throw conflict(objection);
  return line;
}

/** Where a line's price comes from, if it is a listed one. */
export function listingOf(rows: Rows, { partId, priceItemId }: LineItem) {
  const part = rows.find(Part, partId);
  return part && part.priceCents !== null
    ? part
    : rows.find(PriceItem, priceItemId);
}

function checkPrice(change: Change, line: LineItem, before?: LineItem) {
  if (line.unitCents < 0) demandAtTheTime(change, 'changePrices');
  const listing = listingOf(change, line);
  if (listing && line.unitCents !== before?.unitCents) {
    checkListedPrice(change, listing, line.unitCents);
  }
  if (Math.abs(lineCents(line)) > limits.cents)
    throw invalid(`A line cannot be over ${formatMoney(limits.cents)}.`, 'qty');
}

const priced = z.object(lineFields).pick({ category: true, unitCents: true });

export const addLine = defineRule({
  entity: LineItem,
  op: 'create',
  needs: 'signedIn',
  input: z
    .object(lineFields)
    .partial()
    .extend({
      id: field.id,
      documentId: field.id,
      qty: lineFields.qty.default(1),
      partId: field.id.nullable().default(null),
      /** Whatever the line leaves out is taken from this item of the price list. */
      priceItemId: field.id.nullable().default(null),
      ...offlineMark,
    }),
  describe: ({ description, documentId }, rows) =>
    `Added ${description || 'a line'} to ${describeDocument(rows, documentId)}`,
  apply(change, { recordedOffline, ...input }) {
    const count = linesOf(change, input.documentId).length;
    const listed = input.priceItemId
      ? change.get(PriceItem, input.priceItemId)
      : undefined;
    const price = checked(priced, {
      category: input.category ?? listed?.category,
      unitCents: input.unitCents ?? listed?.priceCents,
    });
    const document = demandEditing(change, input.documentId, recordedOffline);
    if (count >= mostLines)
      throw invalid(`A document can have at most ${mostLines} lines.`);

    const line = appendLine(change, {
      ...input,
      ...price,
      description: input.description ?? listed?.name ?? '',
      taxable: input.taxable ?? listed?.taxable ?? true,
    });
    writeOver(change, document, LineItem, line);
    checkPrice(change, line);
    retotal(change, document.id);
  },
});

export const editLine = defineRule({
  entity: LineItem,
  op: 'update',
  needs: 'signedIn',
  input: field.changesTo({ ...lineFields, ...offlineMark }),
  neverMerged: ['recordedOffline'],
  apply(change, { id, recordedOffline, ...values }) {
    const line = editableLine(change, id, recordedOffline);
    if (line.kind !== 'charge')
      throw conflict(
        'This line is worked out for you. It can be removed, but not changed.',
      );
    checkPrice(change, change.patch(LineItem, id, values), line);
    retotal(change, line.documentId);
  },
});

export const cameFromRefund = ({ kind }: LineItem) =>
  kind === 'return' || kind === 'allowance';

export const deleteLine = defineRule({
  entity: LineItem,
  op: 'delete',
  needs: 'signedIn',
  input: field.onlyId.extend(offlineMark),
  apply(change, { id, recordedOffline }) {
    const line = editableLine(change, id, recordedOffline);
    if (cameFromRefund(line)) demand(change.actor, 'refund');
    change.remove(LineItem, id);
    retotal(change, line.documentId);
  },
});
