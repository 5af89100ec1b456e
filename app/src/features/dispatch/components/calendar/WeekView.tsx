import { formatDate } from '@pilotlight/domain';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Icon,
  Row,
  Stack,
  Text,
  useIsWide,
} from '../../../../shared/components';
import { colors, radius, shadow, space } from '../../../../theme';
import { DayCell } from './DayCell';
import { loadToShow, remarksOn, type CalendarViewProps } from './dayFacts';
import { DayNumber } from './DayNumber';
import { TeamLoads } from './TeamLoads';
import { WindowCounts } from './WindowCounts';

/** Rows on a phone. On a desk, columns that also show each person's load. */
export function WeekView({ days, today, onOpen }: CalendarViewProps) {
  const wide = useIsWide();
  const [Days, Day] = wide ? [Row, Stack] : [Stack, Row];
  return (
    <Days gap="sm" align="stretch">
      {days.map(day => {
        const remarks = remarksOn(day);
        const isWorked = !!loadToShow(day);
        return (
          <DayCell
            key={day.date}
            day={day}
            onOpen={onOpen}
            style={[
              styles.day,
              wide && (isWorked || day.isOpen ? styles.column : styles.narrow),
            ]}
          >
            <Day gap="md">
              <Days
                gap={wide ? 'xs' : 'none'}
                align="center"
                style={styles.date}
              >
                <Text
                  variant="label"
                  tone={day.date === today ? 'brand' : 'muted'}
                >
                  {formatDate(day.date, 'ddd')}
                </Text>
                <DayNumber day={day} today={today} />
              </Days>
              <Stack grow={!wide} gap="xs">
                <WindowCounts day={day} />
                {wide && isWorked && (
                  <TeamLoads date={day.date} today={today} />
                )}
                {remarks.length > 0 && (
                  <Row wrap gap="xs">
                    {remarks.map(remark => (
                      <Badge key={remark.label} {...remark} />
                    ))}
                  </Row>
                )}
              </Stack>
              {!wide && (
                <Icon name="chevron-forward" size={18} color={colors.outline} />
              )}
            </Day>
          </DayCell>
        );
      })}
    </Days>
  );
}

const styles = StyleSheet.create({
  day: {
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
  column: { flex: 2 },
  narrow: { flex: 1 },
  date: { minWidth: 36 },
});
