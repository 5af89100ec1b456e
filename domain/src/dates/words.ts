import moment from 'moment-timezone';
import {
  addDays,
  daysBetween,
  isSameYear,
  localDay,
  localTime,
  someSunday,
} from './days';
import type { Period } from './periods';

/** Takes a moment.js pattern. The default reads `Jan 7, 2027`. */
export const formatDate = (day: string, pattern = 'MMM D, YYYY') =>
  moment.utc(Date.parse(day)).format(pattern);

/** `Jan 7`, or with the year when it is not today's. */
export const formatShortDate = (day: string, today: string) =>
  formatDate(day, isSameYear(day, today) ? 'MMM D' : undefined);

/** `Monday, January 11` */
export const formatLongDate = (day: string) => formatDate(day, 'dddd, MMMM D');

/** `Jan 3 – Jan 9`, with the year unless it is today's. */
export const formatPeriod = ({ from, to }: Period, today = '') =>
  `${formatDate(from, 'MMM D')} – ${formatShortDate(to, today)}`;

export const weekdayName = (weekday: number) =>
  formatDate(addDays(someSunday, weekday), 'dddd');

const nearDays = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** `Tomorrow`, `Mon, Jan 11`, or with the year when it is another. */
export function formatDay(day: string, today: string): string {
  return (
    nearDays.get(daysBetween(today, day)) ??
    formatDate(day, isSameYear(day, today) ? 'ddd, MMM D' : undefined)
  );
}

/** `5:30 PM` */
export const formatClock = (time: string) =>
  moment.utc(time, 'HH:mm').format('h:mm A');

export const formatTimeOf = (instant: string, timezone: string) =>
  formatClock(localTime(instant, timezone));

/** `8–12`, `12:30–5` */
export function formatSpan({ from, to }: { from: string; to: string }): string {
  return [from, to]
    .map(time =>
      moment.utc(time, 'HH:mm').format(time.endsWith(':00') ? 'h' : 'h:mm'),
    )
    .join('–');
}

/** `Today, 5:30 PM` */
export function formatInstant(
  instant: string,
  timezone: string,
  today: string,
): string {
  return `${formatDay(localDay(instant, timezone), today)}, ${formatTimeOf(instant, timezone)}`;
}
