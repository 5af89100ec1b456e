import {
  editWage,
  payTypeLabels,
  payTypes,
  wageForm,
  type Wage,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  FormSheet,
  MoneyField,
  optionsOf,
  SwitchField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';

const payOptions = optionsOf(payTypes, payTypeLabels);

interface Props {
  name: string;
  wage: Wage;
  onClose: () => void;
}

export function PaySheet({ name, wage, onClose }: Props) {
  const [opened] = useState(wage);
  const form = useDraftForm({ schema: wageForm, defaultValues: opened });
  const { control } = form;
  const isHourly = useWatch({ control, name: 'payType' }) === 'hourly';

  const submit = form.submit(async values => {
    await saveChanges(editWage, opened, values);
    onClose();
  });

  return (
    <FormSheet
      title="Pay"
      subtitle={name}
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="payType"
        label="Paid by"
        options={payOptions}
      />
      {isHourly && (
        <>
          <MoneyField
            control={control}
            name="hourlyRateCents"
            label="Hourly rate"
          />
          <SwitchField
            control={control}
            name="earnsCommission"
            label="Also earns commission"
            hint="On paid labor, by the shop’s commission rules."
          />
        </>
      )}
      {!isHourly && (
        <>
          <MoneyField
            control={control}
            name="salaryCents"
            label="Yearly salary"
          />
          <SwitchField
            control={control}
            name="overtimeExempt"
            label="Exempt from overtime"
            hint="A salary alone does not make someone exempt."
          />
        </>
      )}
    </FormSheet>
  );
}
