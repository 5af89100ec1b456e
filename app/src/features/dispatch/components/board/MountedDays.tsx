import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TakesDrops, useDragState } from '../../drag/context';

interface Props {
  date: string;
  children: (date: string) => ReactNode;
}

/** Draws a day. The day from which a job is being carried stays mounted, unseen, because its card holds the gesture. */
export function MountedDays({ date, children }: Props) {
  const origin = useDragState(({ held }) =>
    held?.from === 'lane' && held.job.date !== date ? held.job.date : null,
  );
  return (origin ? [origin, date] : [date]).map(day => (
    <View
      key={day}
      collapsable={false}
      aria-hidden={day !== date}
      style={day !== date && styles.unseen}
    >
      <TakesDrops value={day === date}>{children(day)}</TakesDrops>
    </View>
  ));
}

const styles = StyleSheet.create({ unseen: { height: 0, overflow: 'hidden' } });
