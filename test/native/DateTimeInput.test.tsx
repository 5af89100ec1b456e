import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { DateTimeInput } from '../../app/src/services/device/DateTimeInput';

/** Opens the picker, moves it to `date` if one is given, and confirms. */
async function choose(props, date?: Date) {
  const onChange = jest.fn();
  render(
    <DateTimeInput label="When" onChange={onChange} {...props}>
      <Text>Face</Text>
    </DateTimeInput>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'When' }));

  if (Platform.OS === 'android') {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => dialog.onValueChange({}, date ?? dialog.value));
  } else {
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    if (date) act(() => picker.props.onValueChange({}, date));
    await userEvent.press(screen.getByText('Done'));
  }
  expect(onChange).toHaveBeenCalledTimes(1);
  return onChange.mock.lastCall[0];
}

test('a day is the one on the calendar, at any hour', async () => {
  const props = { mode: 'date', value: '2027-03-01' };
  expect(await choose(props, new Date(2027, 2, 14, 23, 59))).toBe('2027-03-14');
});

test('a time is given on the 24-hour clock', async () => {
  const props = { mode: 'time', value: null };
  expect(await choose(props, new Date(2027, 0, 1, 17, 5))).toBe('17:05');
});

test('confirming without a change keeps the value', async () => {
  expect(await choose({ mode: 'time', value: '02:30' })).toBe('02:30');
});

test('an empty picker starts inside its range', async () => {
  expect(await choose({ mode: 'date', value: null, min: '2999-01-01' })).toBe(
    '2999-01-01',
  );
});
