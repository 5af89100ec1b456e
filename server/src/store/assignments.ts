import { changesOf, crewOf, Job, type RowChange } from '@pilotlight/domain';
import type { Commit } from './commit';

// The row policies read `assignments` to tell which jobs are a technician's own.

export const stillAssigned = Number.MAX_SAFE_INTEGER;

/** Ends these jobs' assignments, and starts new ones for those that are in the working set. */
export async function reassign(
  { sql, seq }: Commit,
  jobIds: readonly string[],
) {
  if (jobIds.length === 0) return;
  await sql.query(
    'delete from assignments where job_id = any ($1) and from_seq = $2',
    [jobIds, seq],
  );
  await sql.query(
    'update assignments set to_seq = $2 where job_id = any ($1) and to_seq > $2',
    [jobIds, seq],
  );
  await sql.query(
    `insert into assignments (shop_id, user_id, from_seq, job_id, customer_id, bill_to_id, appliance_id)
     select shop_id, member, $2, id, customer_id, bill_to_id, appliance_id
     from jobs, unnest(tech_id || helper_ids) as member
     where id = any ($1) and seq <> 0 and member is not null`,
    [jobIds, seq],
  );
}

function accessGivenBy(job: Job | undefined): string {
  const crew = job ? crewOf(job) : [];
  return job && crew.length > 0
    ? [crew, job.customerId, job.billToId, job.applianceId].join('/')
    : '';
}

export const reassignedJobIds = (changes: readonly RowChange[]) =>
  changesOf(Job, changes)
    .filter(
      ({ before, after }) => accessGivenBy(before) !== accessGivenBy(after),
    )
    .map(change => change.id);
