import { addDays, daysFrom, weekdayOf } from '@pilotlight/domain';
import Chance from 'chance';
import { Diary } from './diary';
import { setUpShop, type Logins } from './setUp';
import { writeTimesheets } from './timesheets';

export interface ShopSize {
  days: number;
  jobs: number;
  customers: number;
}

const jobsInTheDaysAhead = [36, 31, 22, 17, 12, 8, 5];

const isWeekday = (day: string) => weekdayOf(day) % 6 !== 0;

/** Makes a believable shop through the API: six technicians, a past of the given size, and a busy week ahead. */
export async function buildSampleShop(
  url: string,
  logins: Logins,
  size: ShopSize,
  seed = 1,
) {
  const chance = new Chance(seed);
  const staff = await setUpShop(url, logins, chance);
  const diary = new Diary(chance, staff, (100 * size.customers) / size.jobs);
  const { today } = diary;

  const past = daysFrom(addDays(today, -size.days), size.days).filter(
    isWeekday,
  );
  for (const [index, day] of past.entries())
    await diary.writeDay(day, Math.floor((size.jobs + index) / past.length));

  const ahead = [today, ...daysFrom(addDays(today, 1), 10).filter(isWeekday)];
  for (const [index, jobCount] of jobsInTheDaysAhead.entries())
    await diary.writeDay(ahead[index], jobCount);
  for (const area of [0, 2, 3, 5])
    await diary.book(staff.office, area, {
      techId: null,
      date: ahead[area % 2],
      window: 'PM',
    });
  await writeTimesheets(chance, staff, diary, [...past, today]);
  await diary.ledger.flush();
  return { ...staff, today, chance };
}

export type SampleShop = Awaited<ReturnType<typeof buildSampleShop>>;
