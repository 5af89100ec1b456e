import moment from 'moment-timezone';

// A day is `YYYY-MM-DD` on the shop's own calendar. An instant is an ISO time in UTC.

const dayMs = 86_400_000;

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * dayMs).toISOString().slice(0, 10);

export const addMonths = (day: string, months: number) =>
  moment.utc(day).add(months, 'months').format('YYYY-MM-DD');

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

export const daysFrom = (first: string, count: number) =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

/** Sunday is 0. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay();

export const startOfWeek = (day: string, firstWeekday = 0) =>
  addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

export const startOfMonth = (day: string) => `${day.slice(0, 8)}01`;

/** `YYYY-MM-DDTHH:mm…` on the wall clocks of a zone. */
function wallClock(instant: string, timezone: string): string {
  const ms = Date.parse(instant);
  const minutesBehind = moment.tz.zone(timezone)?.utcOffset(ms) ?? 0;
  return new Date(ms - minutesBehind * 60_000).toISOString();
}

export const localDay = (instant: string, timezone: string) =>
  wallClock(instant, timezone).slice(0, 10);

export const localTime = (instant: string, timezone: string) =>
  wallClock(instant, timezone).slice(11, 16);

export const instantAt = (day: string, time: string, timezone: string) =>
  moment.tz(`${day}T${time}`, timezone).toISOString();

export const timezoneNames = (): string[] => moment.tz.names();

export const isTimezone = (name: string) => timezoneNames().includes(name);
