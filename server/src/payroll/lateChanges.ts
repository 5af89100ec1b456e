import {
  bearsOnCommission,
  distinct,
  Document,
  Job,
  TimeEntry,
  valueOf,
  type RowChange,
} from '@pilotlight/domain';
import type { Written } from '../feature';

/** What a field held before these changes, and holds after them. */
const valuesIn = (changes: readonly RowChange[], name: string) =>
  distinct(
    changes.flatMap(({ before, after }) =>
      [before, after].map(row => row && valueOf(row, name)),
    ),
  ).filter(Boolean);

/** Notes the changes that may alter what a final run should have paid. Noting too many does no harm. */
export async function noteLateChanges({ sql, shopId, changes }: Written) {
  const changesTo = (entity: RowChange['entity']) =>
    changes.filter(change => change.entity === entity);
  const days = valuesIn(changesTo(TimeEntry), 'day');
  const jobIds = [
    ...valuesIn(changesTo(Job).filter(bearsOnCommission), 'id'),
    ...valuesIn(changesTo(Document), 'jobId'),
  ];
  const documentIds = valuesIn(changes, 'documentId');
  if (days.length + jobIds.length + documentIds.length === 0) return;

  const { rows } = await sql.query<{ day: string | null }>({
    name: 'last-paid-day',
    text: `select max(period_end) as day from payroll_runs where shop_id = $1 and status = 'Final'`,
    values: [shopId],
  });
  const lastPaidDay = rows[0]?.day;
  if (!lastPaidDay) return;

  if (days.length > 0) {
    await sql.query(
      `insert into late_changes (shop_id, seq, id, day)
       select $1, 0, md5(day::text)::uuid, day from unnest($3::date[]) as day where day <= $2
       on conflict do nothing`,
      [shopId, lastPaidDay, days],
    );
  }
  if (jobIds.length + documentIds.length > 0) {
    // The two spare days cover every time zone. A payment that was moved can be older than its invoice.
    await sql.query(
      `insert into late_changes (shop_id, seq, id, job_id)
       select $1, 0, touched.id, touched.id from (
         select unnest($3::uuid[])
         union select (select job_id from documents where shop_id = $1 and id = wanted) from unnest($4::uuid[]) as wanted
       ) as touched (id)
       where (
         select bool_or(d.created_at < $2::date + 2
           or (select bool_or(day <= $2) from payments where shop_id = $1 and document_id = d.id))
         from documents d where d.shop_id = $1 and d.job_id = touched.id)
       on conflict do nothing`,
      [shopId, lastPaidDay, jobIds, documentIds],
    );
  }
}
