import {
  jobsAskingForParts,
  jobsReadyToBook,
  needsReorder,
  openBackorders,
  type Part,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import {
  Card,
  ListRow,
  ListScreen,
  NewButton,
  SplitView,
  useSplitSelection,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { ImportLink } from '../../imports';
import { PartDetail } from '../components/PartDetail';
import { PartRow } from '../components/PartRow';
import { PartSheet } from '../components/PartSheet';
import { searchWords, useParts } from '../hooks/useParts';

const shelfNames = ['All', 'Reorder', 'Recount', 'Archived'] as const;
type Shelf = (typeof shelfNames)[number];

const shelves: Record<Shelf, (part: Part) => boolean> = {
  All: part => !part.archived,
  Reorder: needsReorder,
  Recount: part => part.needsRecount,
  Archived: part => part.archived,
};

export default function PartsScreen({ navigation }: ScreenProps<'Parts'>) {
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<Shelf>('All');
  const [adding, setAdding] = useState(false);
  const { selectedId, open } = useSplitSelection(partId =>
    navigation.navigate('Part', { partId }),
  );
  const found = useParts(query);
  const parts = found.filter(shelves[shelf]);
  const waiting = useRows(
    rows => openBackorders(rows).length + jobsAskingForParts(rows).length,
    [],
  );
  const ready = useRows(rows => jobsReadyToBook(rows).length, []);

  function show(part: Part) {
    setAdding(false);
    open(part.id);
  }

  const list = (
    <ListScreen<Part, Shelf>
      title="Parts"
      actions={<NewButton label="New part" onPress={() => setAdding(true)} />}
      search={{ ...searchWords, value: query, onChange: setQuery }}
      filter={{
        label: 'Show',
        value: shelf,
        onChange: setShelf,
        options: shelfNames
          .map(value => ({
            value,
            label: value,
            count: found.filter(shelves[value]).length,
          }))
          .filter(
            ({ value, count }) =>
              count > 0 || value === 'All' || value === shelf,
          ),
      }}
      listHeader={
        !query &&
        waiting + ready > 0 && (
          <Card rows>
            <ListRow
              icon="time-outline"
              tone="warning"
              title="Backorders"
              subtitle={`${waiting} waiting · ${ready} ready to book`}
              onPress={() => navigation.navigate('Backorders')}
            />
          </Card>
        )
      }
      items={parts}
      renderItem={part => (
        <Card rows selected={part.id === selectedId}>
          <PartRow warns part={part} onPress={() => open(part.id)} />
        </Card>
      )}
      empty={{
        icon: 'cube-outline',
        title: 'No parts yet',
        message:
          'List what you stock, and the count follows every job and sale.',
        children: <ImportLink kind="parts" />,
        action: {
          label: 'Add a part',
          icon: 'add',
          onPress: () => setAdding(true),
        },
      }}
    />
  );

  return (
    <>
      <SplitView
        list={list}
        detail={
          selectedId && <PartDetail key={selectedId} partId={selectedId} />
        }
        placeholder={{ icon: 'cube-outline', title: 'Choose a part' }}
      />
      {adding && <PartSheet onAdded={show} onClose={() => setAdding(false)} />}
    </>
  );
}
