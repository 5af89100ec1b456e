import {
  editOvertimeRule,
  OvertimeRule,
  overtimeTerms,
  overtimeTermsOf,
  payFrequencies,
  payFrequencyLabels,
  setOvertimeRule,
  weekdayName,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { currentRows, newId, save } from '../../../services/sync';
import {
  ChoiceField,
  DateField,
  NumberField,
  SelectField,
  Sheet,
  SubmitButton,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';

const weekdays = Array.from({ length: 7 }, (_, value) => ({
  value,
  label: weekdayName(value),
}));
const frequencies = payFrequencies.map(value => ({
  value,
  label: payFrequencyLabels[value],
}));

export function OvertimeSheet({ onClose }: { onClose: () => void }) {
  const [opened] = useState(() => currentRows().all(OvertimeRule)[0]);
  const form = useDraftForm({
    schema: overtimeTerms,
    defaultValues: opened ?? overtimeTermsOf(currentRows()),
  });
  const { control } = form;
  const isBiweekly = useWatch({ control, name: 'payFrequency' }) === 'biweekly';

  const submit = form.submit(async values => {
    await (opened
      ? saveChanges(editOvertimeRule, opened, values)
      : save(setOvertimeRule.with({ id: newId(), ...values })));
    onClose();
  });

  return (
    <Sheet
      title="Overtime and pay periods"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save" onPress={submit} />}
    >
      <NumberField
        control={control}
        name="weeklyHours"
        kind="decimal"
        label="Weekly limit, in hours"
      />
      <NumberField
        control={control}
        name="dailyHours"
        kind="decimal"
        label="Daily limit, in hours"
        hint="Leave it empty if you pay no daily overtime."
      />
      <NumberField
        control={control}
        name="multiplier"
        kind="decimal"
        label="Overtime multiplier"
        hint="1.5 is time and a half."
      />
      <SelectField
        control={control}
        name="weekStartsOn"
        label="Workweek starts on"
        options={weekdays}
      />
      <ChoiceField
        control={control}
        name="payFrequency"
        label="People are paid"
        options={frequencies}
      />
      {isBiweekly && (
        <DateField
          control={control}
          name="periodStartsOn"
          label="First day of any pay period"
        />
      )}
    </Sheet>
  );
}
