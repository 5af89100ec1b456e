import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../../theme';

/**
 * Dims the page, and closes on a tap. It also takes a sheet's first focus, so
 * that no field raises the keyboard unasked.
 */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: {
    backgroundColor: colors.scrim,
    cursor: 'auto',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
