import {
  formatDate,
  formatLongDate,
  isSameYear,
  Job,
  User,
  type Appointment,
} from '@pilotlight/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useCan } from '../../../services/session';
import { useRow } from '../../../services/sync';
import {
  Button,
  clearFeedback,
  IconButton,
  notifyError,
  Screen,
} from '../../../shared/components';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import { Board } from '../components/board/Board';
import { BoardActions } from '../components/board/BoardActions';
import { BoardDays } from '../components/board/BoardDays';
import { JobPanel } from '../components/sheets/JobPanel';
import { PersonPanel } from '../components/sheets/PersonPanel';
import { DragLayer } from '../drag/DragLayer';
import { useRouteDay } from '../hooks/useRouteDay';
import { moveJob } from '../moving';

const drop = (job: Job, to: Appointment) => moveJob(job, to).catch(notifyError);

export default function DispatchScreen({ route }: ScreenProps<'Dispatch'>) {
  const navigation = useAppNavigation();
  const { date, today } = useRouteDay(route.params?.date);
  const canDispatch = useCan('dispatch');
  const [panel, setPanel] = useState<{ jobId?: string; userId?: string }>({});
  const job = useRow(Job, panel.jobId);
  const user = useRow(User, panel.userId);

  const panelFor = panel.jobId ?? panel.userId;
  useEffect(() => {
    if (panelFor) clearFeedback();
  }, [panelFor]);

  // Today has no date in its address, so a board left open overnight moves on with it.
  const showDay = useCallback(
    (day: string) =>
      navigation.setParams({ date: day === today ? undefined : day }),
    [navigation, today],
  );

  const actions = useMemo<BoardActions>(
    () => ({
      canDispatch,
      openJob: jobId => navigation.navigate('Job', { jobId }),
      showJobPanel: jobId => setPanel({ jobId }),
      showPersonPanel: userId => setPanel({ userId }),
      bookInto: lane =>
        navigation.navigate('BookJob', {
          techId: lane.techId,
          date: lane.date,
          window: lane.window,
        }),
    }),
    [navigation, canDispatch],
  );

  const day = isSameYear(date, today)
    ? formatLongDate(date)
    : formatDate(date, 'ddd, MMM D, YYYY');
  return (
    <BoardActions value={actions}>
      <DragLayer onDrop={drop}>
        <Screen
          title="Dispatch"
          subtitle={canDispatch ? day : `${day} · View only`}
          width="full"
          scroll={false}
          actions={
            <>
              {date !== today && (
                <Button
                  compact
                  variant="quiet"
                  label="Today"
                  accessibilityLabel="Go to today"
                  onPress={() => showDay(today)}
                />
              )}
              <IconButton
                icon="calendar-outline"
                label="Open the calendar"
                onPress={() => navigation.navigate('Calendar', { date })}
              />
            </>
          }
          pinned={<BoardDays date={date} today={today} onChange={showDay} />}
        >
          <Board date={date} today={today} />
        </Screen>
      </DragLayer>
      {job && <JobPanel job={job} onClose={() => setPanel({})} />}
      {user && (
        <PersonPanel user={user} date={date} onClose={() => setPanel({})} />
      )}
    </BoardActions>
  );
}
