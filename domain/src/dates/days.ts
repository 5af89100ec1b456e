import moment from 'moment-timezone';
import { addMs, msPerDay, msPerMinute } from './instants';

// A day is `YYYY-MM-DD` on the shop's own calendar. An instant is an ISO time in UTC.

export const addDays = (day: string, days: number) =>
  addMs(day, days * msPerDay).slice(0, 10);

export const addMonths = (day: string, months: number) =>
  moment.utc(day).add(months, 'months').format('YYYY-MM-DD');

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / msPerDay;

export const daysFrom = (first: string, count: number) =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

export const isSameYear = (day: string, other: string) =>
  day.slice(0, 4) === other.slice(0, 4);

export const someSunday = '2023-01-01';

/** Sunday is 0. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay();

export const startOfWeek = (day: string, firstWeekday = 0) =>
  addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

export const startOfMonth = (day: string) => `${day.slice(0, 8)}01`;

/** `YYYY-MM-DDTHH:mm…` on the wall clocks of a zone. */
function wallClock(instant: string, timezone: string): string {
  const ms = Date.parse(instant);
  const minutesBehind = moment.tz.zone(timezone)?.utcOffset(ms) ?? 0;
  return new Date(ms - minutesBehind * msPerMinute).toISOString();
}

export const localDay = (instant: string, timezone: string) =>
  wallClock(instant, timezone).slice(0, 10);

export const localTime = (instant: string, timezone: string) =>
  wallClock(instant, timezone).slice(11, 16);

export const instantAt = (day: string, time: string, timezone: string) =>
  moment.tz(`${day}T${time}`, timezone).toISOString();

export const timezoneNames = (): string[] => moment.tz.names();

export const isTimezone = (name: string) => timezoneNames().includes(name);
