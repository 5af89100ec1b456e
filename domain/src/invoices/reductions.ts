import { centsIn, shareOf } from '../amounts';
import { invalid, sumOf } from '../core';
import type { Document } from './document';
import { lineName, type LineItem } from './lineItem';
import {
  deduction,
  linesIn,
  portionsOf,
  spread,
  type Portion,
} from './portions';
import { lineCents, totalsOf } from './totals';

// The two ways in which a refund lowers a bill. Both add lines, so the invoice still shows what was sold.

export type Reduction = Pick<
  LineItem,
  | 'kind'
  | 'category'
  | 'description'
  | 'qty'
  | 'unitCents'
  | 'taxable'
  | 'returnOfId'
>;

interface Returned {
  lineId: string;
  qty?: number;
}

export function returnableQty(
  lines: readonly LineItem[],
  line: LineItem,
): number {
  if (line.kind !== 'charge' || line.covered || line.unitCents <= 0) return 0;
  const returns = lines.filter(other => other.returnOfId === line.id);
  return Number((line.qty - sumOf(returns, other => other.qty)).toFixed(4));
}

/** Takes back some of a charge, or all that is left of it. */
function returnOf(
  lines: readonly LineItem[],
  { lineId, qty }: Returned,
): Reduction {
  const line = lines.find(({ id }) => id === lineId);
  const left = line ? returnableQty(lines, line) : 0;
  if (!line || left === 0)
    throw invalid(
      'That line is not a charge that can be returned on this invoice.',
      'returned',
    );
  if (qty !== undefined && qty > left)
    throw invalid(
      `Only ${left} of “${lineName(line)}” can be returned.`,
      'returned',
    );
  return {
    kind: 'return',
    category: line.category,
    description: `Returned: ${lineName(line)}`,
    qty: qty ?? left,
    unitCents: -line.unitCents,
    taxable: line.taxable,
    returnOfId: line.id,
  };
}

const allowance = (share: Portion, description: string): Reduction => ({
  ...deduction(share),
  kind: 'allowance',
  description,
  returnOfId: null,
});

/** Lines that take charges back. What an earlier allowance took off those charges is not given twice. */
export function returnsOf(
  lines: readonly LineItem[],
  returned: readonly Returned[],
): Reduction[] {
  const returns = returned.map(line => returnOf(lines, line));
  const goingBack = portionsOf(
    returns.map(line => ({ ...line, unitCents: -line.unitCents })),
  );
  const reversals = goingBack.flatMap(portion => {
    const centsOf = (...kinds: LineItem['kind'][]) =>
      sumOf(
        linesIn(portion, lines).filter(line => kinds.includes(line.kind)),
        lineCents,
      );
    const chargedCents = Math.max(portion.cents, centsOf('charge', 'return'));
    const cents = shareOf(centsOf('allowance'), portion.cents, chargedCents);
    return cents < 0
      ? allowance({ ...portion, cents }, 'Already refunded on it')
      : [];
  });
  return [...returns, ...reversals];
}

/** Lines that lower the total by exactly this much, with tax coming off in proportion. */
export function allowanceOf(
  document: Document,
  lines: readonly LineItem[],
  cents: number,
): Reduction[] {
  if (cents > document.totalCents)
    throw invalid(
      'The bill cannot go down by more than its total.',
      'amountCents',
    );
  const portions = portionsOf(lines);
  const withTaxCents = -totalsOf(portions.map(deduction), document).totalCents;
  const shares = spread(
    shareOf(cents, centsIn(portions), withTaxCents),
    portions,
  );

  // Tax is rounded, so the shares can miss by a cent or two. An untaxed one makes that up.
  const lowered = totalsOf([...lines, ...shares.map(deduction)], document);
  const missingCents = lowered.totalCents - (document.totalCents - cents);
  const untaxed = shares.find(
    share => !share.taxable || document.taxRates[share.category] === 0,
  );
  if (untaxed) untaxed.cents += missingCents;
  else
    shares.push({
      category: portions[0]?.category ?? 'shopFee',
      taxable: false,
      cents: missingCents,
    });

  return shares
    .filter(share => share.cents !== 0)
    .map(share => allowance(share, 'Price adjustment'));
}
