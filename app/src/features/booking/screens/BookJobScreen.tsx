import { factLine } from '@pilotlight/domain';
import { FormProvider } from 'react-hook-form';
import {
  Card,
  Columns,
  DraftNotice,
  Icon,
  Row,
  Screen,
  Section,
  Stack,
  Steps,
  SubmitButton,
  Text,
  useIsWide,
} from '../../../shared/components';
import type { Routes, ScreenProps } from '../../../shared/navigation';
import { AppointmentPicker } from '../../dispatch';
import { AppliancePart } from '../components/AppliancePart';
import { CustomerPart } from '../components/CustomerPart';
import { GoodToKnow } from '../components/GoodToKnow';
import { ProblemPart } from '../components/ProblemPart';
import { useAppointment } from '../hooks/useAppointment';
import { steps, useBookingForm } from '../hooks/useBookingForm';

const title = 'Book a job';

export default function BookJobScreen({
  route: { params },
}: ScreenProps<'BookJob'>) {
  return <Booking key={JSON.stringify(params)} params={params} />;
}

function Booking({ params }: { params: Routes['BookJob'] }) {
  const wide = useIsWide();
  const booking = useBookingForm(params);
  const { appointment, point, knownTo, summary, book } =
    useAppointment(booking);
  const { form, step, setStep, who, where, customer, address, isSearching } =
    booking;
  const name = who.kind === 'new' ? who.name : customer?.name;
  const line = where.kind === 'new' ? where.line : address?.line;

  const goodToKnow = customer && <GoodToKnow customer={customer} />;
  const parts = {
    Customer: <CustomerPart booking={booking} />,
    Job: (
      <Stack gap="lg">
        {!wide && goodToKnow}
        {!isSearching && line !== undefined && (
          <AppliancePart booking={booking} />
        )}
        <ProblemPart booking={booking} />
      </Stack>
    ),
    When: (
      <AppointmentPicker
        value={appointment}
        point={point}
        knownTo={knownTo}
        onChange={chosen => booking.answer({ appointment: chosen })}
      />
    ),
  };
  const draftNotice = (
    <DraftNotice
      form={{ restored: form.restored, discardDraft: booking.startOver }}
    />
  );
  const promise = (
    <Row justify="center">
      <Icon name="calendar-outline" size={18} tone="brand" />
      <Text variant="strong">{summary}</Text>
    </Row>
  );
  const bookButton = (
    <SubmitButton form={form} label="Book job" onPress={book} />
  );

  if (wide) {
    return (
      <Screen
        title={title}
        width="wide"
        footer={
          <Row gap="xl">
            {promise}
            {bookButton}
          </Row>
        }
      >
        {draftNotice}
        <FormProvider {...form}>
          <Columns gap="xl">
            <Stack gap="lg">
              {parts.Customer}
              {goodToKnow}
            </Stack>
            {parts.Job}
            <Section title="When">
              <Card>{parts.When}</Card>
            </Section>
          </Columns>
        </FormProvider>
      </Screen>
    );
  }

  const current = steps.indexOf(step);
  const goTo = (index: number) => setStep(steps[index] ?? step);
  return (
    <Screen
      // Each step starts at its top.
      key={step}
      title={title}
      subtitle={current > 0 ? factLine(name, line) : undefined}
      onBack={current > 0 ? () => goTo(current - 1) : undefined}
      pinned={<Steps steps={steps} current={current} onSelect={goTo} />}
      footer={
        step === 'When' ? (
          <Stack gap="sm">
            {promise}
            {bookButton}
          </Stack>
        ) : (
          !isSearching && (
            <SubmitButton form={form} label="Continue" onPress={booking.next} />
          )
        )
      }
    >
      {step !== 'When' && draftNotice}
      <FormProvider {...form}>{parts[step]}</FormProvider>
    </Screen>
  );
}
