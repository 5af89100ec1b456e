import { Modal } from 'react-native';
import { usePutKeyboardAway } from './keyboard';
import type { OverlayProps } from './Overlay.types';

/** A see-through layer over the whole display, system bars included. */
export function Overlay({ takesText: _, ...props }: OverlayProps) {
  usePutKeyboardAway();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      {...props}
    />
  );
}
