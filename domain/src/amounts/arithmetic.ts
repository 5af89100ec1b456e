import { sumOf } from '../core';

const places = 10_000n;

/** Exact for the four decimals that quantities and percentages may have. */
const inTenThousandths = (value: number) =>
  BigInt(Math.round(value * Number(places)));

/** Halves round away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  const half = dividend < 0n === divisor < 0n ? divisor : -divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

// BigInt() throws on a fraction of a cent, so none can slip through these.

export const timesQuantity = (cents: number, quantity: number) =>
  divideRounded(BigInt(cents) * inTenThousandths(quantity), places);

export const percentOf = (cents: number, percent: number) =>
  divideRounded(BigInt(cents) * inTenThousandths(percent), 100n * places);

/** `cents × part ÷ whole`, for whole numbers. */
export const shareOf = (cents: number, part: number, whole: number) =>
  divideRounded(BigInt(cents) * BigInt(part), BigInt(whole));

export const centsIn = (amounts: readonly { cents: number }[]) =>
  sumOf(amounts, amount => amount.cents);
