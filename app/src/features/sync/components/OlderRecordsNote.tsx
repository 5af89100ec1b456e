import { workingSetDays } from '@pilotlight/domain';
import type { useOlderRecords } from '../../../services/sync';
import { Button, Text } from '../../../shared/components';

export type Older = ReturnType<typeof useOlderRecords>;

/** Ends a list that may not be whole. `of` names its records, such as "jobs". */
export function OlderRecordsNote({
  of,
  status,
  loadMore,
}: Older & { of: string }) {
  if (status === 'complete') return null;
  if (status === 'more' && loadMore) {
    return (
      <Button variant="quiet" label={`Load older ${of}`} onPress={loadMore} />
    );
  }
  const remarks = {
    loading: `Looking for older ${of}…`,
    unavailable: `Any ${of} more than ${workingSetDays} days old may be missing until there is a connection.`,
    more: `Only the most recent ${of} are shown.`,
  };
  return (
    <Text variant="caption" tone="muted">
      {remarks[status]}
    </Text>
  );
}
