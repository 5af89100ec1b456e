import {
  daysBetween,
  editJob,
  formatDate,
  guaranteeOn,
  type Guarantee,
  type Job,
} from '@pilotlight/domain';
import { useCan } from '../../../services/session';
import { save, useRows, useToday } from '../../../services/sync';
import { Notice } from '../../../shared/components';
import { SameCustomerNotice } from './SameCustomerNotice';

/** `Worked on 12 days ago for “Won’t drain”. Guaranteed through Apr 2.` */
export function describeGuarantee(
  { job, doneOn, lastDay }: Guarantee,
  today: string,
): string {
  const days = daysBetween(doneOn, today);
  const when = ['today', 'yesterday'][days] ?? `${days} days ago`;
  const reason =
    job.problem && job.problem.length <= 80 ? ` for “${job.problem}”` : '';
  return `Worked on ${when}${reason}. Guaranteed through ${formatDate(lastDay)}.`;
}

/** What the booking form would have noticed, for a job that came in with nobody at the form. */
export function JobSuggestions({ job }: { job: Job }) {
  const today = useToday();
  const guarantee = useRows(
    rows => guaranteeOn(rows, job.applianceId, today),
    [job.applianceId, today],
  );
  if (!useCan('dispatch') || job.source === 'office') return null;
  const isAhead = job.status === 'Requested' || job.status === 'Scheduled';
  return (
    <>
      <SameCustomerNotice customerId={job.customerId} />
      {guarantee && isAhead && !job.isRecall && (
        <Notice
          tone="warning"
          icon="repeat"
          title="This may be a recall"
          message={describeGuarantee(guarantee, today)}
          action={{
            label: 'Mark as recall',
            onPress: () =>
              save(
                editJob.with({
                  id: job.id,
                  isRecall: true,
                  recallOfJobId: guarantee.job.id,
                }),
              ),
          }}
        />
      )}
    </>
  );
}
