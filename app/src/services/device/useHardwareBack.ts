import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an action, Android's Back does that in place of leaving the screen. */
export function useHardwareBack(action: (() => unknown) | undefined) {
  const takesBack = Platform.OS === 'android' && !!action;
  const goBack = useEffectEvent(() => {
    action?.();
    return true;
  });

  useEffect(() => {
    if (!takesBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', goBack);
    return () => listener.remove();
  }, [takesBack]);
}
