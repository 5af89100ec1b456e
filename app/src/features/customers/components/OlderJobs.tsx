import { workingSetDays } from '@pilotlight/domain';
import type { useOlderRecords } from '../../../services/sync';
import { Button, Text } from '../../../shared/components';

export type Older = ReturnType<typeof useOlderRecords>;

const remarks = {
  loading: 'Looking for older jobs…',
  unavailable: `Jobs more than ${workingSetDays} days old may be missing until there is a connection.`,
  more: 'Only the most recent jobs are shown.',
};

/** Ends a list of jobs that may not be whole. */
export function OlderJobs({ status, loadMore }: Older) {
  if (status === 'complete') return null;
  if (status === 'more' && loadMore)
    return (
      <Button variant="quiet" label="Load older jobs" onPress={loadMore} />
    );
  return (
    <Text variant="caption" tone="muted">
      {remarks[status]}
    </Text>
  );
}
