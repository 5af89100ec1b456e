import { Modal, type ModalProps } from 'react-native';

/** A see-through modal over the whole display, system bars included. */
export function Overlay(props: ModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    />
  );
}
