import { formatMoney } from '@pilotlight/domain';
import { StyleSheet } from 'react-native';
import {
  Icon,
  Text,
  Touchable,
  type Action,
} from '../../../../shared/components';
import { colors, radius, space, touchTarget } from '../../../../theme';

interface Props {
  name: string;
  cents: number;
  onPress: Action;
}

/** A line that one tap would add. It is only an outline, so that nobody reads it as part of the bill. */
export function Offer({ name, cents, onPress }: Props) {
  const isCredit = cents < 0;
  const amount = formatMoney(cents);
  return (
    <Touchable
      aria-label={`${isCredit ? '' : 'Add '}${name}, ${amount}`}
      onPress={onPress}
      style={styles.offer}
      activeStyle={styles.active}
    >
      <Icon
        name={isCredit ? 'remove-circle' : 'add-circle'}
        size={22}
        tone={isCredit ? 'success' : 'brand'}
      />
      <Text grow numberOfLines={2}>
        {name}
      </Text>
      <Text tone="muted" numeric>
        {amount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.lg,
  },
  active: { backgroundColor: colors.brand.tint },
});
