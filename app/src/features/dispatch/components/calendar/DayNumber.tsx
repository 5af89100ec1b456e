import { formatDate } from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../shared/components';
import { colors, radius } from '../../../../theme';
import type { CalendarDay } from '../../hooks/useCalendar';

export function DayNumber({ day, today }: { day: CalendarDay; today: string }) {
  const isToday = day.date === today;
  const tone = day.isOpen && !day.isPast ? 'default' : 'muted';
  return (
    <View style={[styles.disc, isToday && styles.today]}>
      <Text
        variant="strong"
        tone={isToday ? 'onBrand' : tone}
        maxFontSizeMultiplier={1.3}
        numeric
      >
        {formatDate(day.date, 'D')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.brand.solid },
});
