import { centsIn } from '../amounts';
import { groupedBy, sortedBy } from '../core';
import { daysOfPeriod, type Period } from '../dates';
import { takingMethods, type Taking } from './takings';

/** A figure, with the rows behind it. */
export interface Tally {
  cents: number;
  takings: readonly Taking[];
}

export const tallyOf = (takings: readonly Taking[]): Tally => ({
  takings,
  cents: centsIn(takings),
});

/** Cash goes back out of someone's own pocket. A check is refunded from the bank, or bounces there. */
const passedThroughHands = ({ method, kind }: Taking) =>
  method === 'cash' || (method === 'check' && kind === 'payment');

function holdersOf(takings: readonly Taking[]) {
  const byPerson = groupedBy(
    takings.filter(passedThroughHands),
    taking => taking.personId,
  );
  const holders = Array.from(byPerson, ([personId, held]) => ({
    personId,
    ...tallyOf(held),
    cash: tallyOf(held.filter(taking => taking.method === 'cash')),
    checks: tallyOf(held.filter(taking => taking.method === 'check')),
  }));
  return sortedBy(holders, holder => -holder.cents);
}

export function summarizeTakings(takings: readonly Taking[]) {
  return {
    net: tallyOf(takings),
    received: tallyOf(takings.filter(taking => taking.cents > 0)),
    returned: tallyOf(takings.filter(taking => taking.cents < 0)),
    methods: takingMethods.map(method => ({
      method,
      ...tallyOf(takings.filter(taking => taking.method === method)),
    })),
    holders: holdersOf(takings),
  };
}
export type TakingsSummary = ReturnType<typeof summarizeTakings>;

export function takingsByDay(takings: readonly Taking[], period: Period) {
  const byDay = groupedBy(takings, taking => taking.day);
  return daysOfPeriod(period).map(day => ({
    day,
    ...tallyOf(byDay.get(day) ?? []),
  }));
}
