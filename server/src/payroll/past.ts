import { type PayrollPast } from '@pilotlight/domain';
import type { Sql } from '../db/transaction';

/** For a preview, which is asked for often and so does not load the runs themselves. */
export async function readPast(sql: Sql, shopId: string): Promise<PayrollPast> {
  const { rows } = await sql.query<PayrollPast>(
    `select
       to_json(array(
         select json_build_object('runId', id, 'from', period_start, 'to', period_end)
         from payroll_runs where shop_id = $1 and status = 'Final' order by period_end)) as runs,
       to_json(array(select day from late_changes where shop_id = $1 and day is not null order by day)) as "lateDays",
       to_json(array(select job_id from late_changes where shop_id = $1 and job_id is not null order by job_id)) as "lateJobIds"`,
    [shopId],
  );
  return rows[0] ?? { runs: [], lateDays: [], lateJobIds: [] };
}
