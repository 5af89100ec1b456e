import { StyleSheet, View, type ViewProps } from 'react-native';
import { contentWidth, stylesFor, type ContentWidth } from '../../../theme';

/** Holds content to a readable width in the middle of a wide window. */
export function Centered({
  width,
  style,
  ...rest
}: ViewProps & { width: ContentWidth }) {
  return <View {...rest} style={[styles.centered, widths[width], style]} />;
}

const widths = stylesFor(contentWidth, maxWidth => ({ maxWidth }));

const styles = StyleSheet.create({
  centered: { width: '100%', alignSelf: 'center' },
});
