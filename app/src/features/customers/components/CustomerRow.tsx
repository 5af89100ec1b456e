import {
  Address,
  applianceName,
  formatPhone,
  searchHits,
  type Customer,
  type Rows,
} from '@pilotlight/domain';
import { Suspense } from 'react';
import { useRows } from '../../../services/sync';
import {
  Avatar,
  Badge,
  ListRow,
  Text,
  type Action,
} from '../../../shared/components';

/** The lines under a name. They show whatever the search matched. */
export function contactLines(
  rows: Rows,
  customer: Customer,
  query = '',
): string[] {
  const {
    phone = customer.phones[0],
    address = rows.where(Address, 'customerId', customer.id)[0],
    appliance,
  } = searchHits(rows, customer, query);
  return [
    address?.line,
    appliance
      ? `${applianceName(appliance)} · Serial ${appliance.serial}`
      : phone && formatPhone(phone),
  ].flatMap(line => line || []);
}

interface Props {
  customer: Customer;
  query: string;
  onPress?: Action;
}

export function CustomerRow({ customer, query, onPress }: Props) {
  return (
    <ListRow
      chevron
      title={customer.name}
      leading={<Avatar name={customer.name} />}
      trailing={customer.archived && <Badge label="Archived" />}
      onPress={onPress}
    >
      <Suspense fallback={addressesOnDisk}>
        <Contact customer={customer} query={query} />
      </Suspense>
    </ListRow>
  );
}

const addressesOnDisk = (
  <Text aria-hidden variant="caption" tone="muted">
    {'…\n '}
  </Text>
);

function Contact({ customer, query }: Props) {
  return useRows(
    rows => contactLines(rows, customer, query),
    [customer, query],
  ).map((line, index) => (
    <Text key={index} variant="caption" tone="muted" numberOfLines={1}>
      {line}
    </Text>
  ));
}
