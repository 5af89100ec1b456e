import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { colors, radius, space } from '../../../theme';
import { useHeight } from '../../hooks/useHeight';
import { ActionBar } from './ActionBar';
import { FormScroll } from './FormScroll';
import { Scrim } from './Scrim';
import { SheetHeader, type SheetContent } from './SheetHeader';

// The library takes its handle as a component, and remounts it when its identity
// changes. So the component stays the same, and reads what to draw here.
const HandleContent = createContext<ReactNode>(null);
const Handle = () => use(HandleContent);

const slide = { duration: 220 };

/** Left free above the tallest sheet, where messages appear. */
const headroom = 48;

export default function SlidingSheet({
  swipeToClose,
  ...content
}: SheetContent & { swipeToClose: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  // The room shrinks when the keyboard opens.
  const [room, measureRoom] = useHeight(useSafeAreaFrame().height);
  const [handleHeight, measureHandle] = useHeight(72);
  const most = room - top - headroom - handleHeight;

  const handle = (
    <View onLayout={measureHandle}>
      <View style={styles.grip} />
      <SheetHeader {...content} />
    </View>
  );

  return (
    <GestureHandlerRootView style={styles.room} onLayout={measureRoom}>
      <Scrim onPress={content.onClose} />
      <HandleContent value={handle}>
        <BottomSheet
          // Unclipped, or a browser scrolls the frame to reach a focused field.
          detached
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={swipeToClose}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          animationConfigs={slide}
          onClose={content.onClose}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetView
            style={content.tall ? { height: most } : { maxHeight: most }}
          >
            <FormScroll contentContainerStyle={styles.body}>
              {content.children}
            </FormScroll>
            {content.footer ? (
              <ActionBar bottomInset={bottom}>{content.footer}</ActionBar>
            ) : (
              <View style={{ height: bottom }} />
            )}
          </BottomSheetView>
        </BottomSheet>
      </HandleContent>
    </GestureHandlerRootView>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
