import { daysFrom, localDay, localTime } from '../dates';
import { arrivalWindows, type Appointment } from '../jobs';
import { hoursOn, type Shop } from '../shop';

/** One half of one day. */
export type DayWindow = Pick<Appointment, 'date' | 'window'>;

export const windowsFrom = (first: string, days: number): DayWindow[] =>
  daysFrom(first, days).flatMap(date =>
    arrivalWindows.map(window => ({ date, window })),
  );

export const isSameWindow = (a: DayWindow, b: DayWindow) =>
  a.date === b.date && a.window === b.window;

export const isSameLane = (a: Appointment, b: Appointment) =>
  a.techId === b.techId && isSameWindow(a, b);

/** A shop that closes at noon on Saturday has no Saturday PM. */
export function isWindowOpen(shop: Shop, { date, window }: DayWindow): boolean {
  const hours = hoursOn(shop, date);
  const span = shop.windows[window];
  return hours !== null && hours.from < span.to && span.from < hours.to;
}

export function isWindowPast(
  shop: Shop,
  { date, window }: DayWindow,
  now: string,
): boolean {
  const today = localDay(now, shop.timezone);
  return date === today
    ? localTime(now, shop.timezone) >= shop.windows[window].to
    : date < today;
}
