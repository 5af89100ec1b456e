import { addDays, instantAt, localDay } from '@pilotlight/domain';

/** Longer than nearly any test takes. */
export const midnightMarginMs = 120_000;

/** A test that ran across its shop's midnight would see two todays, so it starts just after. */
export async function keepClearOfMidnight(timezone: string) {
  const today = localDay(new Date().toISOString(), timezone);
  const midnight = instantAt(addDays(today, 1), '00:00', timezone);
  const leftMs = Date.parse(midnight) - Date.now();
  if (leftMs < midnightMarginMs)
    await new Promise(resolve => setTimeout(resolve, leftMs + 1000));
}
