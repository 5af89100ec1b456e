import { StyleSheet, View, type ViewProps } from 'react-native';
import { contentWidth, type ContentWidth } from '../../../theme';

/** Holds content to a readable width in the middle of a wide window. */
export function Centered({
  width,
  style,
  ...rest
}: ViewProps & { width: ContentWidth }) {
  return (
    <View
      {...rest}
      style={[styles.centered, { maxWidth: contentWidth[width] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { width: '100%', alignSelf: 'center' },
});
