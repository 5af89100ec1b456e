import {
  addDays,
  awaitsApproval,
  countShifts,
  groupedBy,
  isOnDevice,
  overtimeTermsOf,
  personName,
  shiftsBetween,
  sortedBy,
  startOfWeek,
  TimeEntry,
} from '@pilotlight/domain';
import { useNow, useRows, useToday } from '../../../services/sync';
import { useAllOlderRecords } from '../../../shared/hooks/useAllOlderRecords';

/** Each person's shifts in the workweek around a day. */
export function useTimesheets(day: string) {
  const now = useNow();
  const from = useRows(
    rows => startOfWeek(day, overtimeTermsOf(rows).weekStartsOn),
    [day],
  );
  const to = addDays(from, 6);
  const week = { from, to };

  const { status } = useAllOlderRecords(
    isOnDevice(week, useToday())
      ? null
      : { path: '/time/entries', params: week },
  );

  const sheets = useRows(
    rows => {
      const byPerson = groupedBy(
        shiftsBetween(rows, from, to),
        shift => shift.userId,
      );
      const unsorted = Array.from(byPerson, ([userId, shifts]) => ({
        userId,
        name: personName(rows, userId),
        shifts: countShifts(shifts, now),
      }));
      return sortedBy(unsorted, sheet => sheet.name.toLowerCase());
    },
    [from, to, now],
  );
  const waitingEarlier = useRows(
    rows =>
      sortedBy(
        rows
          .all(TimeEntry)
          .filter(shift => !shift.approved && shift.day < from),
        shift => shift.day,
      ),
    [from],
  );
  const waiting = sheets.flatMap(sheet => sheet.shifts).filter(awaitsApproval);
  return { now, week, status, sheets, waiting, waitingEarlier };
}
