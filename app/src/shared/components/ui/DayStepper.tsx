import { addDays, formatDate, formatDay } from '@pilotlight/domain';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimeInput } from '../../../services/device/DateTimeInput';
import { space, touchTarget } from '../../../theme';
import { Row } from '../layout/Stack';
import { useIsWide } from '../../hooks/useIsWide';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { OnBrand } from './OnBrand';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  day: string;
  /** The shop's today. */
  today: string;
  onChange: (day: string) => void;
  /** The latest day on offer. */
  max?: string;
  /** Steps by something other than a day. */
  period?: {
    name: string;
    label: string;
    step: (day: string, by: number) => string;
  };
}

/** "Today, Jan 7" or "Mon, Jan 11". */
function dayWithDate(day: string, today: string) {
  const words = formatDay(day, today);
  const date = formatDate(day, 'MMM D');
  return words.includes(date) ? words : `${words}, ${date}`;
}

export function DayStepper({
  day,
  today,
  onChange,
  max,
  period = { name: 'day', label: dayWithDate(day, today), step: addDays },
}: Props) {
  const wide = useIsWide();
  const onBrand = use(OnBrand);
  const linkTone = onBrand ? 'onBrand' : 'brand';
  const next = period.step(day, 1);
  return (
    <Row gap="xs" style={wide && styles.narrow}>
      <IconButton
        filled
        icon="chevron-back"
        label={`Previous ${period.name}`}
        onPress={() => onChange(period.step(day, -1))}
      />
      <DateTimeInput
        mode="date"
        label="Pick a date"
        value={day}
        max={max}
        onChange={onChange}
        style={styles.picker}
      >
        <Row gap="xs" justify="center" style={styles.target}>
          <Text
            variant="strong"
            tone={onBrand ? 'onBrand' : 'default'}
            align="center"
            numberOfLines={2}
          >
            {period.label}
          </Text>
          <Icon name="chevron-down" size={16} tone={linkTone} />
        </Row>
      </DateTimeInput>
      {day !== today && (
        <Touchable
          aria-label="Go to today"
          onPress={() => onChange(today)}
          style={styles.target}
        >
          <Text variant="label" tone={linkTone}>
            Today
          </Text>
        </Touchable>
      )}
      <IconButton
        filled
        icon="chevron-forward"
        label={`Next ${period.name}`}
        disabled={max !== undefined && day >= max}
        onPress={() => onChange(max !== undefined && next > max ? max : next)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  narrow: { width: 420, maxWidth: '100%' },
  picker: { flex: 1 },
  target: {
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
