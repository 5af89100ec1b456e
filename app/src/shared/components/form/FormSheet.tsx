import type { Action } from '../../hooks/useAction';
import { Sheet, type SheetProps } from '../layout/Sheet';
import {
  SubmitButton,
  type FormOutcome,
  type SubmitButtonProps,
} from './SubmitButton';

interface Props
  extends
    Omit<SheetProps, 'dirty' | 'footer' | 'onEnter'>,
    Pick<SubmitButtonProps, 'beside' | 'variant'> {
  form: FormOutcome & { formState: { isDirty: boolean } };
  submitLabel: string;
  onSubmit: Action;
}

/** A sheet with its form's main button at the foot. It asks before typed text is lost. */
export function FormSheet({
  form,
  submitLabel,
  onSubmit,
  beside,
  variant,
  ...sheet
}: Props) {
  return (
    <Sheet
      {...sheet}
      dirty={form.formState.isDirty}
      onEnter={variant === 'danger' ? undefined : onSubmit}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={variant}
          beside={beside}
          onPress={onSubmit}
        />
      }
    />
  );
}
