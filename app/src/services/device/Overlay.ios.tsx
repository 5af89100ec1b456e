import { useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { usePutKeyboardAway } from './keyboard';
import type { OverlayProps } from './Overlay.types';
import { useSystemDialogIsOpen } from './systemDialog';

let openModals = 0;

/**
 * iOS never shows a second modal beside the first, and closing a modal together
 * with one inside it leaves an unseen layer that takes every touch. So only the
 * first sheet is a modal, for the sake of the system's text menus and autofill,
 * and everything else is drawn straight on the window.
 */
export function Overlay({ takesText, onRequestClose, children }: OverlayProps) {
  const [isModal] = useState(() => !!takesText && openModals === 0);
  // What is drawn on the window would cover the print and share dialogs.
  const stepsAside = useSystemDialogIsOpen() && !isModal;
  usePutKeyboardAway();

  useLayoutEffect(() => {
    if (!isModal) return;
    openModals += 1;
    return () => {
      openModals -= 1;
    };
  }, [isModal]);

  const content = (
    <View
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={[styles.content, stepsAside && styles.aside]}
    >
      {children}
    </View>
  );

  return isModal ? (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  ) : (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!stepsAside}>
      {content}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  aside: { opacity: 0, pointerEvents: 'none' },
});
