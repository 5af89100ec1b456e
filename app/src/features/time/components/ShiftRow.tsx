import {
  formatDate,
  formatTimeOf,
  formatWorked,
  isOverlong,
  localDay,
  mayChangeShift,
  TimeEntry,
  type CountedShift,
} from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { useShop } from '../../../services/sync';
import {
  Badge,
  ListRow,
  Row,
  type BadgeProps,
} from '../../../shared/components';
import { SyncBadge } from '../../sync';

interface Props {
  shift: CountedShift;
  now: string;
  onEdit: (shift: TimeEntry) => void;
}

function standingOf({
  approved,
  clockOut,
  breakStartedAt,
}: TimeEntry): BadgeProps {
  if (approved)
    return { label: 'Approved', tone: 'success', icon: 'checkmark' };
  if (clockOut) return { label: 'Not yet approved' };
  return breakStartedAt
    ? { label: 'On a break', tone: 'warning' }
    : { label: 'On the clock', tone: 'accent' };
}

export function ShiftRow({ shift, now, onEdit }: Props) {
  const { timezone } = useShop();
  const mayEdit = mayChangeShift(usePerson(), shift);
  const { day, clockIn, clockOut, breakMinutes } = shift;

  function clock(instant: string) {
    const date = localDay(instant, timezone);
    const time = formatTimeOf(instant, timezone);
    return date === day ? time : `${formatDate(date, 'ddd')} ${time}`;
  }
  const times = clockOut
    ? `${clock(clockIn)} – ${clock(clockOut)}`
    : `Since ${clock(clockIn)}`;

  return (
    <ListRow
      title={
        day === localDay(now, timezone)
          ? 'Today'
          : formatDate(day, 'ddd, MMM D')
      }
      subtitle={breakMinutes ? `${times}\n${breakMinutes} min break` : times}
      value={formatWorked(shift.countedMs)}
      onPress={mayEdit ? () => onEdit(shift) : undefined}
    >
      <Row wrap gap="xs">
        <Badge {...standingOf(shift)} />
        {shift.overlaps && (
          <Badge
            tone="warning"
            icon="copy-outline"
            label="Overlap counted once"
          />
        )}
        {isOverlong(shift, now) && (
          <Badge tone="warning" icon="alert-circle-outline" label="Very long" />
        )}
        <SyncBadge entity={TimeEntry} id={shift.id} />
      </Row>
    </ListRow>
  );
}
