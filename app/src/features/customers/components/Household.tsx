import {
  Address,
  Appliance,
  applianceName,
  guaranteeOn,
  sortedBy,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows, useToday } from '../../../services/sync';
import { Badge, Card, ListRow, Section } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { AddressSheet } from './AddressSheet';
import { applianceIcon, plateOf } from './applianceLook';
import { ApplianceSheet } from './ApplianceSheet';

interface Props {
  customerId: string;
  mayEdit: boolean;
}

const addButton = (
  accessibilityLabel: string,
  onPress: (() => void) | undefined,
) =>
  onPress && {
    label: 'Add',
    icon: 'add' as const,
    accessibilityLabel,
    onPress,
  };

export function Appliances({ customerId, mayEdit }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const add = mayEdit ? () => setAdding(true) : undefined;
  const appliances = useRows(
    rows => {
      const hasSeveralPlaces =
        rows.where(Address, 'customerId', customerId).length > 1;
      return sortedBy(
        rows.where(Appliance, 'customerId', customerId),
        ({ addressId }) => addressId,
        ({ type }) => type,
      ).map(appliance => ({
        appliance,
        place:
          hasSeveralPlaces && rows.find(Address, appliance.addressId)?.line,
        isGuaranteed: !!guaranteeOn(rows, appliance.id, today),
      }));
    },
    [customerId, today],
  );

  return (
    <Section title="Appliances" action={addButton('Add an appliance', add)}>
      <Card rows>
        {appliances.map(({ appliance, place, isGuaranteed }) => (
          <ListRow
            key={appliance.id}
            icon={applianceIcon(appliance)}
            title={applianceName(appliance)}
            subtitle={[plateOf(appliance), place].filter(Boolean).join('\n')}
            onPress={() =>
              navigation.navigate('Appliance', { applianceId: appliance.id })
            }
          >
            {isGuaranteed && (
              <Badge
                tone="success"
                icon="shield-checkmark-outline"
                label="Under guarantee"
              />
            )}
          </ListRow>
        ))}
        {appliances.length === 0 && (
          <ListRow
            icon="cube-outline"
            tone="neutral"
            title={add ? 'Add their first appliance' : 'None yet'}
            onPress={add}
          />
        )}
      </Card>
      {adding && (
        <ApplianceSheet
          customerId={customerId}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}

export function Addresses({ customerId, mayEdit }: Props) {
  const [sheet, setSheet] = useState<{ address?: Address }>();
  const add = mayEdit ? () => setSheet({}) : undefined;
  const addresses = useRows(
    rows =>
      sortedBy(
        rows.where(Address, 'customerId', customerId),
        ({ line }) => line,
      ),
    [customerId],
  );

  return (
    <Section title="Addresses" action={addButton('Add an address', add)}>
      <Card rows>
        {addresses.map(address => (
          <ListRow
            key={address.id}
            icon="location-outline"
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
