import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, topBarHeight, type ContentWidth } from '../../../theme';
import { useHeight } from '../../hooks/useHeight';
import { useIsWide } from '../../hooks/useIsWide';
import { useNoSheetIsOpen } from '../feedback/layers';
import { useSnackClearance } from '../feedback/snackClearance';
import { OnBrand } from '../ui/OnBrand';
import { ActionBar } from './ActionBar';
import { Centered } from './Centered';
import { FormScroll } from './FormScroll';
import { Frame } from './Frame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** A `HeroHeader`. It turns the header blue, and scrolls with the body. */
  hero?: ReactNode;
  /** Stays under the header: search, filters, steps, a day stepper. */
  pinned?: ReactNode;
  /** Stays at the foot, above the keyboard: the main action. */
  footer?: ReactNode;
  /** False gives an unpadded body, for a list or board that scrolls itself. */
  scroll?: boolean;
  /** How wide the content grows on a desktop. Forms are `narrow`. */
  width?: ContentWidth;
}

export function Screen({
  children,
  hero,
  pinned,
  footer,
  scroll = true,
  width = 'regular',
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const onTop = useNoSheetIsOpen();
  const { aboveTabBar, belowTopBar, banner } = use(Frame);
  const bottomInset = aboveTabBar ? 0 : insets.bottom;
  const clearOfHomeBar = { paddingBottom: footer ? 0 : bottomInset };
  const top = belowTopBar ? insets.top + topBarHeight : 0;
  const [footerHeight, measureFooter] = useHeight(0);
  useSnackClearance(footer ? footerHeight : 0);

  const band = !!hero && (
    <View style={styles.blue}>
      <Centered width={width}>
        <OnBrand value>{hero}</OnBrand>
      </Centered>
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={onTop}
      // The keyboard covers the home bar, and so may cover the room left for it.
      keyboardVerticalOffset={top - bottomInset}
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View
        style={[
          hero ? styles.blue : !wide && styles.bar,
          { paddingTop: belowTopBar ? space.md : insets.top },
        ]}
      >
        <Centered width={width}>
          {banner}
          <OnBrand value={!!hero}>
            <ScreenHeader {...header} />
            {!!pinned && <View style={styles.pinned}>{pinned}</View>}
          </OnBrand>
        </Centered>
      </View>
      {scroll ? (
        <FormScroll contentContainerStyle={[styles.scrolled, clearOfHomeBar]}>
          {band}
          <Centered width={width} style={styles.body}>
            {children}
          </Centered>
        </FormScroll>
      ) : (
        <>
          {band}
          <Centered width={width} style={[styles.fixed, clearOfHomeBar]}>
            {children}
          </Centered>
        </>
      )}
      {!!footer && (
        <ActionBar
          width={width}
          bottomInset={bottomInset}
          onLayout={measureFooter}
        >
          {footer}
        </ActionBar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  blue: { backgroundColor: colors.brand.solid },
  pinned: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  scrolled: { flexGrow: 1 },
  body: { flexGrow: 1, gap: space.lg, padding: space.lg },
  fixed: { flex: 1 },
});
