import {
  findLookalikes,
  type contactInput,
  type Customer,
} from '@pilotlight/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { useRows } from '../../../services/sync';
import { Button, Notice } from '../../../shared/components';
import { useDirectory } from '../hooks/useDirectory';
import { LookalikeCard, mostLookalikesShown } from './LookalikeCard';

/** Watches the new customer in the form around it, and offers those whom the shop already knows. */
export function DuplicateWarning({
  onUse,
}: {
  onUse: (customer: Customer) => unknown;
}) {
  const { control } = useFormContext<{
    customer: z.input<typeof contactInput>;
    address: { line: string };
  }>();
  const [name = '', phone, line = ''] = useWatch({
    control,
    name: ['customer.name', 'customer.phone', 'address.line'],
  });
  const current = useDirectory();
  const lookalikes = useRows(
    rows =>
      findLookalikes(rows, current.directory, {
        name,
        phones: [phone ?? ''],
        lines: [line],
      }),
    [current, name, phone, line],
  );
  if (lookalikes.length === 0) return null;
  return (
    <Notice tone="warning" icon="people" title="Already a customer?">
      {lookalikes.slice(0, mostLookalikesShown).map(({ customer, shares }) => (
        <LookalikeCard key={customer.id} customer={customer} shares={shares}>
          <Button
            grow
            compact
            variant="secondary"
            label="Use this customer"
            accessibilityLabel={`Use this customer: ${customer.name}`}
            onPress={() => onUse(customer)}
          />
        </LookalikeCard>
      ))}
    </Notice>
  );
}
