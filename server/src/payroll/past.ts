import { conflict, type PayrollPast } from '@pilotlight/domain';
import type { Sql } from '../db/transaction';

export async function readPast(sql: Sql, shopId: string): Promise<PayrollPast> {
  const { rows } = await sql.query<PayrollPast>(
    `select
       to_json(array(
         select json_build_object('runId', id, 'from', period_start, 'to', period_end)
         from payroll_runs where shop_id = $1 order by period_end)) as runs,
       to_json(array(select day from late_days where shop_id = $1 order by day)) as "lateDays",
       to_json(array(select job_id from late_jobs where shop_id = $1 order by job_id)) as "lateJobIds"`,
    [shopId],
  );
  return rows[0] ?? { runs: [], lateDays: [], lateJobIds: [] };
}

/**
 * Follows a new run, in its transaction. `past` was read before the shop was locked, so this
 * refuses if another run got in first, and leaves what was noted since for the next one.
 */
export async function settlePast(sql: Sql, shopId: string, past: PayrollPast) {
  const { runs } = await readPast(sql, shopId);
  if (runs.length !== past.runs.length + 1) {
    throw conflict(
      'Someone else has just finalized a run. Check the figures again.',
    );
  }
  await sql.query(
    'delete from late_days where shop_id = $1 and day = any ($2)',
    [shopId, past.lateDays],
  );
  await sql.query(
    'delete from late_jobs where shop_id = $1 and job_id = any ($2)',
    [shopId, past.lateJobIds],
  );
}
