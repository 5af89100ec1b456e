import { usualHours, type signUpInput } from '@pilotlight/domain';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import {
  Card,
  HoursInput,
  NumberField,
  Section,
  SelectField,
  TextField,
  timezoneOptions,
  type FormOf,
} from '../../../shared/components';
import { NewPasswordField } from './NewPasswordField';

type Props = Pick<FormOf<typeof signUpInput>, 'control'>;

export function OwnerFields({ control }: Props) {
  return (
    <Section
      title="About you"
      hint="You will be the owner, and can add your team next."
    >
      <Card gap="lg">
        <TextField
          control={control}
          name="name"
          label="Your name"
          kind="name"
          autoComplete="name"
        />
        <TextField
          control={control}
          name="email"
          label="Email"
          kind="email"
          autoComplete="email"
        />
        <NewPasswordField control={control} name="password" label="Password" />
      </Card>
    </Section>
  );
}

export function ShopFields({ control }: Props) {
  const timezones = useMemo(timezoneOptions, []);
  return (
    <Section title="Your shop">
      <Card gap="lg">
        <TextField
          control={control}
          name="shop.name"
          label="Shop name"
          kind="name"
          hint="Customers see it on invoices and in texts."
        />
        <SelectField
          control={control}
          name="shop.timezone"
          label="Time zone"
          options={timezones}
          hint="Decides when the shop’s day begins and ends."
        />
      </Card>
    </Section>
  );
}

export function TermsFields({ control }: Props) {
  const hours = useController({ control, name: 'shop.hours' }).field;
  return (
    <Section
      title="Tax and hours"
      hint="You can change both later in Settings."
    >
      <Card gap="lg">
        <NumberField
          control={control}
          name="shop.defaultTaxPct"
          label="Sales tax"
          suffix="%"
          hint="Charged on parts and appliances. Labor, service calls, trips and shop fees start at 0%."
        />
        <HoursInput
          label="Business hours"
          value={hours.value ?? usualHours}
          onChange={hours.onChange}
        />
      </Card>
    </Section>
  );
}
