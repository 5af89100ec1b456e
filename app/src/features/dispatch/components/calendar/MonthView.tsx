import {
  arrivalWindows,
  daysFrom,
  formatDate,
  startOfWeek,
  weekdayOf,
} from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Icon,
  Row,
  Stack,
  Text,
  useIsWide,
} from '../../../../shared/components';
import { colors, radius, space } from '../../../../theme';
import type { CalendarDay } from '../../hooks/useCalendar';
import { DayCell } from './DayCell';
import {
  isOverbooked,
  loadToShow,
  remarksOn,
  type CalendarViewProps,
} from './dayFacts';
import { DayNumber } from './DayNumber';
import { WindowCounts } from './WindowCounts';

const dayShare = 100 / 7.001;

export function MonthView({ days, today, onOpen }: CalendarViewProps) {
  const wide = useIsWide();
  const skipped = weekdayOf(days[0]?.date ?? today);
  return (
    <Card rows>
      <View aria-hidden style={styles.grid}>
        {daysFrom(startOfWeek(today), 7).map(date => (
          <Text
            key={date}
            variant="tiny"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(date, 'ddd')}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${skipped * dayShare}%` }} />
        {days.map(day => (
          <DayCell
            key={day.date}
            day={day}
            onOpen={onOpen}
            style={[
              styles.day,
              wide && styles.roomy,
              !day.isOpen && styles.closed,
            ]}
          >
            <Stack gap={wide ? 'xs' : 'xxs'}>
              <Row gap="xs" justify={wide ? 'flex-start' : 'center'}>
                <DayNumber day={day} today={today} />
                {wide &&
                  remarksOn(day).map(
                    ({ icon, tone }) =>
                      icon && (
                        <Icon key={icon} name={icon} tone={tone} size={16} />
                      ),
                  )}
              </Row>
              {wide ? <WindowCounts day={day} /> : <SmallCounts day={day} />}
            </Stack>
          </DayCell>
        ))}
      </View>
    </Card>
  );
}

function SmallCounts({ day }: { day: CalendarDay }) {
  const load = loadToShow(day);
  if (!load || load.AM.booked + load.PM.booked === 0) return null;
  return arrivalWindows.map(window => {
    const { booked } = load[window];
    const over = isOverbooked(day, load[window]);
    const { tint, dark } = colors[day.isPast ? 'neutral' : 'brand'];
    const ink = booked > 0 ? dark : colors.textMuted;
    return (
      <View
        key={window}
        style={[
          styles.count,
          booked > 0 && { backgroundColor: over ? colors.danger.solid : tint },
        ]}
      >
        <Text
          variant="tiny"
          maxFontSizeMultiplier={1.2}
          style={{ color: over ? colors.onBrand : ink }}
          numeric
        >
          {over ? `${booked}!` : booked}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${dayShare}%`, paddingVertical: space.sm },
  day: {
    width: `${dayShare}%`,
    minHeight: 82,
    padding: space.xs,
    boxShadow: `0 0 0 0.5px ${colors.line}`,
  },
  roomy: { minHeight: 104, padding: space.md },
  closed: { backgroundColor: colors.page },
  count: { alignItems: 'center', paddingVertical: 3, borderRadius: radius.sm },
});
