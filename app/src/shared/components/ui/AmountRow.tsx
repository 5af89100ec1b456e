import { formatMoney } from '@pilotlight/domain';
import { memo } from 'react';
import { Row } from '../layout/Stack';
import { Text, type Ink } from './Text';

interface Props {
  label: string;
  cents: number;
  /** A total or a balance, written larger. */
  total?: boolean;
  tone?: Ink;
}

export const AmountRow = memo(({ label, cents, total, tone }: Props) => {
  const variant = total ? 'heading' : 'body';
  const amount = formatMoney(cents);
  return (
    <Row accessible role="group" aria-label={`${label}: ${amount}`} gap="lg">
      <Text grow variant={variant} tone={total ? 'default' : 'muted'}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} numeric>
        {amount}
      </Text>
    </Row>
  );
});
