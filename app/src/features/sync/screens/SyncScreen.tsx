import { useMemo } from 'react';
import { retryRefused, syncNow, useOutbox } from '../../../services/sync';
import { Button, ListScreen, Notice } from '../../../shared/components';
import { RefusedPhotos } from '../../photos';
import { OutboxCard } from '../components/OutboxCard';
import { useSyncSummary } from '../hooks/useSyncSummary';

export default function SyncScreen() {
  const summary = useSyncSummary();
  const entries = useOutbox();
  const { refused, waiting } = useMemo(() => {
    const all = entries.map(entry => ({ ...entry, id: entry.item.id }));
    return {
      refused: all.filter(entry => entry.refusal),
      waiting: all.filter(entry => !entry.refusal),
    };
  }, [entries]);

  const mainAction =
    refused.length > 1
      ? {
          label: 'Retry all',
          onPress: () => retryRefused(...refused.map(({ id }) => id)),
        }
      : { label: 'Sync now', onPress: syncNow };

  return (
    <ListScreen
      title="Sync"
      width="narrow"
      items={[...refused, ...waiting]}
      groupOf={entry => (entry.refusal ? 'Refused' : 'Waiting to be sent')}
      renderItem={entry => <OutboxCard entry={entry} />}
      listHeader={entries.length > 0 && <Notice {...summary} />}
      listFooter={<RefusedPhotos />}
      empty={summary}
      footer={
        summary.brief &&
        refused.length !== 1 && <Button icon="sync" {...mainAction} />
      }
    />
  );
}
