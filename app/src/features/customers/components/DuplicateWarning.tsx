import {
  contactInput,
  editCustomer,
  findLookalikes,
  type Customer,
  type Lookalike,
} from '@pilotlight/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { save, useRows } from '../../../services/sync';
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

  // A known customer may be calling from a new number, which must not go with the half-typed form.
  const newNumberOf = ({ shares }: Lookalike) =>
    shares.includes('phone number')
      ? null
      : contactInput.shape.phone.safeParse(phone).data;
  const labelFor = (lookalike: Lookalike) =>
    newNumberOf(lookalike) ? 'Use, and add this number' : 'Use this customer';

  async function pick(lookalike: Lookalike) {
    const { customer } = lookalike;
    const number = newNumberOf(lookalike);
    if (number)
      await save(
        editCustomer.with({
          id: customer.id,
          phones: [number, ...customer.phones],
        }),
      );
    await onUse(customer);
  }

  return (
    <Notice tone="warning" icon="people" title="Already a customer?">
      {lookalikes.slice(0, mostLookalikesShown).map(lookalike => (
        <LookalikeCard key={lookalike.customer.id} {...lookalike}>
          <Button
            grow
            compact
            variant="secondary"
            label={labelFor(lookalike)}
            accessibilityLabel={`${labelFor(lookalike)}: ${lookalike.customer.name}`}
            onPress={() => pick(lookalike)}
          />
        </LookalikeCard>
      ))}
    </Notice>
  );
}
