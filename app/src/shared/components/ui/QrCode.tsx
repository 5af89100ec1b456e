import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '../../../theme';

interface Props {
  value: string;
  /** What scanning it does. */
  label: string;
  size?: number;
}

function trace(value: string) {
  const { data, size } = encode(value, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { modules: size, path: squares.join('') };
}

export function QrCode({ value, label, size = 220 }: Props) {
  const { modules, path } = useMemo(() => trace(value), [value]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill={colors.surface} />
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
}
