import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../../theme';
import { ActionBar } from './ActionBar';
import { Scrim } from './Scrim';
import { SheetHeader, type SheetContent } from './SheetHeader';

// The library takes its handle and footer as components, and remounts them when
// their identity changes. So they stay the same, and read what to draw here.
const Slots = createContext<{ header?: ReactNode; footer?: ReactNode }>({});

const fullHeight = ['100%'];
const slide = { duration: 220 };

export default function SlidingSheet({
  swipeToClose,
  ...content
}: SheetContent & { swipeToClose: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const header = <SheetHeader {...content} />;
  const footer = !!content.footer && (
    <View onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
      <ActionBar bottomInset={bottom}>{content.footer}</ActionBar>
    </View>
  );
  const paddingBottom = space.lg + (footer ? footerHeight : bottom);

  return (
    <GestureHandlerRootView>
      <Scrim onPress={content.onClose} />
      <Slots value={{ header, footer }}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + space.xxl}
          snapPoints={content.tall ? fullHeight : undefined}
          enableDynamicSizing={!content.tall}
          enablePanDownToClose={swipeToClose}
          enableContentPanningGesture={false}
          animationConfigs={slide}
          onClose={content.onClose}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={footer ? Footer : undefined}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.body, { paddingBottom }]}>
              {content.children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Slots>
    </GestureHandlerRootView>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View>
      <View style={styles.grip} />
      {use(Slots).header}
    </View>
  );
}

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(Slots).footer}</BottomSheetFooter>;
}

const styles = StyleSheet.create({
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
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
});
