import { editJob, jobFields, type Job } from '@pilotlight/domain';
import * as z from 'zod';
import { save } from '../../../../services/sync';
import {
  ChoiceChips,
  FormSheet,
  Notice,
  notify,
  optionsOf,
  TextField,
  useDraftForm,
} from '../../../../shared/components';

const schema = z.object({
  cancelReason: jobFields.cancelReason.min(1, 'Choose or write a reason.'),
});

const usualReasons = optionsOf([
  'Customer canceled',
  'Working again',
  'Replacing the appliance',
  'Went elsewhere',
  'Could not reach them',
  'Booked twice',
]);

export function CancelSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}) {
  const form = useDraftForm({ schema, defaultValues: { cancelReason: '' } });
  const cancel = form.submit(async ({ cancelReason }) => {
    await save(editJob.with({ id: job.id, status: 'Canceled', cancelReason }));
    onClose();
    notify('Job canceled', {
      label: 'Undo',
      onPress: () => save(editJob.with({ id: job.id, status: job.status })),
    });
  });

  return (
    <FormSheet
      title="Cancel this job?"
      form={form}
      variant="danger"
      submitLabel="Cancel job"
      onSubmit={cancel}
      onClose={onClose}
    >
      {job.billing === 'invoiced' && (
        <Notice
          tone="warning"
          message="This job has an invoice. Canceling the job does not void it."
        />
      )}
      <ChoiceChips
        label="Usual reasons"
        options={usualReasons}
        value={form.watch('cancelReason')}
        onChange={reason =>
          form.setValue('cancelReason', reason, { shouldValidate: true })
        }
      />
      <TextField
        control={form.control}
        name="cancelReason"
        label="Reason"
        onEnter={cancel}
      />
    </FormSheet>
  );
}
