import { changesOf, crewOf, Job, type RowChange } from '@pilotlight/domain';
import { rowsWith } from '../db/tables';
import type { Commit } from './commit';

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
     where member is not null`,
    [jobIds, seq],
  );
}

export function reassign(commit: Commit, jobIds: readonly string[]) {
  unassign(commit, jobIds);
  assign(commit, jobIds);
}

function accessGivenBy(job: Job | undefined): string {
  const crew = job ? crewOf(job) : [];
  return job && crew.length > 0
    ? [crew, job.customerId, job.billToId, job.applianceId].join('/')
    : '';
}

export function followCrews(commit: Commit, changes: readonly RowChange[]) {
  const moved = changesOf(Job, changes).filter(
    ({ before, after }) => accessGivenBy(before) !== accessGivenBy(after),
  );
  unassign(
    commit,
    moved.filter(({ before }) => before).map(({ id }) => id),
  );
  assign(
    commit,
    moved.map(({ id }) => id),
  );
}
