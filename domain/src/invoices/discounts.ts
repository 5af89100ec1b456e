import { centsIn, percentOf } from '../amounts';
import { derivedId, type Change } from '../core';
import type { Discount, Document } from './document';
import { appendLine, LineItem, linesOf } from './lineItem';
import { deduction, portionsOf, spread } from './portions';
import { totalsOf, type PricedLine } from './totals';

type Line = PricedLine & Pick<LineItem, 'kind'>;

function discountName({ reason, ...size }: Discount): string {
  const name = reason || 'Discount';
  return 'pct' in size ? `${name} (${size.pct}%)` : name;
}

/** The negative lines that a discount comes to. It never takes off more than was charged. */
function discountLines(lines: readonly Line[], discount: Discount | null) {
  if (!discount) return [];
  const portions = portionsOf(
    lines.filter(
      ({ kind, category }) =>
        kind !== 'discount' &&
        kind !== 'allowance' &&
        category === (discount.category ?? category),
    ),
  );
  const cents =
    'pct' in discount
      ? percentOf(centsIn(portions), discount.pct)
      : Math.min(centsIn(portions), discount.cents);
  return spread(cents, portions).map(share => ({
    ...deduction(share),
    description: discountName(discount),
  }));
}

/** What a document would come to with these lines, once its discount had followed them. */
export function totalWithDiscount(
  lines: readonly Line[],
  document: Document,
): number {
  const kept = lines.filter(line => line.kind !== 'discount');
  return totalsOf(
    [...kept, ...discountLines(kept, document.discount)],
    document,
  ).totalCents;
}

/** Keeps a document's discount lines in step with its charges. */
export function followDiscount(
  change: Change,
  { id: documentId, discount }: Document,
) {
  const lines = linesOf(change, documentId);
  const wanted = discountLines(lines, discount).map(line => ({
    ...line,
    id: derivedId(documentId, 'discount', line.category, String(line.taxable)),
  }));
  for (const { id, kind } of lines) {
    if (kind === 'discount' && !wanted.some(line => line.id === id))
      change.remove(LineItem, id);
  }
  for (const line of wanted) {
    if (lines.some(({ id }) => id === line.id))
      change.patch(LineItem, line.id, line);
    else appendLine(change, { ...line, documentId, kind: 'discount' });
  }
}
