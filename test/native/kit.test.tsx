import { field, invalid } from '@pilotlight/domain';
import {
  act,
  render,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import * as z from 'zod';
import { printHtml } from '../../app/src/services/device/print';
import {
  Button,
  FormSheet,
  MoneyField,
  Sheet,
  Stack,
  SubmitButton,
  useDraftForm,
} from '../../app/src/shared/components';
// A sheet loads this on demand, and compiling it on a cold cache can outlast a test's wait.
import '../../app/src/shared/components/layout/SlidingSheet';

const press = (name: string) =>
  userEvent.press(screen.getByRole('button', { name }));

function PriceForm({ save, draftKey }) {
  const form = useDraftForm({
    schema: z.object({ cents: field.cents.nullable() }),
    defaultValues: { cents: null },
    draftKey,
  });
  return (
    <Stack>
      <MoneyField control={form.control} name="cents" label="Price" />
      <SubmitButton form={form} label="Save" onPress={form.submit(save)} />
    </Stack>
  );
}

async function savePrice(typed: string) {
  await userEvent.paste(screen.getByLabelText('Price'), typed);
  await press('Save');
}

test('a second tap does nothing while the first is at work', async () => {
  let finish;
  const pay = jest.fn(() => new Promise(resolve => (finish = resolve)));
  render(<Button label="Pay" onPress={pay} />);

  await press('Pay');
  await press('Pay');
  expect(pay).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();

  await act(async () => finish());
  expect(screen.getByRole('button')).not.toBeBusy();
});

test('an unclear amount is questioned, even where none is required', async () => {
  const save = jest.fn();
  render(<PriceForm save={save} />);

  await savePrice('12,5');
  expect(await screen.findByText(/Did you mean 12\.5/)).toBeOnTheScreen();
  await savePrice('$1,250');
  expect(save.mock.calls).toEqual([[{ cents: 125_000 }]]);
});

test('a draft outlives a refusal, but not a save', async () => {
  const save = jest
    .fn()
    .mockRejectedValueOnce(invalid('Over the balance.', 'cents'));
  const open = () => renderAsync(<PriceForm save={save} draftKey="price" />);
  const reopen = () => screen.unmountAsync().then(open);
  await open();

  await savePrice('89.5');
  expect(await screen.findAllByText('Over the balance.')).not.toHaveLength(0);
  await reopen();
  expect(await screen.findByDisplayValue('89.50')).toBeOnTheScreen();

  await press('Save');
  await reopen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
});

function PriceSheet({ onClose }) {
  const form = useDraftForm({
    schema: z.object({ cents: field.cents }),
    defaultValues: { cents: 100 },
  });
  return (
    <FormSheet
      title="Reprice"
      form={form}
      submitLabel="Save"
      onSubmit={form.submit(onClose)}
      onClose={onClose}
    >
      <MoneyField control={form.control} name="cents" label="Price" />
    </FormSheet>
  );
}

test('a sheet with typed text asks before it closes', async () => {
  const onClose = jest.fn();
  render(<PriceSheet onClose={onClose} />);
  await userEvent.paste(await screen.findByLabelText('Price'), '89');

  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('sheets over sheets never need a second modal on iOS, and make way for printing', async () => {
  let closeDialog;
  printAsync.mockReturnValueOnce(
    new Promise(resolve => (closeDialog = resolve)),
  );
  const isIos = Platform.OS === 'ios';
  render(
    <Sheet title="Invoice" onClose={() => {}}>
      <Opener />
    </Sheet>,
  );
  await userEvent.press(await screen.findByText('Send'));
  const print = await screen.findByText('Print');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isIos ? 1 : 2);

  await userEvent.press(print);
  if (isIos) expect(print).not.toBeVisible();
  await act(async () => closeDialog());
  expect(print).toBeVisible();
});

function Opener() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Send" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Ways to send" onClose={() => setOpen(false)}>
        <Button label="Print" onPress={() => printHtml('Invoice')} />
      </Sheet>
    </>
  );
}
