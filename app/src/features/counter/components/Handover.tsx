import { Address, pointOf, type Customer } from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { currentRows, useRows } from '../../../services/sync';
import {
  Button,
  Card,
  ChoiceField,
  FieldError,
  IconButton,
  ListRow,
  Section,
  Text,
} from '../../../shared/components';
import { AddressSheet, CustomerPicker } from '../../customers';
import { AppointmentPicker } from '../../dispatch';
import type { SaleForm } from '../hooks/useSaleForm';

const ways = [
  { value: 'pickup', label: 'Pickup' },
  { value: 'delivery', label: 'Delivery' },
];

/** Who is buying, and how the goods reach them. */
export function Handover({ sale }: { sale: SaleForm }) {
  const { form, typed, customer } = sale;
  const [picking, setPicking] = useState(false);

  function sellTo(buyer: Customer | null) {
    const [address] = buyer
      ? currentRows().where(Address, 'customerId', buyer.id)
      : [];
    form.setValue('customerId', buyer?.id ?? null);
    form.setValue('addressId', address?.id ?? null);
  }

  return (
    <Section title="Customer">
      <Card rows>
        <ListRow
          icon={customer ? 'person-outline' : 'walk-outline'}
          title={customer?.name ?? 'Walk-in'}
          subtitle={customer ? 'Change customer' : 'Choose a customer'}
          onPress={() => setPicking(true)}
          actions={
            typed.customerId && (
              <IconButton
                icon="close"
                label="Sell to a walk-in"
                onPress={() => sellTo(null)}
              />
            )
          }
        />
      </Card>
      <FieldError error={form.formState.errors.customerId?.message} />
      <Card gap="lg">
        <ChoiceField
          control={form.control}
          name="fulfillment"
          label="Pickup or delivery"
          options={ways}
        />
        {typed.fulfillment === 'delivery' &&
          (customer ? (
            <Delivery sale={sale} customerId={customer.id} />
          ) : (
            <Text tone="muted">Choose the customer to deliver to.</Text>
          ))}
      </Card>
      {picking && (
        <CustomerPicker onPick={sellTo} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
}

function Delivery({
  sale,
  customerId,
}: {
  sale: SaleForm;
  customerId: string;
}) {
  const dispatches = useCan('dispatch');
  const [adding, setAdding] = useState(false);
  const addresses = useRows(
    rows => rows.where(Address, 'customerId', customerId),
    [customerId],
  );
  return (
    <>
      <ChoiceField
        control={sale.form.control}
        name="addressId"
        label="Deliver to"
        hint={
          addresses.length === 0
            ? 'This customer has no address yet.'
            : undefined
        }
        options={addresses.map(({ id, line }) => ({ value: id, label: line }))}
      />
      {dispatches && (
        <Button
          compact
          variant="secondary"
          label="Add an address"
          onPress={() => setAdding(true)}
        />
      )}
      <Text variant="caption" tone="muted">
        With no time chosen, the delivery waits in the Unassigned tray.
      </Text>
      {dispatches && (
        <AppointmentPicker
          value={sale.appointment}
          onChange={sale.setAppointment}
          point={pointOf(
            addresses.find(({ id }) => id === sale.typed.addressId),
          )}
        />
      )}
      {adding && (
        <AddressSheet
          customerId={customerId}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
