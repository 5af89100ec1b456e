import {
  firstDayHeld,
  Job,
  takesJobs,
  trayOf,
  User,
  workingSetDays,
} from '@pilotlight/domain';
import { useQueryClient } from '@tanstack/react-query';
import { memo } from 'react';
import { useOnline, useRows } from '../../../../services/sync';
import {
  EmptyState,
  Skeleton,
  Stack,
  useIsWide,
} from '../../../../shared/components';
import { useWholeDay } from '../../hooks/useBoard';
import { useBoardActions } from './BoardActions';
import { DeskBoard } from './DeskBoard';
import { FirstSteps } from './FirstSteps';
import { PhoneBoard } from './PhoneBoard';

export const Board = memo(
  ({ date, today }: { date: string; today: string }) => {
    const Layout = useIsWide() ? DeskBoard : PhoneBoard;
    const { canDispatch } = useBoardActions();
    const online = useOnline();
    const queries = useQueryClient();
    const status = useWholeDay(date, today);
    const tray = useRows(rows => trayOf(rows, today), [today]);
    const hasJobs = useRows(rows => rows.all(Job).length > 0, []);
    const hasTeam = useRows(rows => rows.all(User).some(takesJobs), []);

    if (status === 'loading') {
      return (
        <Stack padding="lg">
          <Skeleton />
        </Stack>
      );
    }
    if (status === 'unavailable') {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title="This day is not on this device"
          message={`Days more than ${workingSetDays} days ago come from the server. ${online ? 'It did not answer.' : 'This one will load when you have signal.'}`}
          action={
            online
              ? {
                  label: 'Try again',
                  variant: 'secondary',
                  onPress: () => queries.refetchQueries({ type: 'active' }),
                }
              : undefined
          }
        />
      );
    }

    const isNew =
      canDispatch && !(hasJobs && hasTeam) && date >= firstDayHeld(today);
    return (
      <Layout
        date={date}
        today={today}
        tray={tray}
        guide={isNew && <FirstSteps hasJobs={hasJobs} hasTeam={hasTeam} />}
      />
    );
  },
);
