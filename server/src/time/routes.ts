import { periodInput, TimeEntry } from '@pilotlight/domain';
import { route } from '../http/route';
import { recordLimit, sendOlderRecords } from '../sync';

export const findShifts = route({
  method: 'get',
  path: '/time/entries',
  summary: 'Fetch everyone’s shifts between two days, however long ago',
  access: 'runPayroll',
  query: periodInput.safeExtend({ limit: recordLimit }),
  handle: call =>
    sendOlderRecords(call, {
      entity: TimeEntry,
      clauses: 'where day between $1 and $2 order by day, id',
      values: [call.query.from, call.query.to],
      limit: call.query.limit,
    }),
});
