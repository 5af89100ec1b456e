import {
  addJobNote,
  Appliance,
  applianceFields,
  editAppliance,
  editJob,
  field,
  partsNeededNote,
  partsToOrder,
  type Job,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { newId, save, useRow, useRows } from '../../../../services/sync';
import {
  Card,
  FormSheet,
  TextField,
  useDraftForm,
} from '../../../../shared/components';

const schema = z.object({ parts: field.text, model: applianceFields.model });

/** Asks what the office needs for the order, while the appliance is still at hand. */
export function NeedsPartsSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}) {
  const appliance = useRow(Appliance, job.applianceId);
  const [asksModel] = useState(appliance?.model === '');
  const billed = useRows(rows => partsToOrder(rows, job.id), [job.id]);
  const form = useDraftForm({
    schema,
    defaultValues: { parts: billed.join(', '), model: '' },
  });

  const submit = form.submit(async ({ parts, model }) => {
    const text = partsNeededNote(parts);
    await save(
      ...(parts ? [addJobNote.with({ id: newId(), jobId: job.id, text })] : []),
      ...(appliance && model
        ? [editAppliance.with({ id: appliance.id, model })]
        : []),
      editJob.with({ id: job.id, status: 'NeedsParts' }),
    );
    onClose();
  });

  return (
    <FormSheet
      title="Needs parts"
      subtitle="This trip ends, and the job waits for its return visit."
      form={form}
      onClose={onClose}
      submitLabel="Wait for parts"
      onSubmit={submit}
    >
      <Card gap="lg">
        <TextField
          control={form.control}
          name="parts"
          label="Parts to order"
          kind="multiline"
          optional
          placeholder="Name and part number"
        />
        {asksModel && (
          <TextField
            control={form.control}
            name="model"
            label="Appliance model"
            kind="code"
            optional
            hint="Not recorded yet. Suppliers ask for it."
          />
        )}
      </Card>
    </FormSheet>
  );
}
