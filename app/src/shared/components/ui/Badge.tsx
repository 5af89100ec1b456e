import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** White on the full colour, for what must not be missed. */
  solid?: boolean;
}

export const Badge = memo(
  ({ label, tone = 'neutral', icon, solid }: BadgeProps) => {
    const shades = colors[tone];
    const color = solid ? colors.onBrand : shades.dark;
    const backgroundColor = solid ? shades.solid : shades.tint;
    return (
      <View style={styles.hug}>
        <View style={[styles.badge, { backgroundColor }]}>
          {icon && <Icon name={icon} size={13} color={color} />}
          <Text
            variant="label"
            numberOfLines={1}
            style={[styles.text, { color }]}
          >
            {label}
          </Text>
        </View>
      </View>
    );
  },
);

/** How many things wait. Draws nothing for none. */
export function CountBadge({
  count,
  tone = 'brand',
}: {
  count: number;
  tone?: Tone;
}) {
  if (count === 0) return null;
  return (
    <View style={styles.ring}>
      <Badge solid tone={tone} label={count > 99 ? '99+' : `${count}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its words, in a row or in a column.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  // Parts a count from the icon or pill that it overlaps.
  ring: { borderRadius: radius.pill, boxShadow: `0 0 0 2px ${colors.surface}` },
  text: { fontSize: 12 },
});
