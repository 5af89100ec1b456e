import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { wideFrom } from '../../theme';

function subscribe(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the window has room for the desktop layout, or for `from` pixels. */
export const useIsWide = (from: number = wideFrom) =>
  useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= from);
