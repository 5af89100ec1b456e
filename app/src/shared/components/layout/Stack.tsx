import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, stylesFor, type Space } from '../../../theme';

interface Props extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof alignments;
  justify?: ViewStyle['justifyContent'];
  /** Takes the free room of its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  style,
  ...rest
}: Props) {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        padding && paddings[padding],
        align && alignments[align],
        justify && { justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** Children side by side. */
export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

interface ColumnsProps {
  children: ReactNode;
  /** Columns that cannot be this wide go one under another. */
  minWidth?: number;
  gap?: Space;
}

/** Children in equal columns, as far as there is room. */
export function Columns({
  children,
  minWidth = 320,
  gap = 'lg',
}: ColumnsProps) {
  return (
    <Row wrap gap={gap} align="flex-start">
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[styles.column, { flexBasis: minWidth }]}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}

export const gaps = stylesFor(space, gap => ({ gap }));
const paddings = stylesFor(space, padding => ({ padding }));

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
