import { distinct, isPresent } from '../core';
import { addDays, isInPeriod } from '../dates';
import type { PayCalendar } from './calendar';
import { laborPaidBy, type Bill } from './paidLabor';
import { cutAtPayChanges } from './paySpans';

/** How a job's paid labor rose or fell within one run's days. */
export interface LaborMove {
  laborBefore: number;
  laborAfter: number;
  /** The day whose terms apply. */
  pricedOn: string;
  isFinal: boolean;
}

/** A refund undoes the latest payments first, each on the terms that it had earned on. */
function pricedAsPaid(
  move: LaborMove,
  earlier: readonly LaborMove[],
): LaborMove[] {
  const rise = earlier
    .filter(
      ({ laborBefore, laborAfter }) =>
        laborBefore < Math.min(laborAfter, move.laborBefore),
    )
    .at(-1);
  if (!rise || move.laborAfter >= move.laborBefore) return [move];
  const floor = Math.max(move.laborAfter, rise.laborBefore);
  return [
    { ...move, laborAfter: floor, pricedOn: rise.pricedOn },
    ...pricedAsPaid({ ...move, laborBefore: floor }, earlier),
  ];
}

/** One move for each run in whose days money changed hands, and another after a change of pay. Days that no run covers earn nothing. */
export function laborMoves(
  calendar: PayCalendar,
  bills: readonly Bill[],
): LaborMove[] {
  const days = bills
    .flatMap(bill => bill.receipts.map(receipt => receipt.day))
    .sort();
  return distinct(days.map(day => calendar.stretchOn(day)))
    .filter(isPresent)
    .flatMap(stretch =>
      cutAtPayChanges(stretch, calendar.termsOn(stretch.from).wages).map(
        span => ({ ...stretch, ...span }),
      ),
    )
    .filter(span => days.some(day => isInPeriod(day, span)))
    .map(({ from, to, runId }) => ({
      laborBefore: laborPaidBy(bills, addDays(from, -1)),
      laborAfter: laborPaidBy(bills, to),
      pricedOn: from,
      isFinal: runId !== undefined,
    }))
    .flatMap((move, index, moves) => pricedAsPaid(move, moves.slice(0, index)));
}
