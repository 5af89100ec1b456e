import * as z from 'zod';
import { formatMoney } from '../amounts';
import {
  conflict,
  defineRule,
  field,
  invalid,
  limits,
  type Change,
} from '../core';
import { demandAtTheTime } from '../people';
import { demandAuthorship } from './access';
import { lineCategoryLabels } from './categories';
import { Document } from './document';
import { checkEditable } from './documentRules';
import { lineFields, LineItem, linesOf } from './lineItem';
import { retotal } from './standing';
import { lineCents } from './totals';

export const mostLines = 500;

function demandEditing(change: Change, documentId: string) {
  const document = change.get(Document, documentId);
  demandAuthorship(change, document);
  checkEditable(document);
}

function editableLine(change: Change, id: string): LineItem {
  const line = change.get(LineItem, id);
  demandEditing(change, line.documentId);
  if (line.locked)
    throw conflict('This line is under warranty and can no longer be changed.');
  return line;
}

function checkPrice(change: Change, line: LineItem) {
  if (line.unitCents < 0) demandAtTheTime(change, 'changePrices');
  if (Math.abs(lineCents(line)) > limits.cents) {
    throw invalid(`A line cannot be over ${formatMoney(limits.cents)}.`, 'qty');
  }
}

export const addLine = defineRule({
  entity: LineItem,
  op: 'create',
  needs: 'signedIn',
  input: z.object({
    id: field.id,
    documentId: field.id,
    category: lineFields.category,
    description: lineFields.description.default(''),
    qty: lineFields.qty.default(1),
    unitCents: lineFields.unitCents,
    taxable: lineFields.taxable.default(true),
    partId: field.id.nullable().default(null),
  }),
  describe: line =>
    `Added ${line.description || lineCategoryLabels[line.category]}, ${formatMoney(lineCents(line))}`,
  apply(change, input) {
    const lines = linesOf(change, input.documentId);
    demandEditing(change, input.documentId);
    if (lines.length >= mostLines)
      throw invalid(`A document can have at most ${mostLines} lines.`);
    const position = (lines.at(-1)?.position ?? 0) + 1;
    checkPrice(
      change,
      change.insert(LineItem, {
        ...input,
        position,
        covered: false,
        locked: false,
      }),
    );
    retotal(change, input.documentId);
  },
});

export const editLine = defineRule({
  entity: LineItem,
  op: 'update',
  needs: 'signedIn',
  input: field.changesTo(lineFields),
  apply(change, { id, ...values }) {
    const { documentId } = editableLine(change, id);
    checkPrice(change, change.patch(LineItem, id, values));
    retotal(change, documentId);
  },
});

export const deleteLine = defineRule({
  entity: LineItem,
  op: 'delete',
  needs: 'signedIn',
  input: field.onlyId,
  apply(change, { id }) {
    const { documentId } = editableLine(change, id);
    change.remove(LineItem, id);
    retotal(change, documentId);
  },
});
