import { flameMark } from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radius } from '../../../theme';

export function BrandMark({ size }: { size: number }) {
  const flame = Math.round(size * 0.66);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Svg width={flame} height={flame} viewBox={flameMark.viewBox}>
        <Path d={flameMark.outer} fill={colors.onBrand} />
        <Path d={flameMark.inner} fill={colors.flame} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand.solid,
  },
});
