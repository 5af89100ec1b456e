import {
  daysBetween,
  field,
  Job,
  longestPeriodDays,
  type DayCount,
} from '@pilotlight/domain';
import * as z from 'zod';
import { asPerson } from '../db/transaction';
import { route } from '../http/route';
import { recordLimit, sendOlderRecords } from '../sync';

export const findJobsOfDay = route({
  method: 'get',
  path: '/dispatch/jobs',
  summary: 'Fetch the jobs of one day, however long ago',
  access: 'seeAllJobs',
  query: z.object({ date: field.day, limit: recordLimit }),
  handle: call =>
    sendOlderRecords(call, {
      entity: Job,
      clauses: 'where date = $1 order by id',
      values: [call.query.date],
      limit: call.query.limit,
    }),
});

export const countJobsByDay = route({
  method: 'get',
  path: '/dispatch/counts',
  summary:
    'Count the jobs in each window of some days. Days with none are left out',
  access: 'seeAllJobs',
  query: z
    .object({ from: field.day, to: field.day })
    .refine(
      ({ from, to }) => from <= to && daysBetween(from, to) < longestPeriodDays,
      {
        error: `Ask for 1 to ${longestPeriodDays} days.`,
        path: ['to'],
      },
    ),
  async handle({ caller, query, services }) {
    const { rows: days } = await asPerson(services.database, caller, sql =>
      sql.query<DayCount>(
        `select date,
           count(*) filter (where "window" = 'AM')::int as "AM",
           count(*) filter (where "window" = 'PM')::int as "PM"
         from jobs where date between $1 and $2 and status <> 'Canceled'
         group by date order by date`,
        [query.from, query.to],
      ),
    );
    return { days };
  },
});
