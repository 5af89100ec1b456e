import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space, touchTarget } from '../../../theme';
import { Icon } from './Icon';
import type { Choice } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four views of the same thing. */
export function PillSwitch<Value>({
  label,
  options,
  value,
  onChange,
}: Choice<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        const tone = selected ? 'brand' : 'muted';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text variant="label" tone={tone} numberOfLines={1}>
                {option.label}
                {option.count !== undefined && ` ${option.count}`}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.neutral.tint,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTarget,
    padding: space.xs,
    borderRadius: radius.pill,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.surface, ...shadow.card },
});
