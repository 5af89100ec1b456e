import {
  countOf,
  daysOfPeriod,
  jobsInTimeOff,
  timeOffInput,
  type User,
} from '@pilotlight/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useRows } from '../../../../services/sync';
import {
  Card,
  ChoiceField,
  DateField,
  Notice,
  Sheet,
  SubmitButton,
  useDraftForm,
} from '../../../../shared/components';
import { saveWithUndo } from '../../moving';
import { timeOff } from '../../timeOff';

const parts = [
  { value: 'day', label: 'All day' },
  { value: 'AM', label: 'AM only' },
  { value: 'PM', label: 'PM only' },
] as const;

export default function TimeOffSheet({
  user,
  date,
  onClose,
}: {
  user: User;
  date: string;
  onClose: () => void;
}) {
  const form = useDraftForm({
    schema: timeOffInput,
    defaultValues: { from: date, to: date, part: 'day' },
  });
  const { control, getValues, setValue } = form;
  const [from, to, part] = useWatch({ control, name: ['from', 'to', 'part'] });
  const clashes = useRows(
    rows => jobsInTimeOff(rows, user.id, { from, to, part }).length,
    [user.id, from, to, part],
  );

  useEffect(() => {
    if (getValues('to') < from) setValue('to', from);
  }, [from, getValues, setValue]);

  const submit = form.submit(async () => {
    const dates = daysOfPeriod({ from, to });
    await saveWithUndo(
      `Time off saved for ${user.name}`,
      timeOff(user.id, dates, part === 'day' ? null : part),
    );
    onClose();
  });

  return (
    <Sheet
      title="Plan time off"
      subtitle={user.name}
      onClose={onClose}
      footer={
        <SubmitButton form={form} label="Save time off" onPress={submit} />
      }
    >
      <Card gap="lg">
        <DateField control={control} name="from" label="First day" />
        <DateField control={control} name="to" label="Last day" />
        <ChoiceField
          control={control}
          name="part"
          label="Off for"
          options={parts}
        />
      </Card>
      {clashes > 0 && (
        <Notice
          tone="warning"
          message={`${user.name} has ${countOf(clashes, 'job')} in that time. The tray will list ${clashes === 1 ? 'it' : 'them'} under Needs cover.`}
        />
      )}
    </Sheet>
  );
}
