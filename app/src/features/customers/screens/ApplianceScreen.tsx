import {
  Address,
  Appliance,
  applianceName,
  Customer,
  guaranteeOn,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { useRow, useRows, useToday } from '../../../services/sync';
import {
  Button,
  Card,
  Columns,
  IconButton,
  KeyValue,
  ListRow,
  Notice,
  Screen,
  Section,
  Stack,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { SyncBadge } from '../../sync';
import { ApplianceHistory } from '../components/ApplianceHistory';
import { ApplianceSheet } from '../components/ApplianceSheet';
import { describeGuarantee } from '../components/JobSuggestions';
import { Missing } from '../components/Missing';

const unknown = 'Not recorded';

export default function ApplianceScreen({
  route,
  navigation,
}: ScreenProps<'Appliance'>) {
  const { applianceId } = route.params;
  const today = useToday();
  const appliance = useRow(Appliance, applianceId);
  const customer = useRow(Customer, appliance?.customerId);
  const address = useRow(Address, appliance?.addressId);
  const guarantee = useRows(
    rows => guaranteeOn(rows, applianceId, today),
    [applianceId, today],
  );
  const mayEdit = useCan('dispatch') && !customer?.erased;
  const [editing, setEditing] = useState(false);
  if (!appliance || !customer) return <Missing title="Appliance" />;
  const customerId = customer.id;

  return (
    <Screen
      title={applianceName(appliance)}
      subtitle={customer.name}
      actions={
        mayEdit && (
          <IconButton
            icon="create-outline"
            label="Edit appliance"
            onPress={() => setEditing(true)}
          />
        )
      }
      footer={
        mayEdit && (
          <Button
            icon="add"
            label="Book a job on it"
            onPress={() =>
              navigation.navigate('BookJob', { customerId, applianceId })
            }
          />
        )
      }
    >
      <SyncBadge entity={Appliance} id={applianceId} />
      {guarantee && (
        <Notice
          tone="success"
          icon="shield-checkmark"
          message={describeGuarantee(guarantee, today)}
        />
      )}
      <Columns gap="xl">
        <Section title="Details">
          <Card rows>
            <Stack padding="lg">
              <KeyValue label="Brand" value={appliance.brand || unknown} />
              <KeyValue label="Model" value={appliance.model || unknown} />
              <KeyValue label="Serial" value={appliance.serial ?? unknown} />
            </Stack>
            <ListRow
              icon="home-outline"
              title={customer.name}
              subtitle={address?.line}
              onPress={() => navigation.navigate('Customer', { customerId })}
            />
          </Card>
        </Section>
        <ApplianceHistory applianceId={applianceId} />
      </Columns>
      {editing && (
        <ApplianceSheet
          customerId={customerId}
          appliance={appliance}
          onDeleted={navigation.goBack}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
