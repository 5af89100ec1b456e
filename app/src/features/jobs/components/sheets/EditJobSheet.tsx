import {
  Address,
  Appliance,
  applianceName,
  Customer,
  distinct,
  editJob,
  factLine,
  formatDate,
  jobFields,
  jobsBefore,
  shopOf,
  type Job,
  type Rows,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { useCan } from '../../../../services/session';
import { useRow, useRows } from '../../../../services/sync';
import {
  Button,
  Card,
  ChoiceField,
  FormSheet,
  ListRow,
  optionsOf,
  SelectField,
  SwitchField,
  TextField,
  useDraftForm,
} from '../../../../shared/components';
import { saveChanges } from '../../../../shared/utils/saveChanges';
import { CustomerPicker } from '../../../customers';

const schema = z.object(jobFields).pick({
  jobType: true,
  problem: true,
  notes: true,
  addressId: true,
  applianceId: true,
  billToId: true,
  isRecall: true,
  recallOfJobId: true,
  noCharge: true,
});

function choicesFor(rows: Rows, job: Job) {
  const appliances = rows
    .where(Appliance, 'customerId', job.customerId)
    .map(appliance => ({
      value: appliance.id,
      label: applianceName(appliance),
      hint: factLine(
        appliance.model,
        rows.find(Address, appliance.addressId)?.line,
      ),
    }));
  return {
    types: optionsOf(distinct([...shopOf(rows).jobTypes, job.jobType])),
    addresses: rows
      .where(Address, 'customerId', job.customerId)
      .map(({ id, line }) => ({ value: id, label: line })),
    appliances: [...appliances, { value: null, label: 'None' }],
    earlierJobs: jobsBefore(rows, job).map(({ id, date, problem }) => ({
      value: id,
      label: formatDate(date),
      hint: problem,
    })),
  };
}

export function EditJobSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}) {
  const dispatches = useCan('dispatch');
  const mayWaive = useCan('changePrices') || job.isRecall;
  const choices = useRows(rows => choicesFor(rows, job), [job]);
  const [asOpened] = useState(job);
  const form = useDraftForm({ schema, defaultValues: asOpened });
  const { control } = form;

  const submit = form.submit(async values => {
    await saveChanges(editJob, asOpened, {
      ...values,
      recallOfJobId: values.isRecall ? values.recallOfJobId : null,
    });
    onClose();
  });

  return (
    <FormSheet
      title="Edit job"
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
    >
      {dispatches && (
        <ChoiceField
          control={control}
          name="jobType"
          label="Job type"
          options={choices.types}
        />
      )}
      <TextField
        control={control}
        name="problem"
        label="Problem"
        kind="multiline"
      />
      <TextField
        control={control}
        name="notes"
        label="Standing note"
        kind="multiline"
        optional
        hint="Stays at the top of the job, such as a gate code."
      />
      {dispatches && choices.addresses.length > 1 && (
        <SelectField
          control={control}
          name="addressId"
          label="Address"
          options={choices.addresses}
        />
      )}
      <SelectField
        control={control}
        name="applianceId"
        label="Appliance"
        options={choices.appliances}
      />
      {dispatches && (
        <Payer
          payerId={form.watch('billToId')}
          onChange={id =>
            form.setValue('billToId', id === job.customerId ? null : id, {
              shouldDirty: true,
            })
          }
        />
      )}
      {dispatches && (
        <SwitchField
          control={control}
          name="isRecall"
          label="Recall"
          hint="A callback on the shop’s own work."
        />
      )}
      {dispatches &&
        form.watch('isRecall') &&
        choices.earlierJobs.length > 0 && (
          <SelectField
            control={control}
            name="recallOfJobId"
            label="Earlier job"
            optional
            options={choices.earlierJobs}
          />
        )}
      {mayWaive && (
        <SwitchField
          control={control}
          name="noCharge"
          label="No charge"
          hint="There will be nothing to invoice."
        />
      )}
    </FormSheet>
  );
}

function Payer({
  payerId,
  onChange,
}: {
  payerId: string | null;
  onChange: (id: string | null) => void;
}) {
  const payer = useRow(Customer, payerId);
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Card rows>
        <ListRow
          icon="wallet-outline"
          title="Who pays"
          subtitle={payer?.name ?? 'The customer'}
          onPress={() => setPicking(true)}
          actions={
            payer && (
              <Button
                compact
                variant="quiet"
                label="Clear"
                accessibilityLabel="Clear who pays"
                onPress={() => onChange(null)}
              />
            )
          }
        />
      </Card>
      {isPicking && (
        <CustomerPicker
          title="Who pays"
          onPick={customer => onChange(customer.id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
