import {
  Address,
  editLead,
  leadFields,
  type Appointment,
  type Lead,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { useCan } from '../../../services/session';
import { save, useRows } from '../../../services/sync';
import {
  ChoiceField,
  FormSheet,
  notify,
  optionsOf,
  TextField,
  Toggle,
  useDraftForm,
} from '../../../shared/components';
import { AppointmentPicker, confirmRoom } from '../../dispatch';

const schema = z.object(leadFields).omit({ status: true });

export function AcceptLeadSheet({
  lead,
  onClose,
}: {
  lead: Lead;
  onClose: () => void;
}) {
  const { id, customerId, callerName, problem } = lead;
  const mayDispatch = useCan('dispatch');
  const [scheduling, setScheduling] = useState(false);
  const [picked, setPicked] = useState<Appointment | null>(null);
  const appointment = scheduling ? picked : null;
  const onFile = useRows(
    rows =>
      customerId
        ? rows.where(Address, 'customerId', customerId).map(({ line }) => line)
        : [],
    [customerId],
  );
  const form = useDraftForm({
    schema,
    defaultValues: {
      callerName,
      problem,
      address: lead.address ?? (onFile.length === 1 ? onFile[0] : null),
    },
  });

  const accept = form.submit(async values => {
    if (appointment && !(await confirmRoom(appointment))) return;
    await save(
      editLead.with({ id, status: 'Converted', ...values, ...appointment }),
    );
    notify(
      appointment?.techId
        ? 'Job booked.'
        : 'The job is in the Unassigned tray.',
    );
    onClose();
  });

  return (
    <FormSheet
      title="Accept lead"
      form={form}
      submitLabel="Create job"
      onSubmit={accept}
      onClose={onClose}
    >
      {!customerId && (
        <TextField
          control={form.control}
          name="callerName"
          label="Caller’s name"
          kind="name"
          optional
        />
      )}
      <TextField
        control={form.control}
        name="problem"
        label="Problem"
        kind="multiline"
      />
      <TextField control={form.control} name="address" label="Address" />
      {onFile.length > 0 && (
        <ChoiceField
          control={form.control}
          name="address"
          label="Addresses on file"
          options={optionsOf(onFile)}
        />
      )}
      {mayDispatch && (
        <Toggle
          label="Choose a time now"
          hint="Otherwise the job waits in the Unassigned tray."
          value={scheduling}
          onChange={setScheduling}
        />
      )}
      {scheduling && <AppointmentPicker value={picked} onChange={setPicked} />}
    </FormSheet>
  );
}
