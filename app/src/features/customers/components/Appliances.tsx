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
import { addAction } from './addAction';
import { applianceIcon, plateOf } from './applianceLook';
import { ApplianceSheet } from './ApplianceSheet';

interface Props {
  customerId: string;
  mayEdit: boolean;
}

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
    <Section title="Appliances" action={addAction('Add an appliance', add)}>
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
