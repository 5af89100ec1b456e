import { addressesOf, formatPhone } from '@pilotlight/domain';
import { get } from 'react-hook-form';
import { useRows } from '../../../services/sync';
import {
  Avatar,
  Card,
  FieldError,
  ListRow,
  Section,
  Stack,
  useIsWide,
} from '../../../shared/components';
import {
  AddressFields,
  ContactFields,
  CustomerSearch,
  DuplicateWarning,
} from '../../customers';
import { known, newAddress } from '../answers';
import type { BookingForm } from '../hooks/useBookingForm';
import { OptionRow } from './OptionRow';

/** Who is calling, and where the appliance is. */
export function CustomerPart({ booking }: { booking: BookingForm }) {
  const { customer, form } = booking;
  const wide = useIsWide();

  if (booking.isSearching) {
    const search = (
      <>
        <FieldError error={get(form.formState.errors, 'customer.id.message')} />
        <CustomerSearch
          query={booking.query}
          onQueryChange={booking.setQuery}
          onPick={booking.pickCustomer}
          onAdd={booking.addCustomer}
        />
      </>
    );
    return wide ? <Section title="Customer">{search}</Section> : search;
  }

  if (!customer) {
    return (
      <Section
        title="New customer"
        action={{ label: 'Search instead', onPress: booking.searchAgain }}
      >
        <Card gap="lg">
          <ContactFields>
            <DuplicateWarning onUse={booking.pickLookalike} />
            <AddressFields />
          </ContactFields>
        </Card>
      </Section>
    );
  }

  return (
    <Stack gap="lg">
      <Section
        title="Customer"
        action={{
          label: 'Change',
          accessibilityLabel: 'Change customer',
          onPress: booking.searchAgain,
        }}
      >
        <Card rows>
          <ListRow
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={customer.phones.map(formatPhone).join(' · ')}
          />
        </Card>
      </Section>
      <AddressChoice booking={booking} customerId={customer.id} />
    </Stack>
  );
}

function AddressChoice({
  booking,
  customerId,
}: {
  booking: BookingForm;
  customerId: string;
}) {
  const { form, where, address, pickAddress } = booking;
  const addresses = useRows(
    rows => addressesOf(rows, customerId),
    [customerId],
  );
  return (
    <Section title="Where">
      <FieldError error={get(form.formState.errors, 'address.id.message')} />
      {addresses.length > 0 && (
        <Card rows accessibilityLabel="Their addresses">
          {addresses.map(({ id, line }) => (
            <OptionRow
              key={id}
              icon="location-outline"
              title={line}
              selected={id === address?.id}
              onPress={() => pickAddress(known(id))}
            />
          ))}
          <OptionRow
            icon="add"
            title="Another address"
            selected={where.kind === 'new'}
            onPress={() => pickAddress(newAddress)}
          />
        </Card>
      )}
      {where.kind === 'new' && (
        <Card gap="lg">
          <AddressFields autoFocus={!where.line} />
        </Card>
      )}
    </Section>
  );
}
