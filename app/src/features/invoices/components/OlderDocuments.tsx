import { workingSetDays } from '@pilotlight/domain';
import type { useOlderRecords } from '../../../services/sync';
import { Button, Text } from '../../../shared/components';

const notes = {
  loading: 'Looking for older ones…',
  unavailable: `Those settled over ${workingSetDays} days ago are on the server, which cannot be reached now.`,
  more: 'There are more. Search to narrow them down.',
};

/** The foot of a list of documents: how to get the older ones, or why they are missing. */
export function OlderDocuments({
  status,
  loadMore,
}: ReturnType<typeof useOlderRecords>) {
  if (loadMore && status !== 'loading')
    return (
      <Button
        variant="quiet"
        compact
        label="Look for older ones"
        onPress={loadMore}
      />
    );
  if (status === 'complete') return null;
  return (
    <Text variant="caption" tone="muted" align="center">
      {notes[status]}
    </Text>
  );
}
