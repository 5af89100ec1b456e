import { StyleSheet, View } from 'react-native';
import { colors, radius, space, touchTarget } from '../../../theme';
import type { Action } from '../../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: Action;
  /** Leave out for a chip that only does something. */
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  count?: number;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  count,
  disabled,
}: Props) {
  const shownIcon = selected && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {shownIcon && (
          <Icon
            name={shownIcon}
            size={16}
            tone={selected ? 'onBrand' : 'brand'}
          />
        )}
        <Text
          variant="label"
          tone={selected ? 'onBrand' : 'default'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text
            variant="label"
            tone={selected ? 'onBrandMuted' : 'muted'}
            numeric
          >
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 36,
    minWidth: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.brand.solid,
    backgroundColor: colors.brand.solid,
  },
  label: { fontSize: 14 },
});
