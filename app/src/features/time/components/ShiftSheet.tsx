import {
  addShift,
  deleteShift,
  editShift,
  localTime,
  shiftForm,
  shiftTimes,
  sortedBy,
  User,
  type TimeEntry,
} from '@pilotlight/domain';
import { useWatch } from 'react-hook-form';
import {
  newId,
  save,
  useRow,
  useRows,
  useShop,
  useToday,
} from '../../../services/sync';
import {
  Button,
  Columns,
  confirm,
  DateField,
  FormSheet,
  NumberField,
  SelectField,
  Text,
  TimeField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';

interface Props {
  /** As it was when the sheet opened. Left out, the sheet adds one. */
  shift?: TimeEntry;
  /** Whose new shift it is. Left out, the sheet asks. */
  userId?: string;
  onClose: () => void;
}

export function ShiftSheet({ shift, userId = shift?.userId, onClose }: Props) {
  const { timezone } = useShop();
  const today = useToday();
  const person = useRow(User, userId);
  const people = useRows(
    rows =>
      sortedBy(
        rows.all(User),
        user => Number(!user.active),
        user => user.name,
      ).map(({ id, name, active }) => ({
        value: id,
        label: name,
        hint: active ? undefined : 'Deactivated',
      })),
    [],
  );
  const clock = (instant?: string | null) =>
    instant ? localTime(instant, timezone) : undefined;
  const form = useDraftForm({
    schema: shiftForm(shift),
    defaultValues: {
      userId,
      day: shift?.day ?? today,
      start: clock(shift?.clockIn),
      end: clock(shift?.clockOut) ?? null,
      breakMinutes: shift?.breakMinutes || null,
    },
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });

  const submit = form.submit(async typed => {
    const values = {
      ...shiftTimes(typed, timezone, shift),
      breakMinutes: typed.breakMinutes,
    };
    await (shift
      ? saveChanges(editShift, shift, values)
      : save(addShift.with({ id: newId(), userId: typed.userId, ...values })));
    onClose();
  });

  async function remove({ id }: TimeEntry) {
    const isSure = await confirm({
      title: 'Delete this shift?',
      message:
        'Its hours will not be paid. If they already were, the next payroll takes them back.',
      confirmLabel: 'Delete shift',
      tone: 'danger',
    });
    if (!isSure) return;
    await save(deleteShift.with({ id }));
    onClose();
  }

  return (
    <FormSheet
      title={shift ? 'Correct shift' : 'Add a shift'}
      subtitle={person?.name}
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      beside={
        shift && (
          <Button
            variant="quietDanger"
            label="Delete"
            onPress={() => remove(shift)}
          />
        )
      }
      onClose={onClose}
    >
      {!userId && (
        <SelectField
          control={control}
          name="userId"
          label="Person"
          options={people}
        />
      )}
      <DateField control={control} name="day" label="Day" max={today} />
      <Columns minWidth={130}>
        <TimeField control={control} name="start" label="Clocked in" />
        <TimeField control={control} name="end" label="Clocked out" />
      </Columns>
      {!!end && end < start && (
        <Text tone="warning">This shift ends on the next day.</Text>
      )}
      <NumberField
        control={control}
        name="breakMinutes"
        kind="digits"
        label="Unpaid break, in minutes"
      />
    </FormSheet>
  );
}
