import { Linking, Platform } from 'react-native';
import { openUrl } from './openUrl';

// Each of these gives false when the device has no app for the job.

const encode = encodeURIComponent;
const dialable = (phone: string) => phone.replace(/[^+\d]/g, '');

export const callPhone = (phone: string) => openUrl(`tel:${dialable(phone)}`);

export function composeText(phone: string, body = '') {
  // A browser may be on either system, and both accept the third spelling.
  const separator = Platform.select({ ios: '&', android: '?', default: '?&' });
  const query = body && `${separator}body=${encode(body)}`;
  return openUrl(`sms:${dialable(phone)}${query}`);
}

export function composeEmail(address: string, subject = '', body = '') {
  const to = encode(address).replace('%40', '@');
  return openUrl(
    `mailto:${to}?subject=${encode(subject)}&body=${encode(body)}`,
  );
}

/** Hands a street address to the device's maps app. */
export function navigateTo(address: string) {
  const directions = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    android: 'geo:0,0?q=',
    default: 'https://www.google.com/maps/dir/?api=1&destination=',
  });
  return openUrl(directions + encode(address));
}

/** Opens web pages only, so that stored text can never run as a script. */
export const openPage = async (url: string) =>
  /^https?:\/\//i.test(url) && openUrl(url);

/** Undefined in a browser, where a page cannot open the settings. */
export const openAppSettings =
  Platform.OS === 'web' ? undefined : () => Linking.openSettings();
