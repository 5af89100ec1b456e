import * as z from 'zod';
import { claimFields, field } from '@pilotlight/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../../shared/components';
import { UsualProviders } from './UsualProviders';

export const providerInput = z.object({
  provider: field.name,
  claimNo: claimFields.claimNo,
});

/** The provider and claim number of the form around it. */
export function ProviderFields({ onEnter }: { onEnter?: () => unknown }) {
  const { control, setValue } = useFormContext<z.input<typeof providerInput>>();
  const provider = useWatch({ control, name: 'provider' });
  return (
    <>
      <TextField
        control={control}
        name="provider"
        label="Provider"
        kind="name"
      />
      <UsualProviders
        value={provider}
        onChange={name => setValue('provider', name)}
      />
      <TextField
        control={control}
        name="claimNo"
        label="Claim number"
        kind="code"
        optional
        onEnter={onEnter}
      />
    </>
  );
}
