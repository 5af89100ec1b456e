import {
  bookingsOn,
  countOf,
  firstName,
  formatDay,
  formatLongDate,
  formatRoom,
  groupedBy,
  handOver,
  jobsLeftIn,
  overbookings,
  shareOut,
  takesJobs,
  techDaysOf,
  User,
  type Move,
  type Rows,
  type TechDay,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows, useToday } from '../../../../services/sync';
import {
  Avatar,
  Badge,
  Card,
  ListRow,
  Sheet,
  Stack,
  Text,
} from '../../../../shared/components';
import { moveJobs } from '../../moving';
import { timeOff } from '../../timeOff';
import { DayStrip } from '../DayStrip';

/** `Ana 3, Luis 4, Unassigned 1` */
function tally(rows: Rows, moves: Move[]): string {
  return Array.from(groupedBy(moves, move => move.to.techId))
    .map(
      ([techId, taken]) =>
        `${firstName(rows.find(User, techId)?.name ?? 'Unassigned')} ${taken.length}`,
    )
    .join(', ');
}

function plansFor(rows: Rows, day: TechDay, date: string) {
  const shared = shareOut(rows, day, date);
  const takers = techDaysOf(bookingsOn(rows, date), date)
    .filter(
      ({ user }) =>
        takesJobs(user) && (user.id !== day.user.id || date !== day.AM.date),
    )
    .map(taker => {
      const moves = handOver(rows, day, { techId: taker.user.id, date });
      return { ...taker, moves, fits: overbookings(rows, moves).length === 0 };
    });
  return {
    shared,
    shares: tally(rows, shared),
    takers,
    unassigned: handOver(rows, day, { techId: null, date }),
  };
}

interface Props {
  day: TechDay;
  /** Also marks the day off, in the same act and under the same Undo. */
  markOff: boolean;
  onClose: () => void;
}

export function MoveDaySheet({ day, markOff, onClose }: Props) {
  const today = useToday();
  const {
    user,
    AM: { date: origin },
  } = day;
  const [date, setDate] = useState(origin < today ? today : origin);
  const { shared, shares, takers, unassigned } = useRows(
    rows => plansFor(rows, day, date),
    [day, date],
  );
  const jobs = countOf(jobsLeftIn(day).length, 'job');

  const carryOut = (moves: Move[], outcome: string) => async () => {
    const report = [
      markOff && `${user.name} is off.`,
      `${jobs} ${outcome}`,
      date !== origin && `· ${formatDay(date, today)}`,
    ];
    const also = markOff ? [timeOff(user.id, [origin], null)] : [];
    if (await moveJobs(moves, report.filter(Boolean).join(' '), ...also))
      onClose();
  };

  return (
    <Sheet
      title={`Who takes ${firstName(user.name)}’s ${jobs}?`}
      subtitle="Morning jobs stay in the morning, and afternoon jobs in the afternoon."
      onClose={onClose}
    >
      <Stack gap="sm">
        <Text variant="label" tone="muted">
          {formatLongDate(date)}
        </Text>
        <DayStrip date={date} today={today} min={today} onChange={setDate} />
      </Stack>
      <Card rows>
        {shared.some(move => move.to.techId) && (
          <ListRow
            icon="git-network-outline"
            title="Share among the team"
            subtitle={`By room and least driving: ${shares}`}
            onPress={carryOut(shared, `shared: ${shares}`)}
          />
        )}
        <ListRow
          icon="file-tray-outline"
          tone="neutral"
          title="Leave unassigned"
          subtitle="Decide one by one, from the tray."
          onPress={carryOut(unassigned, 'moved to Unassigned')}
        />
      </Card>
      {takers.length > 0 && (
        <Card rows>
          {takers.map(({ user: { id, name }, AM, PM, moves, fits }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={`AM: ${formatRoom(AM)} · PM: ${formatRoom(PM)}`}
              trailing={fits && <Badge tone="success" label="Fits" />}
              onPress={carryOut(moves, `moved to ${name}`)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
