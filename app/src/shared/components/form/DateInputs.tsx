import { formatClock, formatDate } from '@pilotlight/domain';
import { DateTimeInput } from '../../../services/device/DateTimeInput';
import { Labelled, type LabelledProps } from './Labelled';
import { PickerFace } from './PickerFace';

export interface DateInputProps extends LabelledProps {
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string | null;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  disabled?: boolean;
}

export function DateInput(props: DateInputProps) {
  return (
    <Labelled {...props}>
      <DateTimeInput mode="date" {...props}>
        <PickerFace
          text={props.value && formatDate(props.value, 'ddd, MMM D, YYYY')}
          placeholder="Choose a date"
          icon="calendar-outline"
          invalid={!!props.error}
        />
      </DateTimeInput>
    </Labelled>
  );
}

export function TimeInput(props: DateInputProps) {
  return (
    <Labelled {...props}>
      <DateTimeInput mode="time" {...props}>
        <PickerFace
          text={props.value && formatClock(props.value)}
          placeholder="Choose a time"
          invalid={!!props.error}
        />
      </DateTimeInput>
    </Labelled>
  );
}
