import { orderStops, withStopMoved } from '@pilotlight/domain';
import { save } from '../../../services/sync';
import { Card, IconButton, ListRow } from '../../../shared/components';
import type { DayStop } from '../hooks/useDay';
import { StopNumber } from './StopNumber';

const directions = [
  { by: -1, word: 'earlier', icon: 'arrow-up' },
  { by: 1, word: 'later', icon: 'arrow-down' },
] as const;

export function ReorderRow({
  stops,
  stop,
}: {
  stops: readonly DayStop[];
  stop: DayStop;
}) {
  const index = stops.indexOf(stop);
  const { name, address } = stop.facts;
  return (
    <Card rows accessibilityLabel={`Stop ${index + 1}: ${name}`}>
      <ListRow
        leading={<StopNumber stop={stop} number={index + 1} />}
        title={name}
        subtitle={address?.line}
        actions={directions.map(({ by, word, icon }) => {
          const order = withStopMoved(stops, index, by);
          return (
            <IconButton
              key={word}
              filled
              icon={icon}
              label={`Move ${name} ${word}`}
              disabled={!order}
              onPress={() => order && save(...orderStops(order))}
            />
          );
        })}
      />
    </Card>
  );
}
