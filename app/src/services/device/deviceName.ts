import { Platform } from 'react-native';

/** What a person would call this device in a list of their sign-ins. */
export function deviceName(): string {
  if (Platform.OS === 'android') return `Android (${Platform.constants.Model})`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
