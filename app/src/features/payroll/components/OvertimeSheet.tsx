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
  FormSheet,
  NumberField,
  optionsOf,
  SelectField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';

const weekdays = Array.from({ length: 7 }, (_, value) => ({
  value,
  label: weekdayName(value),
}));
const frequencies = optionsOf(payFrequencies, payFrequencyLabels);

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
    <FormSheet
      title="Overtime and pay periods"
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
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
    </FormSheet>
  );
}
