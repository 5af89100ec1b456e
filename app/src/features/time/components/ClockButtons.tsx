import { addShift, editShift, type TimeEntry } from '@pilotlight/domain';
import { newId, now, save } from '../../../services/sync';
import { Button, notify, Row } from '../../../shared/components';

const clockIn = () => save(addShift.with({ id: newId(), clockIn: now() }));

async function clockOut(id: string) {
  await save(editShift.with({ id, clockOut: now() }));
  notify('Clocked out', {
    label: 'Undo',
    onPress: () => save(editShift.with({ id, clockOut: null })),
  });
}

export function ClockButtons({ running }: { running: TimeEntry | undefined }) {
  if (!running)
    return <Button label="Clock in" icon="play-outline" onPress={clockIn} />;
  const { id, breakStartedAt } = running;
  return (
    <Row>
      <Button
        grow
        variant={breakStartedAt ? 'primary' : 'secondary'}
        icon="cafe-outline"
        label={breakStartedAt ? 'End break' : 'Start break'}
        onPress={() => save(editShift.with({ id, onBreak: !breakStartedAt }))}
      />
      <Button
        grow
        variant={breakStartedAt ? 'secondary' : 'primary'}
        icon="stop-outline"
        label="Clock out"
        onPress={() => clockOut(id)}
      />
    </Row>
  );
}
