import { distinct } from '../core';

const billsCents = [500, 1000, 2000, 5000, 10_000];

/** The round sums that someone paying this much is likely to hand over. */
export const likelyTenders = (dueCents: number): number[] =>
  distinct(billsCents.map(bill => Math.ceil(dueCents / bill) * bill))
    .filter(cents => cents > dueCents)
    .sort((a, b) => a - b)
    .slice(-3);

/** Of the cash handed over, the shop keeps what is due and the rest goes back. */
export function splitTender(tenderedCents: number, dueCents: number) {
  const amountCents = Math.min(tenderedCents, dueCents);
  return { amountCents, changeCents: tenderedCents - amountCents };
}
