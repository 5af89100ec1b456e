import { use } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusOnFirstField } from '../../../services/device/keyboard';
import { Overlay } from '../../../services/device/Overlay';
import { colors, radius, shadow, space } from '../../../theme';
import type { Action } from '../../hooks/useAction';
import { useIsWide } from '../../hooks/useIsWide';
import { loadable } from '../../utils/loadable';
import { confirm, openQuestion } from '../feedback/confirm';
import { Feedback } from '../feedback/Feedback';
import { useLayer } from '../feedback/layers';
import { EnterAction } from '../form/EnterAction';
import { OnBrand } from '../ui/OnBrand';
import { ActionBar } from './ActionBar';
import { FormScroll } from './FormScroll';
import { Frame } from './Frame';
import { Scrim } from './Scrim';
import { SheetHeader, type SheetContent } from './SheetHeader';

// It brings the gesture and animation libraries, which most screens never need.
export const loadSlidingSheet = () => import('./SlidingSheet');
const SlidingSheet = loadable(loadSlidingSheet);

export interface SheetProps extends SheetContent {
  /** Leave out when the sheet is only rendered while it is open. */
  open?: boolean;
  /** It holds typed text, so ask before the person closes it. */
  dirty?: boolean;
  /** What Enter does in its fields on a desktop. */
  onEnter?: Action;
}

const mayDiscard = () =>
  confirm({
    title: 'Discard what you typed?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    tone: 'danger',
    icon: 'trash-outline',
  });

/** A panel that slides up on a phone, and is a centred dialog on a desktop. */
export function Sheet({ open = true, ...props }: SheetProps) {
  return use(Frame).focused && open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ dirty, onEnter, onClose, ...content }: SheetProps) {
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const onTop = useLayer();
  const asking = openQuestion.useValue() !== null;

  async function close() {
    if (!dirty || (await mayDiscard())) onClose();
  }

  return (
    <Overlay
      takesText
      aria-label={content.title}
      // On a phone, what covers the sheet is inside it, and the system does the hiding.
      aria-hidden={Platform.OS === 'web' && (!onTop || asking)}
      onRequestClose={close}
    >
      <OnBrand value={false}>
        <KeyboardAvoidingView
          behavior="padding"
          enabled={onTop}
          keyboardVerticalOffset={-bottom}
          style={styles.fill}
        >
          {wide ? (
            <EnterAction value={onEnter}>
              <Dialog {...content} onClose={close} />
            </EnterAction>
          ) : (
            <SlidingSheet
              {...content}
              fallback={<Scrim onPress={close} />}
              onClose={close}
              swipeToClose={!dirty}
            />
          )}
        </KeyboardAvoidingView>
        {onTop && <Feedback overSheet />}
      </OnBrand>
    </Overlay>
  );
}

function Dialog(content: SheetContent) {
  const dialog = useFocusOnFirstField();
  return (
    <View style={styles.centre}>
      <Scrim onPress={content.onClose} />
      <View ref={dialog} style={[styles.dialog, content.tall && styles.tall]}>
        <SheetHeader {...content} />
        <FormScroll contentContainerStyle={styles.body}>
          {content.children}
        </FormScroll>
        {!!content.footer && <ActionBar>{content.footer}</ActionBar>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
  },
  dialog: {
    width: 520,
    maxHeight: '100%',
    paddingTop: space.xs,
    borderRadius: radius.xl,
    overflow: 'hidden',
    backgroundColor: colors.page,
    ...shadow.raised,
  },
  tall: { height: 680 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
