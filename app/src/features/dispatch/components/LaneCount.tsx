import type { Lane } from '@pilotlight/domain';
import type { Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../shared/components';
import { colors, radius } from '../../../theme';

export const laneCountHeight = 28;

const idle = { fill: colors.page, ink: colors.textMuted };

function lookOf({ room, absence }: Lane) {
  if (room < 0) return { fill: colors.danger.solid, ink: colors.onBrand };
  if (absence) return idle;
  const { tint, dark } = colors[room > 0 ? 'success' : 'neutral'];
  return { fill: tint, ink: dark };
}

interface Props {
  lane: Lane;
  /** Room that can no longer be used is not worth a colour. */
  past?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A lane as one small cell: green with room, grey when full, red when over. */
export function LaneCount({ lane, past, style, ref }: Props) {
  const { fill, ink } = past ? idle : lookOf(lane);
  return (
    <View ref={ref} style={[styles.cell, { backgroundColor: fill }, style]}>
      <Text
        variant="label"
        maxFontSizeMultiplier={1.2}
        style={{ color: ink }}
        numeric
      >
        {lane.absence && lane.room === 0
          ? 'Off'
          : `${lane.jobs.length}/${lane.capacity}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: laneCountHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
