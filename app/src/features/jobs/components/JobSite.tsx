import {
  formatPhone,
  mayWorkOn,
  pointOf,
  type Job,
  type JobFacts,
} from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import {
  Card,
  DenialNotice,
  IconButton,
  ListRow,
  Notice,
  Section,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { callAction, useContactActions } from '../hooks/useContactActions';
import { ActionStrip, type StripAction } from './ActionStrip';
import { PinSheet } from './sheets/PinSheet';

export function JobSite({ job, facts }: { job: Job; facts: JobFacts }) {
  const { customer, address } = facts;
  const { call, text, navigate, locationDenial } = useContactActions(facts);
  const mayPin = mayWorkOn(usePerson(), job);
  const navigation = useAppNavigation();
  const [isPinning, setPinning] = useState(false);
  if (!customer || !address) return null;

  const [phone, ...otherPhones] = customer.phones;
  const pin: StripAction = {
    label: pointOf(address) ? 'Move pin' : 'Add pin',
    icon: 'pin-outline',
    onPress: () => setPinning(true),
  };

  return (
    <Section
      title="Customer"
      action={{
        label: 'Open',
        accessibilityLabel: 'Open customer',
        onPress: () =>
          navigation.navigate('Customer', { customerId: customer.id }),
      }}
    >
      <Card rows>
        <ListRow
          icon="location-outline"
          wholeTitle
          title={address.line}
          subtitle={phone ? formatPhone(phone) : 'No phone number'}
        />
        {otherPhones.map(other => (
          <ListRow
            key={other}
            icon="keypad-outline"
            title={formatPhone(other)}
            actions={
              <IconButton
                {...callAction(other)}
                label={`Call ${formatPhone(other)}`}
              />
            }
          />
        ))}
        <ActionStrip
          actions={[call, text, navigate, ...(mayPin ? [pin] : [])]}
        />
      </Card>
      {!!customer.notes && (
        <Notice tone="neutral" icon="person-outline" message={customer.notes} />
      )}
      <DenialNotice title="Navigation is turned off" reason={locationDenial} />
      {isPinning && (
        <PinSheet address={address} onClose={() => setPinning(false)} />
      )}
    </Section>
  );
}
