import {
  entitiesInHistory,
  formatDay,
  historyKindLabels,
  historyKinds,
  localDay,
  sortedBy,
  User,
  type HistoryEntry,
  type HistoryKind,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows, useShop, useToday } from '../../../services/sync';
import { Button, ListScreen, Select } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { EraseCustomerSheet } from '../../deletion';
import { EntryCard } from '../components/EntryCard';
import { useHistory } from '../hooks/useHistory';

const kindOptions = [
  { value: undefined, label: 'All' },
  ...historyKinds
    .filter(kind => entitiesInHistory(kind).length > 0)
    .map(kind => ({ value: kind, label: historyKindLabels[kind] })),
];

export default function HistoryScreen({
  route,
  navigation,
}: ScreenProps<'History'>) {
  const { recordId, userId } = route.params ?? {};
  const [kind, setKind] = useState<HistoryKind>();
  const [erasing, setErasing] = useState<HistoryEntry['deletedCustomer']>();
  const { entries, about, loading, error, retry, loadOlder } = useHistory({
    recordId,
    userId,
    kind,
  });
  const people = useRows(
    rows => sortedBy(rows.all(User), user => user.name.toLowerCase()),
    [],
  );
  const { timezone } = useShop();
  const today = useToday();

  function startOver() {
    setKind(undefined);
    navigation.setParams({ userId: undefined });
  }

  return (
    <>
      <ListScreen<HistoryEntry, HistoryKind | undefined>
        title="History"
        subtitle={about ?? undefined}
        pinned={
          <Select<string | undefined>
            hideLabel
            label="Changes by"
            value={userId}
            onChange={chosen => navigation.setParams({ userId: chosen })}
            options={[
              { value: undefined, label: 'Everyone' },
              ...people.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        }
        filter={{
          label: 'Kind of change',
          value: kind,
          onChange: setKind,
          options: kindOptions,
        }}
        filtered={false}
        items={entries}
        loading={loading}
        error={error}
        onRetry={retry}
        onEndReached={loadOlder}
        groupOf={({ at, syncedAt }) =>
          formatDay(localDay(syncedAt ?? at, timezone), today)
        }
        renderItem={entry => (
          <EntryCard
            entry={entry}
            timezone={timezone}
            today={today}
            onErase={setErasing}
          />
        )}
        listFooter={
          loadOlder && (
            <Button variant="quiet" label="Show older" onPress={loadOlder} />
          )
        }
        empty={{
          icon: 'footsteps-outline',
          ...(kind || userId
            ? {
                title: 'No such changes',
                action: {
                  label: 'Show all changes',
                  variant: 'secondary',
                  onPress: startOver,
                },
              }
            : {
                title: 'No changes yet',
                message:
                  'When someone changes a price, payment, appointment or permission, it shows here.',
              }),
        }}
      />
      {erasing && (
        <EraseCustomerSheet
          customer={erasing}
          onClose={() => setErasing(undefined)}
        />
      )}
    </>
  );
}
