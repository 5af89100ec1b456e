import {
  paymentMethodLabels,
  paymentMethods,
  type PaymentMethod,
} from '@pilotlight/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  Row,
  Section,
  Text,
  Touchable,
} from '../../../shared/components';
import { colors, radius, shadow, space } from '../../../theme';
import { methodIcons } from '../looks';

interface Props {
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod) => void;
  unavailable: PaymentMethod | null;
}

export const MethodTiles = memo(({ value, onChange, unavailable }: Props) => {
  return (
    <Section title="How are they paying?">
      <Row role="radiogroup" aria-label="Method" align="stretch">
        {paymentMethods.map(method => {
          const selected = method === value;
          return (
            <Touchable
              key={method}
              role="radio"
              aria-checked={selected}
              disabled={method === unavailable}
              onPress={() => onChange(method)}
              style={[styles.tile, selected && styles.selected]}
            >
              <Icon
                name={methodIcons[method]}
                size={26}
                tone={selected ? 'onBrand' : 'brand'}
              />
              <Text variant="strong" tone={selected ? 'onBrand' : 'default'}>
                {paymentMethodLabels[method]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
  selected: { backgroundColor: colors.brand.solid },
});
