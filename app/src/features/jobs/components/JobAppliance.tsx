import {
  applianceName,
  editJob,
  mayWorkOn,
  type Appliance,
  type Job,
} from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import { save } from '../../../services/sync';
import {
  Card,
  KeyValue,
  ListRow,
  Section,
  Stack,
  Text,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { applianceIcon, ApplianceSheet } from '../../customers';

export function JobAppliance({
  job,
  appliance,
}: {
  job: Job;
  appliance?: Appliance;
}) {
  const mayEdit = mayWorkOn(usePerson(), job);
  const navigation = useAppNavigation();
  const [isEditing, setEditing] = useState(false);
  const verb = appliance ? 'Edit' : 'Add';
  const edit = {
    label: verb,
    accessibilityLabel: `${verb} appliance`,
    onPress: () => setEditing(true),
  };

  return (
    <Section title="Appliance" action={mayEdit ? edit : undefined}>
      {appliance ? (
        <Card rows>
          <ListRow
            icon={applianceIcon(appliance)}
            tone="info"
            title={applianceName(appliance)}
            onPress={() =>
              navigation.navigate('Appliance', { applianceId: appliance.id })
            }
          />
          <Stack padding="lg" gap="sm">
            <KeyValue label="Model" value={appliance.model || 'Not recorded'} />
            <KeyValue
              label="Serial"
              value={appliance.serial ?? 'Not recorded'}
            />
          </Stack>
        </Card>
      ) : (
        <Card>
          <Text tone="muted">
            No appliance on this job yet. Add it to keep its history together.
          </Text>
        </Card>
      )}
      {isEditing && (
        <ApplianceSheet
          customerId={job.customerId}
          addressId={job.addressId}
          appliance={appliance}
          onSaved={
            appliance
              ? undefined
              : applianceId => save(editJob.with({ id: job.id, applianceId }))
          }
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
