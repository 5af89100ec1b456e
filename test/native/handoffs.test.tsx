import { printAsync } from 'expo-print';
import { Linking, Platform } from 'react-native';
import {
  callPhone,
  composeEmail,
  composeText,
  navigateTo,
  openPage,
} from '../../app/src/services/device/links';
import { printHtml } from '../../app/src/services/device/print';

const opened = () => Linking.openURL.mock.lastCall[0];

test('a number is dialled as it was typed, less the punctuation', async () => {
  expect(await callPhone('+1 (217) 555-0142')).toBe(true);
  expect(opened()).toBe('tel:+12175550142');
});

test('a device that cannot call says so', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app'));
  expect(await callPhone('2175550142')).toBe(false);
});

test('a text carries its whole body, spelled for the platform', async () => {
  await composeText('217-555-0142', 'A&B #1?');
  const separator = Platform.select({ ios: '&', android: '?' });
  expect(opened()).toBe(`sms:2175550142${separator}body=A%26B%20%231%3F`);
});

test('an email address cannot add recipients of its own', async () => {
  await composeEmail('a@b.example?bcc=c', 'Invoice 7', 'Hi\nthere');
  expect(opened()).toBe(
    'mailto:a@b.example%3Fbcc%3Dc?subject=Invoice%207&body=Hi%0Athere',
  );
});

test('an address goes to the maps app', async () => {
  await navigateTo('12 Oak St #4');
  const maps = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    android: 'geo:0,0?q=',
  });
  expect(opened()).toBe(`${maps}12%20Oak%20St%20%234`);
});

test('only web pages are opened as pages', async () => {
  expect(await openPage('intent://other.app')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(await openPage('https://shop.example/pay')).toBe(true);
});

test('closing the print dialog is not an error, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printHtml('<p>Invoice</p>')).resolves.toBeUndefined();
  expect(printAsync).toHaveBeenCalledWith({ html: '<p>Invoice</p>' });

  printAsync.mockRejectedValueOnce(new Error('Out of paper'));
  await expect(printHtml('<p>Invoice</p>')).rejects.toThrow('Out of paper');
});
