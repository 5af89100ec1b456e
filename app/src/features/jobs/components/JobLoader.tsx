import { useOnline } from '../../../services/sync';
import { EmptyState, Screen, Skeleton } from '../../../shared/components';
import { useJob } from '../hooks/useJob';
import { JobDetail } from './JobDetail';

const absences = {
  takenAway: {
    icon: 'swap-horizontal-outline',
    title: 'This job is no longer yours',
    message:
      'The office has taken it off your day. What you recorded on it is kept.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'This job is not on this device',
    message:
      'Older jobs come from the shop’s server. It will open once there is signal.',
  },
  unknown: {
    icon: 'help-circle-outline',
    title: 'This job could not be found',
    message:
      'It may have been deleted, or belong to someone else. Ask the office.',
  },
} as const;

/** A job's screen, or why there is none. Give it the job's id as its key. */
export function JobLoader({ jobId }: { jobId: string }) {
  const { job, searchStatus, ...standing } = useJob(jobId);
  const absence = useOnline() ? absences.unknown : absences.offline;
  if (job) return <JobDetail job={job} {...standing} />;
  return (
    <Screen title="Job">
      {searchStatus === 'loading' ? (
        <Skeleton />
      ) : (
        <EmptyState
          tone="neutral"
          {...(standing.wasTakenAway ? absences.takenAway : absence)}
        />
      )}
    </Screen>
  );
}
