import {
  addDays,
  addShift,
  instantAt,
  setCommissionRule,
} from '@pilotlight/domain';
import type { Diary } from './diary';
import { timezone, type Staff } from './setUp';

const commission = [
  { jobType: 'Repair', pct: 10, helperSharePct: 25 },
  { jobType: 'Installation', pct: 8, helperSharePct: 40 },
  { jobType: 'Maintenance', pct: 5 },
];

/** Sets the commission rules, and gives everyone a shift on each working day. The last week's wait for approval. */
export async function writeTimesheets(
  chance: Chance.Chance,
  { owner, office, techs }: Staff,
  { ledger, today }: Diary,
  days: string[],
) {
  const now = new Date().toISOString();
  const people = [office, ...techs];
  const aWeekAgo = addDays(today, -7);

  function shiftOn(day: string) {
    const around = (time: string, minutes: number) =>
      new Date(
        Date.parse(instantAt(day, time, timezone)) +
          chance.integer({ min: -minutes, max: minutes }) * 60_000,
      ).toISOString();
    const shift = { id: chance.guid(), clockIn: around('07:50', 10) };
    const clockOut = around('16:30', 50);
    return clockOut < now
      ? { ...shift, clockOut, breakMinutes: 30 }
      : { ...shift, clockOut: null };
  }

  await ledger.record(
    owner,
    now,
    commission.map(rule =>
      setCommissionRule.with({ id: chance.guid(), ...rule }),
    ),
  );
  for (const day of days.filter(one => one < aWeekAgo)) {
    const shifts = people.map(({ id }) =>
      addShift.with({ ...shiftOn(day), userId: id, approved: true }),
    );
    await ledger.record(owner, instantAt(day, '18:00', timezone), shifts);
  }
  for (const person of people) {
    for (const shift of days.filter(day => day >= aWeekAgo).map(shiftOn)) {
      if (shift.clockIn > now) continue;
      await ledger.record(person, shift.clockOut ?? shift.clockIn, [
        addShift.with(shift),
      ]);
    }
  }
}
