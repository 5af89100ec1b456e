import {
  addDays,
  dayLoadOf,
  DayOff,
  daysFrom,
  firstDayHeld,
  firstName,
  hoursOn,
  shopOf,
  User,
  type DayCount,
  type DayLoad,
  type Rows,
} from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { dispatchApi } from '../../../services/api/dispatch.api';
import { useOnline, useRows } from '../../../services/sync';

export interface CalendarDay {
  date: string;
  isOpen: boolean;
  /** Past days show counts alone: today's staff says nothing of the room there was then. */
  isPast: boolean;
  /** Null while the server has yet to say. */
  load: DayLoad | null;
  peopleOff: string[];
}

function countedLoad(counts: DayCount[], date: string): DayLoad {
  const count = counts.find(day => day.date === date);
  const rest = { capacity: 0, unassigned: 0, lanesOver: 0 };
  return {
    AM: { ...rest, booked: count?.AM ?? 0 },
    PM: { ...rest, booked: count?.PM ?? 0 },
  };
}

function calendarDay(
  rows: Rows,
  date: string,
  today: string,
  counts: DayCount[] | null,
): CalendarDay {
  return {
    date,
    isOpen: hoursOn(shopOf(rows), date) !== null,
    isPast: date < today,
    load:
      date >= firstDayHeld(today)
        ? dayLoadOf(rows, date)
        : counts && countedLoad(counts, date),
    peopleOff: rows
      .where(DayOff, 'date', date)
      .map(({ userId, window }) =>
        [firstName(rows.find(User, userId)?.name ?? ''), window]
          .filter(Boolean)
          .join(' '),
      )
      .sort(),
  };
}

/** Days from the device, and from the server those that the device no longer holds. */
export function useCalendar(first: string, length: number, today: string) {
  const online = useOnline();
  const reachesBack = first < firstDayHeld(today);
  const range = { from: first, to: addDays(first, length - 1) };
  const { data, isError, refetch } = useQuery({
    queryKey: ['dayCounts', range],
    queryFn: ({ signal }) => dispatchApi.dayCounts(range, signal),
    enabled: reachesBack && online,
  });
  const days = useRows(
    rows =>
      daysFrom(first, length).map(date =>
        calendarDay(rows, date, today, data?.days ?? null),
      ),
    [first, length, today, data],
  );
  return {
    days,
    lacksOlderDays: reachesBack && !data && (isError || !online),
    retry: online ? () => refetch() : undefined,
  };
}
