import { StyleSheet, View, type ViewProps } from 'react-native';
import { Touchable } from '../../../../shared/components';
import { colors, radius } from '../../../../theme';
import type { CalendarDay } from '../../hooks/useCalendar';
import { spokenFacts } from './dayFacts';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  day: CalendarDay;
  onOpen: (date: string) => void;
}

/** A day's figures under one button, which says in a sentence what they say by position. */
export function DayCell({ day, onOpen, style, children }: Props) {
  return (
    <View style={style}>
      <View aria-hidden>{children}</View>
      <Touchable
        aria-label={spokenFacts(day)}
        onPress={() => onOpen(day.date)}
        style={styles.cover}
        activeStyle={styles.active}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.lg,
    outlineOffset: -2,
  },
  active: { boxShadow: `inset 0 0 0 2px ${colors.brand.solid}` },
});
