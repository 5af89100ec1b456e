import {
  addDays,
  addMonths,
  daysBetween,
  formatDate,
  startOfMonth,
  startOfWeek,
  workingSetDays,
} from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import {
  DayStepper,
  OfflineNotice,
  PillSwitch,
  Screen,
  Text,
  useIsWide,
} from '../../../shared/components';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import { space } from '../../../theme';
import { MonthView } from '../components/calendar/MonthView';
import { WeekView } from '../components/calendar/WeekView';
import { useCalendar } from '../hooks/useCalendar';
import { useRouteDay } from '../hooks/useRouteDay';

const periods = {
  week: {
    Days: WeekView,
    startOf: startOfWeek,
    step: (day: string, by: number) => addDays(day, 7 * by),
    label: (first: string) =>
      `${formatDate(first, 'MMM D')} – ${formatDate(addDays(first, 6), 'MMM D')}`,
  },
  month: {
    Days: MonthView,
    startOf: startOfMonth,
    step: addMonths,
    label: (first: string) => formatDate(first, 'MMMM'),
  },
};

const views = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export default function CalendarScreen({ route }: ScreenProps<'Calendar'>) {
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const { date, today } = useRouteDay(route.params?.date);
  const view = route.params?.view === 'month' ? 'month' : 'week';
  const { Days, startOf, step, label } = periods[view];
  const first = startOf(date);
  const { days, lacksOlderDays, retry } = useCalendar(
    first,
    daysBetween(first, step(first, 1)),
    today,
  );

  return (
    <Screen
      title="Calendar"
      subtitle={formatDate(date, 'YYYY')}
      width="wide"
      pinned={
        <View style={wide ? styles.inLine : styles.stacked}>
          <View style={wide && styles.views}>
            <PillSwitch
              label="View"
              options={views}
              value={view}
              onChange={next => navigation.setParams({ view: next })}
            />
          </View>
          <DayStepper
            day={date}
            today={today}
            period={{ name: view, label: label(first), step }}
            onChange={day => navigation.setParams({ date: day })}
          />
        </View>
      }
    >
      {lacksOlderDays && (
        <OfflineNotice
          message={`Days more than ${workingSetDays} days ago are counted by the server, which cannot be reached now.`}
          action={retry && { label: 'Try again', onPress: retry }}
        />
      )}
      <Days
        days={days}
        today={today}
        onOpen={day =>
          navigation.navigate(
            'Dispatch',
            { date: day === today ? undefined : day },
            { pop: true },
          )
        }
      />
      {view === 'month' && !wide && (
        <Text variant="caption" tone="muted" align="center">
          Morning jobs over afternoon jobs. Red with “!” is over capacity.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inLine: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  stacked: { gap: space.sm },
  views: { width: 240 },
});
