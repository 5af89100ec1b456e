import {
  timeSpan,
  usualHours,
  type TimeSpan,
  type WeekHours,
} from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';
import { TimeInput } from './DateInputs';
import { FieldError, Labelled } from './Labelled';
import { inputHeight } from './TextInput';
import { Checkbox } from './Toggle';

const dayNames = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

interface Props {
  label: string;
  value: WeekHours;
  onChange: (hours: WeekHours) => void;
}

/** The days on which a shop opens, and from when to when. */
export function HoursInput({ label, value, onChange }: Props) {
  const likeOtherDays = [...value, ...usualHours].find(Boolean) ?? null;
  return (
    <Labelled label={label}>
      <Stack role="group" aria-label={label} gap="xs">
        {dayNames.map((name, weekday) => (
          <Day
            key={name}
            name={name}
            span={value[weekday] ?? null}
            whenOpened={likeOtherDays}
            onChange={span =>
              onChange(value.map((old, day) => (day === weekday ? span : old)))
            }
          />
        ))}
      </Stack>
    </Labelled>
  );
}

interface DayProps {
  name: string;
  span: TimeSpan | null;
  whenOpened: TimeSpan | null;
  onChange: (span: TimeSpan | null) => void;
}

function Day({ name, span, whenOpened, onChange }: DayProps) {
  const time = (open: TimeSpan, end: keyof TimeSpan, verb: string) => (
    <Stack grow>
      <TimeInput
        hideLabel
        label={`${name} ${verb}`}
        value={open[end]}
        onChange={clock => onChange({ ...open, [end]: clock })}
      />
    </Stack>
  );
  return (
    <>
      <Row gap="xs" style={styles.day}>
        <View style={styles.name}>
          <Checkbox
            label={name}
            value={span !== null}
            onChange={open => onChange(open ? whenOpened : null)}
          />
        </View>
        {span ? (
          <>
            {time(span, 'from', 'opens')}
            <Text tone="muted">–</Text>
            {time(span, 'to', 'closes')}
          </>
        ) : (
          <Text tone="muted">Closed</Text>
        )}
      </Row>
      {span && (
        <FieldError
          error={timeSpan.safeParse(span).error?.issues[0]?.message}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: inputHeight },
  name: { width: 76 },
});
