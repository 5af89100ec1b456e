import { newPasswordHint } from '@pilotlight/domain';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../../shared/components';

/** States the rule for passwords, before any hint of its own. */
export function NewPasswordField<Values extends FieldValues, Output>({
  hint = '',
  ...field
}: ComponentProps<typeof TextField<Values, Output>>) {
  return (
    <TextField
      {...field}
      kind="newPassword"
      hint={`${newPasswordHint} ${hint}`.trim()}
    />
  );
}
