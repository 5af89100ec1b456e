import { TimeEntry } from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { useRows, useToday } from '../../../services/sync';
import { Notice, notify } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { clockIn } from '../clockIn';

/** For someone with work ahead of them today. An owner who never uses the clock is left alone. */
export function ClockInReminder() {
  const navigation = useAppNavigation();
  const { id, role } = usePerson();
  const today = useToday();
  const shifts = useRows(rows => rows.where(TimeEntry, 'userId', id), [id]);
  const running = shifts.find(shift => !shift.clockOut);

  if (running && running.day < today) {
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        message="You are still clocked in from an earlier day."
        action={{
          label: 'Check',
          onPress: () => navigation.navigate('TimeClock'),
        }}
      />
    );
  }
  if (running || (role === 'owner' && shifts.length === 0)) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message="You are not clocked in."
      action={{
        label: 'Clock in',
        onPress: () => clockIn().then(() => notify('Clocked in')),
      }}
    />
  );
}
