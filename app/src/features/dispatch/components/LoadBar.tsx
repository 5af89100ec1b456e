import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../../theme';

interface Props {
  booked: number;
  capacity: number;
  over?: boolean;
  onBrand?: boolean;
}

/** How full something is. It only repeats a count that stands beside it. */
export const LoadBar = memo(
  ({ booked, capacity, over = booked > capacity, onBrand }: Props) => {
    const share = booked && booked / Math.max(booked, capacity);
    const ink = colors[over ? 'danger' : 'brand'].solid;
    return (
      <View aria-hidden style={[styles.track, onBrand && styles.onBrand]}>
        <View
          style={{
            width: `${share * 100}%`,
            backgroundColor: onBrand ? colors.onBrand : ink,
          }}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: 4,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  onBrand: { backgroundColor: colors.onBrandPanel },
});
