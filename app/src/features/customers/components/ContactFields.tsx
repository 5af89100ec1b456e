import type { contactInput } from '@pilotlight/domain';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type * as z from 'zod';
import { TextField } from '../../../shared/components';

/** A new customer's details, as the `customer` part of the form around it. The children follow the phone. */
export function ContactFields({ children }: { children: ReactNode }) {
  const { control, getValues } = useFormContext<{
    customer: z.input<typeof contactInput>;
  }>();
  const [firstBlank] = useState(() =>
    (['name', 'phone'] as const).find(name => !getValues(`customer.${name}`)),
  );
  return (
    <>
      <TextField
        control={control}
        name="customer.name"
        label="Name"
        kind="name"
        autoFocus={firstBlank === 'name'}
      />
      <TextField
        control={control}
        name="customer.phone"
        label="Phone"
        kind="phone"
        autoFocus={firstBlank === 'phone'}
      />
      {children}
      <TextField
        control={control}
        name="customer.email"
        label="Email"
        kind="email"
        optional
      />
    </>
  );
}
