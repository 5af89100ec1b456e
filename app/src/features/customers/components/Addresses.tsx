import { Address, addressesOf } from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import { Card, ListRow, Section } from '../../../shared/components';
import { addAction } from './addAction';
import { AddressSheet } from './AddressSheet';

interface Props {
  customerId: string;
  mayEdit: boolean;
}

export function Addresses({ customerId, mayEdit }: Props) {
  const [sheet, setSheet] = useState<{ address?: Address }>();
  const add = mayEdit ? () => setSheet({}) : undefined;
  const addresses = useRows(
    rows => addressesOf(rows, customerId),
    [customerId],
  );

  return (
    <Section title="Addresses" action={addAction('Add an address', add)}>
      <Card rows>
        {addresses.map(address => (
          <ListRow
            key={address.id}
            icon="location-outline"
            wholeTitle
            title={address.line}
            subtitle={
              address.lat === null ? 'No map pin yet' : 'Pinned on the map'
            }
            onPress={mayEdit ? () => setSheet({ address }) : undefined}
          />
        ))}
        {addresses.length === 0 && (
          <ListRow
            icon="location-outline"
            tone="neutral"
            title={add ? 'Add their address' : 'None yet'}
            onPress={add}
          />
        )}
      </Card>
      {sheet && (
        <AddressSheet
          customerId={customerId}
          address={sheet.address}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Section>
  );
}
