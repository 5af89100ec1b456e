import type { Stop } from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { colors, radius } from '../../../theme';
import { toneOfStop } from '../mapScene';

/** The same number and colour as the stop's pin on the map. */
export function StopNumber({ stop, number }: { stop: Stop; number: number }) {
  return (
    <View
      style={[styles.disc, { backgroundColor: colors[toneOfStop(stop)].solid }]}
    >
      <Text variant="strong" tone="onBrand" numeric allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
