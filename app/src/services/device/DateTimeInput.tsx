import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { Overlay } from './Overlay';

const storedAs = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const spokenAs = { date: 'LL', time: 'LT' };

// Times sit on a day when no clocks change, so that each of them exists.
const toDate = (mode: DateTimeInputProps['mode'], text: string) =>
  moment(mode === 'date' ? `${text}T12:00` : `2020-01-15T${text}`).toDate();

// iOS moves an out-of-range day into range without reporting the change.
function clamp(text: string, min?: string, max?: string) {
  if (min && text < min) return min;
  return max && text > max ? max : text;
}

export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  min,
  max,
  disabled,
  style,
  children,
}: DateTimeInputProps) {
  const [draft, setDraft] = useState<Date | null>(null);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const bounds = mode === 'date' && {
    minimumDate: min ? moment(min).toDate() : undefined,
    maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
  };
  const close = () => setDraft(null);
  const choose = (date: Date) => {
    close();
    onChange(moment(date).format(storedAs[mode]));
  };
  const open = () => {
    Keyboard.dismiss();
    const wanted = value || moment().format(storedAs[mode]);
    const start = toDate(mode, clamp(wanted, min, max));
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({
      ...bounds,
      mode,
      value: start,
      onValueChange: (_, date) => choose(date),
    });
  };

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{
          text: value
            ? moment(toDate(mode, value)).format(spokenAs[mode])
            : 'Not set',
        }}
        disabled={disabled}
        pointerEvents="box-only"
        onPress={open}
        style={({ pressed }) => [style, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
      {draft && (
        <Overlay aria-label={label} onRequestClose={close}>
          <Pressable
            accessible={false}
            onPress={close}
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.backdrop },
            ]}
          />
          <View
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.bar}>
              <Button contentStyle={styles.action} onPress={close}>
                Cancel
              </Button>
              <Text
                variant="titleMedium"
                numberOfLines={1}
                style={styles.title}
              >
                {label}
              </Text>
              <Button
                contentStyle={styles.action}
                onPress={() => choose(draft)}
              >
                Done
              </Button>
            </View>
            <DateTimePicker
              {...bounds}
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={colors.primary}
              value={draft}
              onValueChange={(_, date) => setDraft(date)}
            />
          </View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  bar: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  title: { flex: 1, textAlign: 'center' },
  action: { minHeight: 44 },
});
