import { addLead, newLeadInput } from '@pilotlight/domain';
import { newId, save } from '../../../services/sync';
import { FormSheet, TextField, useDraftForm } from '../../../shared/components';

export function AddLeadSheet({
  onAdded,
  onClose,
}: {
  onAdded: () => void;
  onClose: () => void;
}) {
  const form = useDraftForm({
    schema: newLeadInput,
    defaultValues: { fromPhone: '', callerName: '', problem: '', address: '' },
  });
  const add = form.submit(async values => {
    await save(addLead.with({ id: newId(), ...values }));
    onAdded();
    onClose();
  });

  return (
    <FormSheet
      title="New lead"
      subtitle="Someone to call back, such as from a voicemail."
      form={form}
      submitLabel="Add lead"
      onSubmit={add}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="fromPhone"
        label="Phone"
        kind="phone"
      />
      <TextField
        control={form.control}
        name="callerName"
        label="Name"
        kind="name"
        optional
      />
      <TextField
        control={form.control}
        name="problem"
        label="Problem"
        kind="multiline"
        optional
      />
      <TextField
        control={form.control}
        name="address"
        label="Address"
        optional
      />
    </FormSheet>
  );
}
