import moment from 'moment-timezone';
import { daysBetween, localDay, localTime } from './days';

/** Takes a moment.js pattern. The default reads `Jan 7, 2027`. */
export const formatDate = (day: string, pattern = 'MMM D, YYYY') =>
  moment.utc(Date.parse(day)).format(pattern);

const nearDays = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** `Tomorrow`, `Mon, Jan 11`, or with the year when it is another. */
export function formatDay(day: string, today: string): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    nearDays.get(daysBetween(today, day)) ??
    formatDate(day, isThisYear ? 'ddd, MMM D' : undefined)
  );
}

/** `5:30 PM` */
export const formatClock = (time: string) =>
  moment.utc(time, 'HH:mm').format('h:mm A');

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
  return `${formatDay(localDay(instant, timezone), today)}, ${formatClock(localTime(instant, timezone))}`;
}
