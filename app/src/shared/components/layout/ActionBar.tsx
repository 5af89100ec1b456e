import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space, type ContentWidth } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Centered } from './Centered';

interface Props {
  children: ReactNode;
  width?: ContentWidth;
  bottomInset?: number;
  /** Of the bar without its inset. */
  onLayout?: ViewProps['onLayout'];
}

/** The fixed foot of a screen or sheet, under the thumb. */
export function ActionBar({
  children,
  width = 'full',
  bottomInset = 0,
  onLayout,
}: Props) {
  const wide = useIsWide();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <Centered width={width} onLayout={onLayout}>
        <View style={[styles.actions, wide && styles.atRight]}>{children}</View>
      </Centered>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  actions: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  atRight: { alignSelf: 'flex-end', minWidth: 300, maxWidth: '100%' },
});
