import {
  bookingsOn,
  firstDayHeld,
  takesRoom,
  techDaysOf,
  type Job,
  type Lane,
  type Rows,
  type User,
} from '@pilotlight/domain';
import { dispatchApi } from '../../../services/api/dispatch.api';
import { useRows } from '../../../services/sync';
import { useAllOlderRecords } from '../../../shared/hooks/useAllOlderRecords';

export interface BoardLane extends Lane {
  /** Other people's jobs on which this person helps. They use none of the helper's room. */
  helping: Job[];
}

export interface Column {
  user: User;
  AM: BoardLane;
  PM: BoardLane;
}

function columnsOf(rows: Rows, date: string): Column[] {
  const bookings = bookingsOn(rows, date);
  const withHelpers = bookings.jobs.filter(
    job => job.helperIds.length > 0 && takesRoom(job),
  );
  const onBoard = (lane: Lane) => ({
    ...lane,
    helping: withHelpers.filter(
      job => job.window === lane.window && job.helperIds.includes(lane.techId),
    ),
  });
  return techDaysOf(bookings, date).map(({ user, AM, PM }) => ({
    user,
    AM: onBoard(AM),
    PM: onBoard(PM),
  }));
}

export const useColumns = (date: string) =>
  useRows(rows => columnsOf(rows, date), [date]);

/** Borrows a long-past day from the server. Until it is `complete`, the day must not be drawn. */
export function useWholeDay(date: string, today: string) {
  const { status, loadMore } = useAllOlderRecords(
    date < firstDayHeld(today) ? dispatchApi.jobsOn(date) : null,
  );

  if (status !== 'more') return status;
  return loadMore ? 'loading' : 'unavailable';
}
