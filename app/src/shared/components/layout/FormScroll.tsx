import { useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { revealFocusedField } from '../../../services/device/keyboard';

/** A scroll view that stays usable with the keyboard open. */
export function FormScroll(
  props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>,
) {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      {...props}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={() => scroller.current && revealFocusedField(scroller.current)}
    />
  );
}
