import { commonProblems, Customer } from '@pilotlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRow, useShop } from '../../../services/sync';
import {
  Button,
  Card,
  Chip,
  ChoiceField,
  optionsOf,
  Row,
  Section,
  TextField,
  Toggle,
} from '../../../shared/components';
import { CustomerPicker } from '../../customers';
import type { BookingForm } from '../hooks/useBookingForm';
import { LastPayer } from './LastPayer';

const separator = ', ';

export function ProblemPart({ booking }: { booking: BookingForm }) {
  const {
    form: { control },
    what,
    appliance,
    answer,
  } = booking;
  const [problem, notes, billToId, jobType] = useWatch({
    control,
    name: ['problem', 'notes', 'billToId', 'jobType'],
  });
  const { jobTypes } = useShop();
  const hasDetails = !!notes || !!billToId || jobType !== jobTypes[0];
  const [showsDetails, setShowsDetails] = useState(hasDetails);
  if (hasDetails && !showsDetails) setShowsDetails(true);

  const phrases = problem.trim().split(separator).filter(Boolean);
  const toggle = (phrase: string) =>
    answer({
      problem: (phrases.includes(phrase)
        ? phrases.filter(other => other !== phrase)
        : [...phrases, phrase]
      ).join(separator),
    });

  return (
    <Section title="What is wrong">
      <Card>
        <Row wrap gap="xs">
          {commonProblems(
            what.kind === 'new' ? what.type : (appliance?.type ?? ''),
          ).map(phrase => (
            <Chip
              key={phrase}
              label={phrase}
              selected={phrases.includes(phrase)}
              onPress={() => toggle(phrase)}
            />
          ))}
        </Row>
        <TextField
          hideLabel
          control={control}
          name="problem"
          label="Problem"
          kind="multiline"
          placeholder="Or in the caller’s own words"
        />
      </Card>
      {booking.address && (
        <LastPayer
          address={booking.address}
          billToId={billToId}
          onChange={id => answer({ billToId: id })}
        />
      )}
      {showsDetails ? (
        <Card gap="lg">
          <ChoiceField
            control={control}
            name="jobType"
            label="Job type"
            options={optionsOf(jobTypes)}
          />
          <TextField
            control={control}
            name="notes"
            label="Note for the technician"
            kind="multiline"
            optional
          />
          <Payer booking={booking} billToId={billToId} />
        </Card>
      ) : (
        <Button
          variant="quiet"
          icon="options-outline"
          label="Job type, note and who pays"
          onPress={() => setShowsDetails(true)}
        />
      )}
    </Section>
  );
}

function Payer({
  booking,
  billToId,
}: {
  booking: BookingForm;
  billToId: string | null;
}) {
  const payer = useRow(Customer, billToId);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Toggle
        label="Someone else pays"
        hint={
          payer
            ? `Invoices go to ${payer.name}.`
            : 'Such as a landlord or a property manager.'
        }
        value={!!billToId}
        onChange={on =>
          on ? setPicking(true) : booking.answer({ billToId: null })
        }
      />
      {picking && (
        <CustomerPicker
          title="Who pays?"
          exceptId={booking.customer?.id}
          onPick={({ id }) => booking.answer({ billToId: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
