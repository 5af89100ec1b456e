import {
  formatTimeOf,
  formatWorked,
  isOverlong,
  workingSetDays,
  type TimeEntry,
} from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import { useShop } from '../../../services/sync';
import {
  EmptyState,
  HeroHeader,
  LongCard,
  Notice,
  Screen,
  Section,
} from '../../../shared/components';
import { ClockButtons } from '../components/ClockButtons';
import { ShiftRow } from '../components/ShiftRow';
import { ShiftSheet } from '../components/ShiftSheet';
import { useMyTime } from '../hooks/useMyTime';

export default function TimeClockScreen() {
  const person = usePerson();
  const { timezone } = useShop();
  const { now, shifts, running, todayMs, weekMs } = useMyTime();
  const [editing, setEditing] = useState<{ shift?: TimeEntry } | null>(null);
  const edit = (shift: TimeEntry) => setEditing({ shift });

  const headline = running
    ? {
        label: `Since ${formatTimeOf(running.breakStartedAt ?? running.clockIn, timezone)}`,
        value: running.breakStartedAt ? 'On a break' : 'On the clock',
      }
    : { label: 'Right now', value: 'Off the clock' };

  return (
    <Screen
      title="Time Clock"
      width="narrow"
      hero={
        <HeroHeader
          headline={headline}
          figures={[
            { label: 'Today', value: formatWorked(todayMs) },
            { label: 'Last 7 days', value: formatWorked(weekMs) },
          ]}
        />
      }
      footer={<ClockButtons running={running} />}
    >
      {running && isOverlong(running, now) && (
        <Notice
          tone="warning"
          title="Did you forget to clock out?"
          message="Enter the time at which you really stopped."
          action={{ label: 'Correct shift', onPress: () => edit(running) }}
        />
      )}
      <Section
        title="Your shifts"
        hint={`The last ${workingSetDays} days`}
        action={{
          label: 'Add a shift',
          icon: 'add',
          onPress: () => setEditing({}),
        }}
      >
        <LongCard
          items={shifts}
          first={10}
          renderItem={shift => (
            <ShiftRow shift={shift} now={now} onEdit={edit} />
          )}
        />
        {shifts.length === 0 && (
          <EmptyState
            icon="time-outline"
            title="No shifts yet"
            message="Clock in when you start work. It needs no signal."
          />
        )}
      </Section>
      {editing && (
        <ShiftSheet
          shift={editing.shift}
          userId={person.id}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
