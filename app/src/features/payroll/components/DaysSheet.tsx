import { periodInput, type Period } from '@pilotlight/domain';
import {
  DateField,
  Sheet,
  SubmitButton,
  useDraftForm,
} from '../../../shared/components';

interface Props {
  period: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

export function DaysSheet({ period, onChoose, onClose }: Props) {
  const form = useDraftForm({ schema: periodInput, defaultValues: period });
  const submit = form.submit(days => {
    onClose();
    onChoose(days);
  });
  return (
    <Sheet
      title="Choose days"
      subtitle="For a run outside the usual pay periods"
      onClose={onClose}
      footer={
        <SubmitButton form={form} label="Show payroll" onPress={submit} />
      }
    >
      <DateField control={form.control} name="from" label="First day" />
      <DateField control={form.control} name="to" label="Last day" />
    </Sheet>
  );
}
