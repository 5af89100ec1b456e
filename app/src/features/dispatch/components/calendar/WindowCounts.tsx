import { arrivalWindows, countOf } from '@pilotlight/domain';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../../../shared/components';
import type { CalendarDay } from '../../hooks/useCalendar';
import { LoadBar } from '../LoadBar';
import { isOverbooked, loadToShow } from './dayFacts';

/** AM over PM, each with its jobs against the shop's capacity. */
export function WindowCounts({ day }: { day: CalendarDay }) {
  const load = loadToShow(day);
  if (!load) {
    return (
      <Text variant="caption" tone="muted">
        {day.isOpen ? '–' : 'Closed'}
      </Text>
    );
  }
  return arrivalWindows.map(window => {
    const { booked, capacity } = load[window];
    const over = isOverbooked(day, load[window]);
    return (
      <Row key={window}>
        <Text variant="tiny" tone="muted" style={styles.window}>
          {window}
        </Text>
        {day.isPast ? (
          <Text variant="caption" tone="muted">
            {countOf(booked, 'job')}
          </Text>
        ) : (
          <>
            <Stack grow>
              <LoadBar booked={booked} capacity={capacity} over={over} />
            </Stack>
            <Text
              variant="label"
              tone={over ? 'danger' : 'default'}
              align="right"
              numeric
              style={styles.count}
            >
              {booked}
              <Text variant="caption" tone="muted">
                /{capacity}
              </Text>
            </Text>
          </>
        )}
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  window: { minWidth: 20 },
  count: { minWidth: 40 },
});
