import {
  applianceBrands,
  applianceTypes,
  type applianceInput,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type * as z from 'zod';
import {
  ChoiceChips,
  Columns,
  Labelled,
  optionsOf,
  TextField,
  TextInput,
} from '../../../shared/components';

interface Values {
  appliance: z.input<typeof applianceInput>;
}

/** The `appliance` part of the form around it. */
export function ApplianceFields() {
  const { control } = useFormContext<Values>();
  return (
    <>
      <TapOrType name="appliance.type" label="Type" usual={applianceTypes} />
      <TapOrType
        name="appliance.brand"
        label="Brand"
        usual={applianceBrands}
        optional
      />
      <Columns minWidth={140} gap="md">
        <TextField
          control={control}
          name="appliance.model"
          label="Model"
          kind="code"
          optional
        />
        <TextField
          control={control}
          name="appliance.serial"
          label="Serial"
          kind="code"
          optional
        />
      </Columns>
    </>
  );
}

const shownAtFirst = 7;

interface Props {
  name: 'appliance.type' | 'appliance.brand';
  label: string;
  usual: readonly string[];
  optional?: boolean;
}

/** The commonest answers as chips. "Other" brings the rest, and a box for anything else. */
function TapOrType({ name, label, usual, optional }: Props) {
  const { field, fieldState } = useController<Values, Props['name']>({ name });
  const value = field.value ?? '';
  const [asked, setAsked] = useState(false);
  const first = usual.slice(0, shownAtFirst);
  const showsAll = asked || (value !== '' && !first.includes(value));
  const options = optionsOf(showsAll ? usual : first);

  function choose(word: string | null) {
    if (word === null) setAsked(true);
    field.onChange(word === null || (optional && word === value) ? '' : word);
  }

  function type(text: string) {
    setAsked(true);
    field.onChange(text);
  }

  return (
    <Labelled
      label={label}
      optional={optional}
      error={fieldState.error?.message}
    >
      <ChoiceChips<string | null>
        label={label}
        value={value}
        onChange={choose}
        options={
          showsAll ? options : [...options, { value: null, label: 'Other…' }]
        }
      />
      {showsAll && (
        <TextInput
          hideLabel
          label={`Other ${label.toLowerCase()}`}
          placeholder="Or type it"
          kind="name"
          value={value}
          onChange={type}
        />
      )}
    </Labelled>
  );
}
