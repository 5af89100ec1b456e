import {
  Children,
  Fragment,
  isValidElement,
  memo,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadow, space, type Space } from '../../../theme';
import type { Action } from '../../hooks/useAction';
import { gaps } from '../layout/Stack';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** A card that can be pressed must hold no other control. */
  onPress?: Action;
  /** The record that is open beside the list. */
  selected?: boolean;
  /** For `ListRow`s: no padding, and a line between the children. */
  rows?: boolean;
  gap?: Space;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Divider = memo(() => <View style={styles.divider} />);

const divided = (children: ReactNode) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

export function Card({
  children,
  onPress,
  selected,
  rows,
  gap = 'md',
  accessibilityLabel,
  style,
}: Props) {
  const shared = {
    'aria-label': accessibilityLabel,
    children: rows ? divided(children) : children,
    style: [
      styles.card,
      rows ? styles.rows : [styles.padded, gaps[gap]],
      selected && styles.selected,
      style,
    ],
  };
  return onPress ? (
    <Touchable
      {...shared}
      onPress={onPress}
      activeStyle={!selected && styles.active}
    />
  ) : (
    <View {...shared} role={accessibilityLabel ? 'group' : undefined} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    ...shadow.card,
  },
  padded: { padding: space.lg },
  rows: { overflow: 'hidden' },
  active: { boxShadow: `0 0 0 1px ${colors.outline}` },
  selected: { boxShadow: `0 0 0 2px ${colors.brand.solid}` },
  divider: { height: 1, backgroundColor: colors.line },
});
