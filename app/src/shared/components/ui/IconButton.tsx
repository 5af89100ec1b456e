import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, touchTarget, type Tone } from '../../../theme';
import { useAction, type Action } from '../../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { OnBrand } from './OnBrand';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  onPress: Action;
  tone?: Tone;
  /** Stands in a tinted circle. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'brand',
  filled,
  disabled,
}: Props) {
  const { run, busy } = useAction(onPress);
  const { solid, tint } = use(OnBrand)
    ? { solid: colors.onBrand, tint: colors.onBrandPanel }
    : colors[tone];
  const tinted = { backgroundColor: tint };
  return (
    <Touchable
      onPress={run}
      disabled={disabled}
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, filled && tinted]}
      activeStyle={tinted}
    >
      {busy ? (
        <ActivityIndicator color={solid} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={solid} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
