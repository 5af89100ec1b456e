import { StyleSheet } from 'react-native';
import {
  Icon,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '../../../shared/components';
import { colors, space, touchTarget } from '../../../theme';

interface Props {
  title: string;
  subtitle?: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
}

/** One of several answers that are too long for a chip. */
export function OptionRow({ title, subtitle, icon, selected, onPress }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
      activeStyle={styles.selected}
    >
      <Icon name={icon} size={22} tone={selected ? 'brand' : 'muted'} />
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? colors.brand.solid : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colors.brand.tint },
});
