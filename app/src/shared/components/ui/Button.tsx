import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, stylesFor, touchTarget } from '../../../theme';
import { useAction, type Action } from '../../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const { brand, danger, onBrand, onBrandMuted } = colors;

const looks = {
  primary: { fill: brand.solid, active: brand.dark, ink: onBrand },
  secondary: { fill: brand.tint, active: onBrandMuted, ink: brand.dark },
  quiet: { fill: 'transparent', active: brand.tint, ink: brand.solid },
  danger: { fill: danger.solid, active: danger.dark, ink: onBrand },
  quietDanger: { fill: 'transparent', active: danger.tint, ink: danger.solid },
};

const filled = stylesFor(looks, look => ({ backgroundColor: look.fill }));
const activated = stylesFor(looks, look => ({ backgroundColor: look.active }));
const inked = stylesFor(looks, look => ({ color: look.ink }));

export interface ButtonProps {
  label: string;
  /** While an async one runs the button is busy. A failure is shown. */
  onPress: Action;
  variant?: keyof typeof looks;
  icon?: IconName;
  /** For a button inside a card or a header. */
  compact?: boolean;
  /** Takes a share of the free room of a row. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** When the label alone does not say which record the button acts on. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  disabled,
  busy: busyElsewhere,
  accessibilityLabel = label,
}: ButtonProps) {
  const action = useAction(busyElsewhere ? undefined : onPress);
  const busy = busyElsewhere || action.busy;
  const { ink } = looks[variant];
  return (
    <Touchable
      onPress={action.run}
      disabled={disabled}
      aria-label={accessibilityLabel}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        filled[variant],
      ]}
      activeStyle={activated[variant]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text variant="strong" align="center" style={inked[variant]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  compact: {
    minHeight: touchTarget,
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
