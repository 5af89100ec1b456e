import {
  changesOf,
  crewOf,
  distinct,
  Job,
  valueOf,
  type Entity,
  type Row,
  type RowChange,
  type Rows,
} from '@pilotlight/domain';
import { rowsWith } from '../db/tables';
import type { Commit } from './commit';
import { parentRowOf } from './groups';

// The row policies read `assignments` to tell which jobs are a technician's own.

export const stillAssigned = Number.MAX_SAFE_INTEGER;

export function unassign({ sql, seq }: Commit, jobIds: readonly string[]) {
  if (jobIds.length === 0) return;
  sql.send(
    'delete from assignments where job_id = any ($1) and from_seq = $2',
    [jobIds, seq],
  );
  sql.send(
    'update assignments set to_seq = $2 where job_id = any ($1) and to_seq > $2',
    [jobIds, seq],
  );
}

function assign({ sql, seq }: Commit, jobIds: readonly string[]) {
  if (jobIds.length === 0) return;
  sql.send(
    `insert into assignments (shop_id, user_id, from_seq, job_id, customer_id, bill_to_id, appliance_id)
     select shop_id, member, $2, id, customer_id, bill_to_id, appliance_id
     from ${rowsWith(Job, 'id')}, unnest(tech_id || helper_ids) as member
     where member is not null and member <> all (array(
       select user_id from assignments where job_id = r.id and to_seq = ${stillAssigned}))`,
    [jobIds, seq],
  );
}

function jobIdOf(rows: Rows, entity: Entity, row?: Row): unknown {
  if (!row || entity === Job) return row?.id;
  if (entity.travelsWith === 'jobId') return valueOf(row, 'jobId');
  const parent = parentRowOf(rows, entity, row);
  return parent && jobIdOf(rows, ...parent);
}

/** The jobs that changed, or that something travelling with them did. */
export const touchedJobIds = (rows: Rows, changes: readonly RowChange[]) =>
  distinct(
    changes.map(({ entity, after }) => jobIdOf(rows, entity, after)),
  ).filter(id => typeof id === 'string');

function accessGivenBy(job: Job | undefined): string {
  const crew = job ? crewOf(job) : [];
  return job && crew.length > 0
    ? [crew, job.customerId, job.billToId, job.applianceId].join('/')
    : '';
}

/** Any touch gives a job to its crew, even one that had left them by being long settled. */
export function followCrews(
  commit: Commit,
  changes: readonly RowChange[],
  touchedIds: readonly string[],
) {
  const moved = changesOf(Job, changes).filter(
    ({ before, after }) => accessGivenBy(before) !== accessGivenBy(after),
  );
  unassign(
    commit,
    moved.filter(({ before }) => before).map(({ id }) => id),
  );
  assign(commit, touchedIds);
}
