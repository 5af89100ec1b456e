import {
  addDays,
  editWage,
  formatDate,
  formatRate,
  isPresent,
  lastPaidDay,
  payHistoryOf,
  payOn,
  payTypeLabels,
  payTypes,
  rateCentsOf,
  wageForm,
  withPay,
  type Wage,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { save, useRows, useToday } from '../../../services/sync';
import {
  ChoiceField,
  DateInput,
  FormSheet,
  MoneyField,
  optionsOf,
  SwitchField,
  useDraftForm,
} from '../../../shared/components';

const payOptions = optionsOf(payTypes, payTypeLabels);

function whatCameBefore(wage: Wage, day: string) {
  const pay = payOn(wage, addDays(day, -1));
  const before =
    rateCentsOf(pay) > 0
      ? `The days before stay at ${formatRate(pay)}.`
      : 'Nothing is paid for the days before. For someone new, choose their first day of work.';
  return wage.payStartsOn && wage.payStartsOn > day
    ? `${before} This replaces the change of ${formatDate(wage.payStartsOn)}.`
    : before;
}

interface Props {
  name: string;
  wage: Wage;
  onClose: () => void;
}

export function PaySheet({ name, wage, onClose }: Props) {
  const today = useToday();
  const paidThrough = useRows(lastPaidDay, []);
  const firstOpenDay = paidThrough && addDays(paidThrough, 1);
  const [opened] = useState(wage);
  const form = useDraftForm({
    schema: wageForm,
    defaultValues: { ...opened, payStartsOn: null },
  });
  const { control, formState } = form;
  const [payType, chosenDay] = useWatch({
    control,
    name: ['payType', 'payStartsOn'],
  });
  const isHourly = payType === 'hourly';
  const isNewPay = Object.keys(formState.dirtyFields).some(
    field => field !== 'payStartsOn',
  );
  // A first hourly rate needs no date, since it is for whatever hours were worked.
  const isDated =
    !isHourly || payHistoryOf(opened).some(pay => rateCentsOf(pay) > 0);
  const usualDay = isNewPay
    ? [today, firstOpenDay, opened.payStartsOn].filter(isPresent).sort().at(-1)
    : opened.payStartsOn;
  const payStartsOn = (isDated && (chosenDay ?? usualDay)) || null;

  const submit = form.submit(async pay => {
    if (isNewPay || payStartsOn !== opened.payStartsOn)
      await save(
        editWage.with({ ...(isNewPay && pay), id: opened.id, payStartsOn }),
      );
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
      {isDated && (
        <DateInput
          label="Starts on"
          value={payStartsOn}
          onChange={day =>
            form.setValue('payStartsOn', day, { shouldDirty: true })
          }
          min={firstOpenDay}
          error={formState.errors.payStartsOn?.message}
          hint={
            payStartsOn
              ? whatCameBefore(
                  isNewPay ? opened : withPay(opened, { payStartsOn }),
                  payStartsOn,
                )
              : undefined
          }
        />
      )}
    </FormSheet>
  );
}
