import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { ChoiceChips } from '../ui/ChoiceChips';
import type { Choice } from '../ui/Option';
import { DateInput, TimeInput, type DateInputProps } from './DateInputs';
import { Labelled, type LabelledProps } from './Labelled';
import { MoneyInput, NumberInput, type NumberInputProps } from './NumberInputs';
import { Select, type SelectProps } from './Select';
import { TextInput, type TextInputProps } from './TextInput';
import { Toggle, type ToggleProps } from './Toggle';

// Each input, tied to one value of a form.

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type FieldProps<Input, Values extends FieldValues, Output> = Binding<
  Values,
  Output
> &
  Omit<Input, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

function useBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const { field, fieldState } = useController(binding);
  return {
    bound: {
      value: field.value ?? null,
      onChange: field.onChange,
      error: fieldState.error?.message,
    },
    focus: { ref: field.ref, onBlur: field.onBlur },
  };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<TextInputProps, Values, Output>) {
  const { bound, focus } = useBinding({ control, name });
  return (
    <TextInput {...input} {...bound} {...focus} value={bound.value ?? ''} />
  );
}

/** Its value is in cents. */
export function MoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<NumberInputProps, Values, Output>) {
  const { bound, focus } = useBinding({ control, name });
  return <MoneyInput {...input} {...bound} {...focus} />;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<NumberInputProps, Values, Output>) {
  const { bound, focus } = useBinding({ control, name });
  return <NumberInput {...input} {...bound} {...focus} />;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<ToggleProps, Values, Output>) {
  const { bound } = useBinding({ control, name });
  return <Toggle {...input} {...bound} value={!!bound.value} />;
}

/** One of a few, as chips. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Choice<unknown> & LabelledProps, Values, Output>) {
  const { bound } = useBinding({ control, name });
  return (
    <Labelled {...input} error={bound.error}>
      <ChoiceChips<unknown> {...input} {...bound} />
    </Labelled>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<SelectProps<unknown>, Values, Output>) {
  return (
    <Select<unknown> {...input} {...useBinding({ control, name }).bound} />
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<DateInputProps, Values, Output>) {
  return <DateInput {...input} {...useBinding({ control, name }).bound} />;
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<DateInputProps, Values, Output>) {
  return <TimeInput {...input} {...useBinding({ control, name }).bound} />;
}
