import {
  factLine,
  movementLabels,
  PartMovement,
  sortedBy,
  stockEffect,
} from '@pilotlight/domain';
import { recordsOf, useOlderRecords, useRows } from '../../../services/sync';
import { ListRow, LongCard, Section, Text } from '../../../shared/components';
import { OlderRecordsNote } from '../../sync';
import { useDayOf } from '../hooks/useDayOf';
import { useOpenDestination } from '../hooks/useOpenDestination';
import { destinationOf } from '../words';

function effectWords(movement: PartMovement) {
  if (movement.status === 'closed') return 'Put back';
  const effect = stockEffect(movement);
  if (effect === 0) return 'No change';
  return effect > 0 ? `+${effect}` : `−${-effect}`;
}

export function StockHistory({ partId }: { partId: string }) {
  const dayOf = useDayOf();
  const openerOf = useOpenDestination();
  const older = useOlderRecords(recordsOf(PartMovement, 'partId', partId));
  const movements = useRows(
    rows =>
      sortedBy(
        rows.where(PartMovement, 'partId', partId),
        movement => movement.at,
      )
        .reverse()
        .filter(movement => movement.kind !== 'backorder')
        .map(movement => ({
          ...movement,
          destination: destinationOf(rows, movement),
        })),
    [partId],
  );
  return (
    <Section title="Stock history">
      <LongCard
        first={8}
        items={movements}
        renderItem={movement => (
          <ListRow
            title={movementLabels[movement.kind]}
            subtitle={factLine(dayOf(movement), movement.destination)}
            value={effectWords(movement)}
            chevron={false}
            onPress={openerOf(movement)}
          />
        )}
      />
      {movements.length === 0 && older.status === 'complete' && (
        <Text tone="muted">
          Nothing has come in yet. Start with Receive stock.
        </Text>
      )}
      <OlderRecordsNote of="movements" {...older} />
    </Section>
  );
}
