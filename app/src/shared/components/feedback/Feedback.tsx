import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../theme';
import { openQuestion } from './confirm';
import { ConfirmCard } from './ConfirmCard';
import { failure, snack } from './notify';
import { useSnackLift } from './snackClearance';
import { Toast } from './Toast';

/** Draws messages and questions. Only the top layer may render it. */
export function Feedback({ overSheet }: { overSheet?: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  const lift = useSnackLift();
  const place = overSheet
    ? { top: top + space.xs }
    : { bottom: bottom + lift + space.md };
  return (
    <>
      <Toast source={snack} style={[styles.snack, place]} />
      <ErrorFlash />
      <ConfirmCard />
    </>
  );
}

/** Takes down every message, and answers an open question with no. */
export function clearFeedback() {
  snack.set(null);
  failure.set(null);
  openQuestion.get()?.answer(false);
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
