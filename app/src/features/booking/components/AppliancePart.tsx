import { Appliance, applianceName, sortedBy } from '@pilotlight/domain';
import { get } from 'react-hook-form';
import { useRows } from '../../../services/sync';
import { Card, FieldError, Section } from '../../../shared/components';
import { ApplianceFields, applianceIcon, plateOf } from '../../customers';
import { known, newAppliance, type Answers } from '../answers';
import type { BookingForm } from '../hooks/useBookingForm';
import { EarlierWork } from './EarlierWork';
import { OptionRow } from './OptionRow';

export function AppliancePart({ booking }: { booking: BookingForm }) {
  const { form, what, address, appliance, answer } = booking;
  const addressId = address?.id;
  const appliances = useRows(
    rows =>
      addressId
        ? sortedBy(
            rows.where(Appliance, 'addressId', addressId),
            ({ type }) => type,
          )
        : [],
    [addressId],
  );

  const option = (choice: Answers['appliance'], selected: boolean) => ({
    selected,
    onPress: () =>
      selected || answer({ appliance: choice, recallOfJobId: null }),
  });

  return (
    <Section title="Appliance">
      <FieldError error={get(form.formState.errors, 'appliance.id.message')} />
      <Card rows accessibilityLabel="Their appliances">
        {appliances.map(theirs => (
          <OptionRow
            key={theirs.id}
            icon={applianceIcon(theirs)}
            title={applianceName(theirs)}
            subtitle={plateOf(theirs)}
            {...option(known(theirs.id), theirs.id === appliance?.id)}
          />
        ))}
        <OptionRow
          icon="help-circle-outline"
          title="Not known yet"
          {...option({ kind: 'none' }, what.kind === 'none')}
        />
        <OptionRow
          icon="add"
          title="New appliance"
          {...option(newAppliance, what.kind === 'new')}
        />
      </Card>
      {what.kind === 'new' && (
        <Card gap="lg">
          <ApplianceFields />
        </Card>
      )}
      {appliance && (
        <EarlierWork
          key={appliance.id}
          booking={booking}
          applianceId={appliance.id}
        />
      )}
    </Section>
  );
}
