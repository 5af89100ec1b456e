import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export const IconTile = memo(
  ({ icon, tone = 'brand', size = 40, round }: Props) => {
    return (
      <View
        style={[
          styles.tile,
          round && styles.round,
          { width: size, height: size, backgroundColor: colors[tone].tint },
        ]}
      >
        <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  round: { borderRadius: radius.pill },
});
