import { useEffect, useId, useRef } from 'react';
import { StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../theme';
import { createSignal } from '../../utils/createSignal';
import { ConfirmCard } from './ConfirmCard';
import { failure, snack } from './notify';
import { Toast } from './Toast';

const layers = createSignal<string[]>([]);

/** Clears a tab bar or an action bar. */
const snackLift = 88;

/**
 * Draws messages and questions. The app has one, and so has each sheet: a modal
 * hides all that is outside it, and iOS presents a second modal only from
 * within the first. The newest one is on duty.
 */
export function Feedback() {
  const id = useId();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter(layer => layer !== id));
  }, [id]);

  if (layers.useValue().at(-1) !== id) return null;
  return (
    <>
      <Toast
        source={snack}
        style={[styles.snack, { bottom: bottom + snackLift }]}
      />
      <ErrorFlash />
      <ConfirmCard />
    </>
  );
}

function ErrorFlash() {
  const flash = useRef<FlashMessage>(null);
  const shown = failure.useValue();

  useEffect(() => {
    if (shown) flash.current?.showMessage({ message: shown.message });
  }, [shown]);

  if (!shown) return null;
  return (
    <FlashMessage
      ref={flash}
      position="top"
      autoHide={false}
      hideOnPress={false}
      canRegisterAsDefault={false}
      MessageComponent={ErrorToast}
    />
  );
}

function ErrorToast() {
  const { top } = useSafeAreaInsets();
  return <Toast source={failure} style={{ paddingTop: top + space.sm }} />;
}

const styles = StyleSheet.create({
  snack: { position: 'absolute', left: 0, right: 0 },
});
