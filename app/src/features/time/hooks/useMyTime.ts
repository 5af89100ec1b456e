import { addDays, countShifts, sumOf, TimeEntry } from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { useNow, useRows, useToday } from '../../../services/sync';

export function useMyTime() {
  const { id } = usePerson();
  const now = useNow(10_000);
  const today = useToday();
  const shifts = useRows(
    rows => countShifts(rows.where(TimeEntry, 'userId', id), now).reverse(),
    [id, now],
  );
  const msSince = (first: string) =>
    sumOf(
      shifts.filter(({ day }) => first <= day && day <= today),
      shift => shift.countedMs,
    );
  return {
    now,
    shifts,
    running: shifts.find(shift => !shift.clockOut),
    todayMs: msSince(today),
    weekMs: msSince(addDays(today, -6)),
  };
}
