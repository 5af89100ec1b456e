import {
  bookingsOn,
  countOf,
  DayOff,
  formatDay,
  formatLongDate,
  jobsLeftIn,
  spellsOff,
  techDayOf,
  type SpellOff,
  type User,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows, useToday } from '../../../../services/sync';
import {
  Button,
  Card,
  ListRow,
  Section,
  Sheet,
} from '../../../../shared/components';
import { loadable } from '../../../../shared/utils/loadable';
import { saveWithUndo } from '../../moving';
import { endTimeOff, timeOff } from '../../timeOff';
import { MoveDaySheet } from './MoveDaySheet';

// It brings the form libraries, which the board itself never needs.
const TimeOffSheet = loadable(() => import('./TimeOffSheet'));

interface Props {
  user: User;
  date: string;
  onClose: () => void;
}

/** One person's day as a whole, and their time off. */
export function PersonPanel({ user, date, onClose }: Props) {
  const today = useToday();
  const day = useRows(
    rows => techDayOf(bookingsOn(rows, date), user, date),
    [user, date],
  );
  const daysOff = useRows(
    rows => rows.where(DayOff, 'userId', user.id),
    [user.id],
  );
  const [task, setTask] = useState<'cover' | 'move' | 'plan'>();

  const left = jobsLeftIn(day).length;
  const dayOff = daysOff.find(off => off.date === date);
  const spells = spellsOff(daysOff.filter(off => off.date >= today));
  const datesOf = ({ from, to }: SpellOff) =>
    from === to
      ? formatDay(from, today)
      : `${formatDay(from, today)} to ${formatDay(to, today)}`;

  async function markOff() {
    if (left > 0) return setTask('cover');
    await saveWithUndo(
      `${user.name} is off on ${formatLongDate(date)}`,
      timeOff(user.id, [date], null),
    );
    onClose();
  }

  return (
    <Sheet title={user.name} subtitle={formatLongDate(date)} onClose={onClose}>
      <Card rows>
        {user.active && dayOff?.window !== null && (
          <ListRow
            icon="bed-outline"
            tone="warning"
            title="Off sick or away"
            subtitle={
              left > 0
                ? `Mark this day off, and find cover for ${countOf(left, 'job')}.`
                : 'Mark this day off.'
            }
            onPress={markOff}
          />
        )}
        {dayOff && (
          <ListRow
            icon="sunny-outline"
            tone="success"
            title="Working after all"
            subtitle="Open this day for jobs again."
            onPress={() => endTimeOff([dayOff]).then(onClose)}
          />
        )}
        {left > 0 && (
          <ListRow
            icon="swap-horizontal"
            title="Move the whole day"
            subtitle={`Give ${countOf(left, 'job')} to others, or to another date.`}
            onPress={() => setTask('move')}
          />
        )}
        {user.active ? (
          <ListRow
            icon="airplane-outline"
            tone="info"
            title="Plan time off"
            subtitle="A half day, a day or a vacation."
            onPress={() => setTask('plan')}
          />
        ) : (
          <ListRow
            icon="person-remove-outline"
            tone="neutral"
            title="Deactivated"
            subtitle="This column shows only on days when it has jobs."
          />
        )}
      </Card>
      {spells.length > 0 && (
        <Section title="Time off">
          <Card rows>
            {spells.map(spell => (
              <ListRow
                key={spell.from}
                title={datesOf(spell)}
                subtitle={spell.window ? `${spell.window} only` : 'All day'}
                actions={
                  <Button
                    compact
                    variant="quiet"
                    label="Remove"
                    accessibilityLabel={`Remove ${datesOf(spell)}`}
                    onPress={() => endTimeOff(spell.days)}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
      {task === 'plan' && (
        <TimeOffSheet
          fallback={null}
          user={user}
          date={date}
          onClose={() => setTask(undefined)}
        />
      )}
      {(task === 'cover' || task === 'move') && (
        <MoveDaySheet day={day} markOff={task === 'cover'} onClose={onClose} />
      )}
    </Sheet>
  );
}
