import {
  addDays,
  awaitsApproval,
  countOf,
  field,
  formatPeriod,
  formatWorked,
  isInPeriod,
  sumOf,
  workingSetDays,
  type TimeEntry,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { useToday } from '../../../services/sync';
import {
  Button,
  Card,
  Columns,
  DayStepper,
  EmptyState,
  NewButton,
  Notice,
  Screen,
  Section,
  Skeleton,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { approveShifts } from '../approve';
import { ShiftRow } from '../components/ShiftRow';
import { ShiftSheet } from '../components/ShiftSheet';
import { useTimesheets } from '../hooks/useTimesheets';

export default function TimesheetsScreen({
  route,
  navigation,
}: ScreenProps<'Timesheets'>) {
  const today = useToday();
  const isOwner = useCan('manageShop');
  const day = field.day.safeParse(route.params?.date).data ?? today;
  const goTo = (date?: string) => navigation.setParams({ date });
  const { now, week, status, sheets, waiting, waitingEarlier } =
    useTimesheets(day);
  const [editing, setEditing] = useState<{ shift?: TimeEntry } | null>(null);
  const add = {
    label: 'Add a shift',
    icon: 'add',
    onPress: () => setEditing({}),
  } as const;
  const isWhole = status === 'complete';

  return (
    <Screen
      title="Timesheets"
      width="wide"
      actions={isOwner && <NewButton label="New shift" onPress={add.onPress} />}
      pinned={
        <DayStepper
          day={isInPeriod(today, week) ? today : day}
          today={today}
          onChange={goTo}
          period={{
            name: 'week',
            label: formatPeriod(week, today),
            step: (from, by) => addDays(from, 7 * by),
          }}
        />
      }
      footer={
        isOwner &&
        isWhole &&
        waiting.length > 0 && (
          <Button
            icon="checkmark-done-outline"
            label={`Approve ${countOf(waiting.length, 'shift')}`}
            onPress={() => approveShifts(waiting)}
          />
        )
      }
    >
      {waitingEarlier.length > 0 && (
        <Notice
          tone="warning"
          message={`Earlier weeks have ${countOf(waitingEarlier.length, 'shift')} not yet approved.`}
          action={{
            label: 'Go to the earliest',
            onPress: () => goTo(waitingEarlier[0]?.day),
          }}
        />
      )}
      {status === 'unavailable' && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title="This week is not on this device"
          message={`Shifts from over ${workingSetDays} days ago come from the server. Try again when you have signal.`}
        />
      )}
      {(status === 'loading' || status === 'more') && <Skeleton />}
      {isWhole && sheets.length === 0 && (
        <EmptyState
          icon="time-outline"
          title="No shifts this week"
          message="They appear here as people clock in."
          action={isOwner ? add : undefined}
        />
      )}
      {isWhole && (
        <Columns>
          {sheets.map(({ userId, name, shifts }) => (
            <Section
              key={userId}
              title={name}
              hint={`${formatWorked(sumOf(shifts, shift => shift.countedMs))} in ${countOf(shifts.length, 'shift')}`}
              action={
                isOwner && shifts.some(awaitsApproval)
                  ? {
                      label: 'Approve',
                      accessibilityLabel: `Approve ${name}’s week`,
                      onPress: () =>
                        approveShifts(shifts.filter(awaitsApproval)),
                    }
                  : undefined
              }
            >
              <Card rows>
                {shifts.map(shift => (
                  <ShiftRow
                    key={shift.id}
                    shift={shift}
                    now={now}
                    onEdit={() => setEditing({ shift })}
                  />
                ))}
              </Card>
            </Section>
          ))}
        </Columns>
      )}
      {editing && (
        <ShiftSheet shift={editing.shift} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
