/** Set well above real use. Anything past them is refused before any work is done. */
export const limits = {
  bodyBytes: 5 * 1024 * 1024,
  batchItems: 1000,
  batchRows: 10_000,
  nameLength: 200,
  lineLength: 500,
  textLength: 10_000,
  cents: 1_000_000_000,
  quantity: 100_000,
} as const;

/** Settled work stays on devices for this many days. */
export const workingSetDays = 60;
