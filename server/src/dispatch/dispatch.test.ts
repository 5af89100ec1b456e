import { randomUUID } from 'node:crypto';
import {
  addDayOff,
  addDays,
  DayOff,
  Job,
  removeDayOff,
} from '@pilotlight/domain';
import { queued } from '../../../test/support/account';
import { serverForThisFile } from '../../../test/support/server';
import { newJob, signUpShop } from '../../../test/support/shop';

const server = serverForThisFile();

it('sends and counts the jobs of a day that devices no longer hold, for this shop only', async () => {
  const [shop, other] = [await signUpShop(server), await signUpShop(server)];
  const date = addDays(shop.today, -400);
  const done = { date, status: 'Completed', noCharge: true };
  const jobs = [
    done,
    done,
    { ...done, window: 'PM' },
    { date, status: 'Canceled' },
  ].map(values => newJob(values));
  await shop.owner.save(
    ...jobs
      .flatMap(job => job.intents)
      .map(intent => queued(intent, `${date}T16:00:00Z`)),
  );
  await other.book(done);
  expect((await shop.owner.rows()).all(Job)).toEqual([]);

  const { body } = await shop.owner.get(`/dispatch/jobs?date=${date}`);
  expect(body.records.job.map(job => job.id).sort()).toEqual(
    jobs.map(job => job.id).sort(),
  );
  const counts = await shop.owner.get(
    `/dispatch/counts?from=${addDays(date, -3)}&to=${date}`,
  );
  expect(counts.body).toEqual({ days: [{ date, AM: 2, PM: 1 }] });
});

it('refuses a technician, and a range that is backwards, too long or not a date', async () => {
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech');
  for (const path of [
    'jobs?date=2026-01-05',
    'counts?from=2026-01-05&to=2026-01-06',
  ])
    expect((await tech.get(`/dispatch/${path}`)).status).toBe(403);
  for (const to of ['2026-01-04', '2028-01-01', '2026-02-30'])
    expect(
      (await shop.owner.get(`/dispatch/counts?from=2026-01-05&to=${to}`))
        .status,
    ).toBe(400);
});

it('tells a technician of their own days off, and of nobody else’s', async () => {
  const shop = await signUpShop(server);
  const [terry, office] = [await shop.hire('tech'), await shop.hire('office')];
  const [own, other] = [terry, office].map(({ id }) => ({
    id: randomUUID(),
    userId: id,
    date: shop.today,
  }));
  await shop.owner.save(addDayOff.with(own), addDayOff.with(other));
  expect((await terry.rows()).all(DayOff)).toEqual([{ ...own, window: null }]);
  expect((await office.rows()).all(DayOff)).toHaveLength(2);

  const { cursor } = await terry.pull();
  await office.save(removeDayOff.with(own));
  expect((await terry.pull(cursor)).removed.dayOff).toEqual([own.id]);
});
